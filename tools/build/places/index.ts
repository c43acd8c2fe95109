import { dataPaths } from '../../../functions/src/dataset';
import type { LatLon } from '../../../src/core/geo/point';
import { Column } from '../../osm/column';
import type { OsmRelation, Tags } from '../../osm/elements';
import { readOsm } from '../../osm/read';
import { roadClassOf } from '../../osm/roadTags';
import type { BuildContext } from '../context';
import { Areas } from './areas';
import { meanOf } from './centre';
import { describePlace, districtOf } from './describe';
import { Streets } from './streets';
import { PlaceWriter } from './writer';

/** Builds the search index, and returns the number of places in it. */
export async function buildPlaces({
  osm,
  dir,
  nodes,
}: BuildContext): Promise<number> {
  const writer = new PlaceWriter(dataPaths(dir).places);
  const streets = new Streets();
  const areas = new Areas();
  const relations: OsmRelation[] = [];
  // One node of each way is enough to place a campus or a province that is made of several.
  const wayIds = new Column(Float64Array);
  const wayStarts = new Column(Float64Array);

  const pointsOf = (refs: readonly number[]) =>
    refs.map(ref => nodes.get(ref)).filter(point => point !== undefined);

  function add(tags: Tags, outline: () => LatLon[]): void {
    const place = describePlace(tags);
    const points = place ? outline() : [];
    if (!place || points.length === 0) return;
    const entry = { ...place, ...meanOf(points) };
    if (entry.kind === 'locality') return areas.addLocality(entry);
    writer.add(entry);
    const district = districtOf(tags);
    if (district) areas.addAddress(district, entry);
  }

  for await (const batch of readOsm(osm, 'Reading places')) {
    for (const element of batch) {
      const { tags } = element;
      if (element.type === 'way') {
        wayIds.push(element.id);
        wayStarts.push(element.refs[0] ?? NaN);
      }
      if (!tags) continue;
      if (element.type === 'node') {
        add(tags, () => [element]);
      } else if (element.type === 'way') {
        const roadClass = roadClassOf(tags);
        if (roadClass)
          streets.add(tags, roadClass, () => pointsOf(element.refs));
        else add(tags, () => pointsOf([...new Set(element.refs)]));
      } else if (describePlace(tags)) {
        relations.push(element);
      }
    }
  }

  const startOf = new Map(
    relations.flatMap(({ members }) => members.map(({ ref }) => [ref, NaN])),
  );
  const starts = wayStarts.values();
  wayIds
    .values()
    .forEach((id, at) => startOf.has(id) && startOf.set(id, starts[at]!));
  for (const { tags = {}, members } of relations) {
    const seat = members.find(
      ({ type, role }) => type === 'node' && role === 'admin_centre',
    );
    const outline = members
      .filter(({ type }) => type === 'way')
      .map(({ ref }) => startOf.get(ref)!);
    add(tags, () => pointsOf(seat ? [seat.ref] : outline));
  }

  const describeArea = areas.describer();
  for (const entry of streets.entries()) writer.add(entry);
  for (const entry of areas.entries()) writer.add(entry);
  return writer.finish(describeArea);
}
