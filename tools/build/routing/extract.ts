import {
  UNITS_PER_DEGREE,
  type Barrier,
} from '../../../functions/src/routing/files';
import { costingOf, PROFILES } from '../../../functions/src/routing/profiles';
import type { LatLon } from '../../../src/core/geo/point';
import { vehicleOf } from '../../../src/core/vehicles/vehicles';
import type { OsmMember, OsmNode, Tags } from '../../osm/elements';
import { TagReader } from '../../osm/tagReader';
import { readTurnRules, type TurnRule } from '../../osm/turnRules';
import { PbfWriter } from '../../osm/writePbf';
import type { BuildContext } from '../context';
import { DIRECTIONS, encodeAccess, osmHours, type Closures } from './access';
import type { RoutedWay } from './ways';

/** A way of the new extract. */
interface Piece {
  id: number;
  ends: number[];
}

const rounded = ({ lat, lon }: LatLon): LatLon => ({
  lat: Math.round(lat * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
  lon: Math.round(lon * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
});

function turnTags({ restriction, categories, hours }: TurnRule) {
  // A sign for automobiles binds three-wheelers too, but must not turn motorbikes away.
  const bound = categories
    .filter(
      category =>
        category === 'motorbike' || vehicleOf(category).class !== 'motorcycle',
    )
    .map(category => PROFILES[costingOf(vehicleOf(category))].key);
  const exempt = Object.values(PROFILES).filter(
    ({ key }) => !bound.includes(key),
  );
  return {
    type: 'restriction',
    except: exempt.map(({ key }) => key).join(';') || undefined,
    ...(hours
      ? { 'restriction:conditional': `${restriction} @ (${osmHours(hours)})` }
      : { restriction }),
  };
}

/**
 * The file that Valhalla builds from: roads only, under tags of our own, so that routes and alerts
 * read the map alike. Everything is numbered afresh, as Valhalla needs ascending, positive ids.
 */
export class RoutingExtract {
  readonly barriers: Barrier[] = [];
  wayCount = 0;
  private readonly pbf: PbfWriter;
  private readonly used: Uint8Array;
  private readonly nodeTags = new Map<number, Partial<Tags>>();
  /** Kept only for the ways that a relation names. */
  private readonly piecesOfWay: Map<number, Piece[]>;
  private readonly encoded = new WeakMap<
    Closures,
    ReturnType<typeof encodeAccess>
  >();

  constructor(
    file: string,
    private readonly context: BuildContext,
  ) {
    this.pbf = new PbfWriter(file);
    this.used = new Uint8Array(context.nodes.size);
    this.piecesOfWay = new Map(
      context.relations.flatMap(({ members }) =>
        members.map(({ ref }) => [ref, []]),
      ),
    );
  }

  addNode({ id, tags }: OsmNode): void {
    if (!tags?.barrier && tags?.highway !== 'traffic_signals') return;
    const {
      barrier,
      highway,
      access,
      motor_vehicle,
      motorcycle,
      motorcar,
      hgv = motorcar,
      bus = motorcar,
    } = tags;
    this.nodeTags.set(this.context.nodes.indexOf(id), {
      ...{
        barrier,
        highway,
        access,
        motor_vehicle,
        motorcycle,
        motorcar,
        hgv,
        bus,
      },
      [PROFILES.taxi.key]: hgv,
    });
  }

  /** A segment with a sign becomes a way of its own, which leaves the rest of the road open. */
  addWay(way: RoutedWay): void {
    const last = way.nodes.length - 1;
    if (way.signs.length === 0)
      return this.addPiece(way, 0, last, way.closures);
    const cuts = [
      ...new Set([
        0,
        last,
        ...way.signs.flatMap(({ segment }) => [segment, segment + 1]),
      ]),
    ]
      .filter(cut => cut >= 0 && cut <= last)
      .sort((a, b) => a - b);
    for (const [i, from] of cuts.slice(0, -1).entries()) {
      const closures = { ...way.closures };
      for (const { segment, direction, closure } of way.signs) {
        if (segment === from)
          closures[direction] = [...closures[direction], closure];
      }
      this.addPiece(way, from, cuts[i + 1]!, closures);
    }
  }

  close(): void {
    const { nodes, relations } = this.context;
    this.used.forEach((used, node) => {
      if (!used) return;
      const { lat, lon } = rounded(nodes.at(node));
      this.pbf.node(node + 1, lat, lon, this.nodeTags.get(node));
    });
    let relationId = 0;
    for (const relation of relations) {
      const members = this.renumber(relation.members);
      for (const rule of members
        ? readTurnRules(new TagReader(relation.tags))
        : []) {
        this.pbf.relation(++relationId, members!, turnTags(rule));
      }
    }
    this.pbf.close();
  }

  private addPiece(
    way: RoutedWay,
    from: number,
    to: number,
    closures: Closures,
  ): void {
    if (!this.encoded.has(closures))
      this.encoded.set(closures, encodeAccess(closures));
    const access = this.encoded.get(closures);
    if (!access) return;
    const id = ++this.wayCount;
    const refs = way.nodes.slice(from, to + 1).map(node => node + 1);
    for (const ref of refs) this.used[ref - 1] = 1;
    this.pbf.way(id, refs, { ...way.tags, ...access.tags });
    this.piecesOfWay
      .get(way.osmId)
      ?.push({ id, ends: [refs[0]!, refs.at(-1)!] });
    for (const direction of DIRECTIONS) {
      const toCheck = access.toCheck[direction];
      if (toCheck.length === 0) continue;
      const points = way.points.slice(from, to + 1).map(rounded);
      this.barriers.push({
        points: direction === 'forward' ? points : points.reverse(),
        closures: toCheck,
      });
    }
  }

  /** Null if a member is not in the file. Of a way in several pieces, the one at the junction is meant. */
  private renumber(members: readonly OsmMember[]): OsmMember[] | null {
    const piecesOf = ({ type, ref }: OsmMember): Piece[] => {
      if (type === 'way') return this.piecesOfWay.get(ref)!;
      const id = this.context.nodes.indexOf(ref) + 1;
      return id > 0 ? [{ id, ends: [id] }] : [];
    };
    const junction = members
      .filter(({ role }) => role === 'via')
      .flatMap(piecesOf)
      .flatMap(({ ends }) => ends);
    const renumbered = members
      .filter(({ role }) => ['from', 'via', 'to'].includes(role))
      .map(member =>
        piecesOf(member)
          .filter(
            ({ ends }, _, all) =>
              all.length === 1 || ends.some(end => junction.includes(end)),
          )
          .map(({ id }) => ({ ...member, ref: id })),
      );
    return renumbered.every(({ length }) => length > 0)
      ? renumbered.flat()
      : null;
  }
}
