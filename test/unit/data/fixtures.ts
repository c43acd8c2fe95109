import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openRoadCells } from '../../../functions/src/dataset';
import { rulerAt } from '../../../src/core/geo/point';
import { decodeRoadCell } from '../../../src/core/roads/cellCodec';
import { buildData } from '../../../tools/build/build';

const ORIGIN = { lat: 10.77, lon: 106.69 };
const { kx, ky } = rulerAt(ORIGIN.lat);

export const RIDERS = ['motorbike_under50', 'motorbike', 'tricycle'];
export const CARS = ['car_under9', 'car_9_16'];
export const BUSES = ['bus_16_29', 'bus_30plus'];
export const BIG_TRUCKS = [
  'truck_medium',
  'truck_heavy',
  'tractor_trailer',
  'specialised',
];
export const TRUCKS = ['truck_light', ...BIG_TRUCKS];

let root;
afterAll(() => root && rmSync(root, { recursive: true }));

export function scratchPath(name) {
  root ??= mkdtempSync(join(tmpdir(), 'road-data-'));
  return join(mkdtempSync(join(root, 'case-')), name);
}

export function scratchFile(name, content) {
  const file = scratchPath(name);
  writeFileSync(file, content);
  return file;
}

/** Whole metres east and north of the origin. */
export const metresOf = ({ lat, lon }) => [
  Math.round((lon - ORIGIN.lon) * kx) + 0,
  Math.round((lat - ORIGIN.lat) * ky) + 0,
];

export const pointAt = (east, north) => ({
  lat: ORIGIN.lat + north / ky,
  lon: ORIGIN.lon + east / kx,
});

/** Each hazard as `east,north bearing`, sorted. */
export const spots = hazards =>
  hazards.map(hazard => `${metresOf(hazard)} ${hazard.bearingDeg}°`).sort();

const tagsXml = tags =>
  Object.entries(tags)
    .map(([k, v]) => `<tag k="${k}" v="${String(v).replaceAll('<', '&lt;')}"/>`)
    .join('');

export function readCells(dir) {
  const store = openRoadCells(dir);
  const cells = store.ids().map(id => ({ id, ...store.get(id) }));
  store.close();
  return cells.map(cell => ({ ...cell, edges: decodeRoadCell(cell.text) }));
}

export async function buildXml(xml, sheet?) {
  const out = scratchPath('data');
  const result = await buildData({
    osm: scratchFile('map.osm', xml),
    surveys: sheet ? [scratchFile('survey.csv', sheet)] : [],
    out,
    alertsOnly: true,
  });
  const cells = readCells(out);
  return { ...result, cells, edges: cells.flatMap(cell => cell.edges) };
}

/**
 * Draws a map in metres, where a node is named by its place: `'100,0'` is 100 m east.
 * Like a hand-written file, it has negative ids and lists its nodes last.
 */
export class Sketch {
  nodes = new Map();
  elements = [];

  idOf(place) {
    if (!this.nodes.has(place)) {
      this.nodes.set(place, { id: -this.nodes.size - 1, tags: {} });
    }
    return this.nodes.get(place).id;
  }

  node(place, tags) {
    this.nodes.set(place, { id: this.idOf(place), tags });
    return this;
  }

  /** Ways are numbered from 1, and are primary roads unless their tags say otherwise. */
  way(places, tags = {}) {
    const refs = places
      .split(' ')
      .map(place => `<nd ref="${this.idOf(place)}"/>`);
    return this.add('way', refs, { highway: 'primary', ...tags });
  }

  /** A member is a way's number or a node's place. */
  relation(roles, tags) {
    const members = Object.entries(roles).map(([role, member]) =>
      typeof member === 'number'
        ? `<member type="way" ref="${member}" role="${role}"/>`
        : `<member type="node" ref="${this.idOf(member)}" role="${role}"/>`,
    );
    return this.add('relation', members, { type: 'restriction', ...tags });
  }

  add(type, parts, tags) {
    const id = this.elements.length + 1;
    this.elements.push(
      `<${type} id="${id}">${parts.join('')}${tagsXml(tags)}</${type}>`,
    );
    return this;
  }

  xml(order = lines => lines) {
    const nodes = Array.from(this.nodes, ([place, { id, tags }]) => {
      const { lat, lon } = pointAt(...place.split(',').map(Number));
      return `<node id="${id}" lat="${lat}" lon="${lon}">${tagsXml(tags)}</node>`;
    });
    return `<osm>${order([...this.elements, ...nodes]).join('\n')}</osm>`;
  }

  build(sheet?) {
    return buildXml(this.xml(), sheet);
  }

  async hazards(sheet?) {
    return (await this.build(sheet)).hazards;
  }
}
