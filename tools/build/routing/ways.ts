import type { Closure } from '../../../functions/src/routing/files';
import type { LatLon } from '../../../src/core/geo/point';
import {
  vehicleOf,
  type VehicleCategory,
} from '../../../src/core/vehicles/vehicles';
import { bannedHours, type Direction } from '../../osm/access';
import type { OsmWay, Tags } from '../../osm/elements';
import { MODES } from '../../osm/modes';
import { readSizeLimits } from '../../osm/restrictions';
import {
  ALLEY_NAME,
  isAtLeast,
  nameOf,
  readWay,
  type WayRules,
} from '../../osm/roadTags';
import { TagReader } from '../../osm/tagReader';
import type { BuildContext } from '../context';
import type { StreetGrid } from '../roads/streetGrid';
import {
  closedUnless,
  closuresOf,
  DIRECTIONS,
  sizeClosure,
  type Closures,
} from './access';
import { hasMisplacedNode } from './misplacedNode';
import { usualSpeedKmh } from './speeds';

/** A road or ferry with all its nodes present. */
export interface RoutedWay {
  osmId: number;
  /** Places in the node index. */
  nodes: number[];
  points: LatLon[];
  /** What Valhalla is told, access aside. */
  tags: Partial<Tags>;
  /** The directions that one-way rules leave to anyone. */
  flows: readonly Direction[];
  closures: Closures;
  /** Closures of a single segment. */
  signs: { segment: number; direction: Direction; closure: Closure }[];
}

const NO_THROUGH_TRAFFIC = /^(private|customers|permit|destination|delivery)$/;

function roadTags(
  { road }: WayRules,
  tags: Tags,
  points: LatLon[],
  inStreetGrid: StreetGrid,
) {
  // U+00D0 (Eth) is a common typing error for U+0110 (Đ), and is not a Vietnamese letter to a speech engine.
  const name = nameOf(tags).replaceAll('\u00d0', '\u0110');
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
      usualSpeedKmh({ ...road, class: highway }, tags, points, inStreetGrid),
    ),
  };
}

function ferryClosures(tags: Tags, joinsMainRoads: boolean): Closures {
  const reader = new TagReader(tags);
  const large =
    joinsMainRoads ||
    /^(trunk|primary|secondary|tertiary)$/.test(tags.ferry ?? '');
  const carries = (category: VehicleCategory) =>
    large ||
    vehicleOf(category).class === 'motorcycle' ||
    MODES[category].some(mode => tags[mode] === 'yes');
  const closures = [
    ...closedUnless(
      c => carries(c) && bannedHours(reader, c, 'forward') !== null,
    ),
    ...readSizeLimits(reader, 'forward').map(sizeClosure),
  ];
  return { forward: closures, backward: closures };
}

/** Turns OSM's ways into what routing needs. */
export class WayReader {
  private readonly closuresOfRules = new Map<WayRules, Closures>();
  private readonly limitedNodes: Map<number, TagReader>;
  private readonly onMainRoad: Uint8Array;
  private readonly ferryWays: OsmWay[] = [];

  constructor(private readonly context: BuildContext) {
    const { nodes, features } = context;
    this.onMainRoad = new Uint8Array(nodes.size);
    this.limitedNodes = new Map(
      features.map(({ id, tags }) => [nodes.indexOf(id), new TagReader(tags)]),
    );
  }

  /** The unbroken parts of a road. A ferry is kept for `ferries`. */
  read(way: OsmWay): RoutedWay[] {
    const { tags = {} } = way;
    if (tags.route === 'ferry') this.ferryWays.push(way);
    const rules = tags.route === 'ferry' ? null : readWay(tags);
    if (!rules) return [];
    if (!this.closuresOfRules.has(rules))
      this.closuresOfRules.set(rules, closuresOf(rules));
    const parts = this.partsOf(way).filter(
      ({ points }) => !hasMisplacedNode(rules.road.class, points),
    );
    return parts.map(part => {
      if (isAtLeast(rules.road.class, 'secondary')) {
        for (const node of part.nodes) this.onMainRoad[node] = 1;
      }
      return Object.assign(part, {
        tags: roadTags(rules, tags, part.points, this.context.inStreetGrid),
        flows: DIRECTIONS.filter(direction => rules[direction].flow.length > 0),
        closures: this.closuresOfRules.get(rules)!,
      });
    });
  }

  /** Most river crossings take only motorbikes. Which take more shows once every road has been read. */
  ferries(): RoutedWay[] {
    return this.ferryWays.flatMap(way => {
      const { tags = {} } = way;
      return this.partsOf(way).map(part => ({
        ...part,
        tags: {
          route: 'ferry',
          name: nameOf(tags) || undefined,
          duration: tags.duration,
        },
        flows: DIRECTIONS,
        closures: ferryClosures(
          tags,
          part.nodes.some(node => this.onMainRoad[node]),
        ),
      }));
    });
  }

  private partsOf({ id, refs }: OsmWay) {
    const { nodes } = this.context;
    return nodes
      .runsOf(refs)
      .filter(run => run.length > 1)
      .map(run => ({
        osmId: id,
        nodes: run,
        points: run.map(node => nodes.at(node)),
        signs: this.signsOn(run),
      }));
  }

  /** Valhalla ignores a limit on a node, so it goes on the segment that leads up to it. */
  private signsOn(run: readonly number[]): RoutedWay['signs'] {
    const signs: RoutedWay['signs'] = [];
    run.forEach((node, i) => {
      const reader = this.limitedNodes.get(node);
      if (!reader) return;
      for (const direction of DIRECTIONS) {
        const segment = direction === 'forward' ? i - 1 : i;
        for (const limit of readSizeLimits(reader, direction)) {
          signs.push({ segment, direction, closure: sizeClosure(limit) });
        }
      }
    });
    return signs;
  }
}
