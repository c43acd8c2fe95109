import { rulerAt, type Bounds, type LatLon } from '../geo/point';

const DEGREES = 180 / Math.PI;

/** A road runs a hazard's way if their directions are this close. */
export const SAME_WAY_DEG = 45;

/** The angle between two bearings, 0 to 180. */
export function angleBetween(a: number, b: number): number {
  const apart = (a > b ? a - b : b - a) % 360;
  return apart > 180 ? 360 - apart : apart;
}

/** The spot on a line that is nearest to some point. */
export interface Foot {
  alongM: number;
  offsetM: number;
  bearingDeg: number;
  /** The point is beside the line there, not off the end of a segment. */
  abreast: boolean;
  onTheRight: boolean;
}

/** A directed polyline, measured once so that any stretch of it is quick to look up. */
export class Line {
  /** The distance from the start to each point. */
  readonly alongM: number[] = [0];
  /** The direction of each segment. */
  readonly bearings: number[] = [];
  readonly lengthM: number;

  /** `coords` is latitude, longitude, latitude, … of two or more points. */
  constructor(readonly coords: readonly number[]) {
    let lengthM = 0;
    for (let i = 2; i < coords.length; i += 2) {
      const { kx, ky } = rulerAt((coords[i]! + coords[i - 2]!) / 2);
      const north = (coords[i]! - coords[i - 2]!) * ky;
      const east = (coords[i + 1]! - coords[i - 1]!) * kx;
      lengthM += Math.sqrt(east * east + north * north);
      this.alongM.push(lengthM);
      this.bearings.push((Math.atan2(east, north) * DEGREES + 360) % 360);
    }
    this.lengthM = lengthM;
  }

  static through(points: readonly LatLon[]): Line {
    const coords: number[] = [];
    points.forEach(({ lat, lon }) => coords.push(lat, lon));
    return new Line(coords);
  }

  /** Here and below, a distance beyond either end means that end. */
  segmentAt(atM: number): number {
    const { alongM } = this;
    let low = 0;
    let high = alongM.length - 2;
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (alongM[middle]! <= atM) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  pointAt(atM: number): LatLon {
    const { alongM, coords } = this;
    const i = this.segmentAt(atM);
    const fromM = alongM[i]!;
    const toM = alongM[i + 1]!;
    const part =
      atM >= toM ? 1 : atM <= fromM ? 0 : (atM - fromM) / (toM - fromM);
    const lat = coords[2 * i]!;
    const lon = coords[2 * i + 1]!;
    return {
      lat: lat + (coords[2 * i + 2]! - lat) * part,
      lon: lon + (coords[2 * i + 3]! - lon) * part,
    };
  }

  bearingAt(atM: number): number {
    return this.bearings[this.segmentAt(atM)]!;
  }

  /** The box around a stretch, with a margin. */
  bounds(fromM: number, toM: number, marginM: number): Bounds {
    const { alongM, coords } = this;
    const start = this.pointAt(fromM);
    const end = this.pointAt(toM);
    let south = Math.min(start.lat, end.lat);
    let north = Math.max(start.lat, end.lat);
    let west = Math.min(start.lon, end.lon);
    let east = Math.max(start.lon, end.lon);
    for (
      let i = this.segmentAt(fromM) + 1;
      i < alongM.length && alongM[i]! < toM;
      i++
    ) {
      const lat = coords[2 * i]!;
      const lon = coords[2 * i + 1]!;
      if (lat < south) south = lat;
      if (lat > north) north = lat;
      if (lon < west) west = lon;
      if (lon > east) east = lon;
    }
    const { kx, ky } = rulerAt(south);
    return {
      south: south - marginM / ky,
      west: west - marginM / kx,
      north: north + marginM / ky,
      east: east + marginM / kx,
    };
  }

  /**
   * The nearest spot on the segments that overlap a stretch. With `wayDeg`,
   * only segments that run that way count.
   */
  nearest(
    { lat, lon }: LatLon,
    wayDeg: number | null,
    fromM = 0,
    toM = Infinity,
  ): Foot | null {
    const { alongM, bearings, coords } = this;
    const { kx, ky } = rulerAt(lat);
    let foot: Foot | null = null;
    let least = Infinity;
    const first = fromM > 0 ? this.segmentAt(fromM) : 0;
    for (let i = first; i < bearings.length && alongM[i]! <= toM; i++) {
      const bearingDeg = bearings[i]!;
      if (wayDeg !== null && angleBetween(bearingDeg, wayDeg) > SAME_WAY_DEG) {
        continue;
      }
      const y = (lat - coords[2 * i]!) * ky;
      const x = (lon - coords[2 * i + 1]!) * kx;
      const dy = (coords[2 * i + 2]! - coords[2 * i]!) * ky;
      const dx = (coords[2 * i + 3]! - coords[2 * i + 1]!) * kx;
      if (dx === 0 && dy === 0) continue;
      const reach = (x * dx + y * dy) / (dx * dx + dy * dy);
      const part = reach < 0 ? 0 : reach > 1 ? 1 : reach;
      const east = x - dx * part;
      const north = y - dy * part;
      const squared = east * east + north * north;
      if (squared >= least) continue;
      least = squared;
      foot = {
        alongM: alongM[i]! + (alongM[i + 1]! - alongM[i]!) * part,
        offsetM: Math.sqrt(squared),
        bearingDeg,
        abreast: part === reach,
        onTheRight: x * dy > y * dx,
      };
    }
    return foot;
  }
}
