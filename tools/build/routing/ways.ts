import type { Closure } from '../../../functions/src/routing/files';
import type { LatLon } from '../../../src/core/geo/point';
import { vehicleOf } from '../../../src/core/vehicles/vehicles';
import { bannedHours, type Direction } from '../../osm/access';
import type { OsmWay, Tags } from '../../osm/elements';
import { MODES } from '../../osm/modes';
import { readSizeLimits } from '../../osm/restrictions';
import { isAtLeast, nameOf, readWay, type WayRules } from '../../osm/roadTags';
import { TagReader } from '../../osm/tagReader';
import type { BuildContext } from '../context';
import { ALLEY_NAME } from '../places/streets';
import {
  closedUnless,
  closuresOf,
  DIRECTIONS,
  sizeClosure,
  type Closures,
} from './access';
import { usualSpeedKmh } from './speeds';

/** A road or ferry with all its nodes present. */
export interface RoutedWay {
  osmId: number;
  /** Places in the node index. */
  nodes: number[];
  points: LatLon[];
  /** What Valhalla is told, access aside. */
  tags: Partial<Tags>;
  flows: Record<Direction, boolean>;
  closures: Closures;
  /** Closures of a single segment. */
  signs: { segment: number; direction: Direction; closure: Closure }[];
}

const NO_THROUGH_TRAFFIC = /^(private|customers|permit|destination|delivery)$/;

function roadTags(
  { road }: WayRules,
  tags: Tags,
  points: LatLon[],
  inCity: boolean,
) {
  const name = nameOf(tags);
  const highway =
    road.class === 'residential' && ALLEY_NAME.test(name)
      ? 'service'
      : road.class;
  const access =
    tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access ?? '';
  return {
    highway:
      road.link && isAtLeast(road.class, 'tertiary')
        ? `${highway}_link`
        : highway,
    name: name || road.ref || undefined,
    junction: road.roundabout ? 'roundabout' : undefined,
    access: NO_THROUGH_TRAFFIC.test(access) ? 'destination' : undefined,
    lanes: tags.lanes,
    destination: tags.destination,
    'maxspeed:practical': String(
      usualSpeedKmh({ ...road, class: highway }, tags, points, inCity),
    ),
  };
}

/** Most river crossings take only motorbikes, so a ferry carries more only where it says so. */
function ferryClosures(tags: Tags): Closures {
  const reader = new TagReader(tags);
  const closures = [
    ...closedUnless(
      category =>
        bannedHours(reader, category, 'forward') !== null &&
        (vehicleOf(category).class === 'motorcycle' ||
          /^(trunk|primary|secondary|tertiary)$/.test(tags.ferry ?? '') ||
          MODES[category].some(mode => tags[mode] === 'yes')),
    ),
    ...readSizeLimits(reader, 'forward').map(sizeClosure),
  ];
  return { forward: closures, backward: closures };
}

/** Gives a function that turns an OSM way into what routing needs: nothing, or its unbroken parts. */
export function wayReader({ nodes, features, inStreetGrid }: BuildContext) {
  const closuresOfRules = new Map<WayRules, Closures>();
  const limitedNodes = new Map(
    features
      .map(({ id, tags }) => [nodes.indexOf(id), new TagReader(tags)] as const)
      .filter(([, reader]) =>
        DIRECTIONS.some(d => readSizeLimits(reader, d).length > 0),
      ),
  );

  /** Valhalla ignores a limit on a node, so it goes on the segment that leads up to it. */
  function signsOn(run: readonly number[]): RoutedWay['signs'] {
    return run.flatMap((node, i) => {
      const reader = limitedNodes.get(node);
      if (!reader) return [];
      return DIRECTIONS.flatMap(direction =>
        readSizeLimits(reader, direction).map(limit => ({
          segment: direction === 'forward' ? i - 1 : i,
          direction,
          closure: sizeClosure(limit),
        })),
      );
    });
  }

  return ({ id, refs, tags = {} }: OsmWay): RoutedWay[] => {
    const ferry = tags.route === 'ferry';
    const rules = ferry ? null : readWay(tags);
    if (!rules && !ferry) return [];
    if (rules && !closuresOfRules.has(rules))
      closuresOfRules.set(rules, closuresOf(rules));
    const runs: number[][] = [[]];
    for (const node of refs.map(ref => nodes.indexOf(ref))) {
      if (node < 0) runs.push([]);
      else if (node !== runs.at(-1)!.at(-1)) runs.at(-1)!.push(node);
    }
    return runs
      .filter(run => run.length > 1)
      .map(run => {
        const points = run.map(node => nodes.at(node));
        return {
          osmId: id,
          nodes: run,
          points,
          tags: rules
            ? roadTags(
                rules,
                tags,
                points,
                inStreetGrid(points[points.length >> 1]!),
              )
            : {
                route: 'ferry',
                name: nameOf(tags) || undefined,
                duration: tags.duration,
              },
          flows: {
            forward: rules?.forward.flow.length !== 0,
            backward: rules?.backward.flow.length !== 0,
          },
          closures: rules ? closuresOfRules.get(rules)! : ferryClosures(tags),
          signs: signsOn(run),
        };
      });
  };
}
