import { distanceM, type LatLon } from '../../../src/core/geo/point';
import type { RoadClass } from '../../../src/core/roads/road';
import { isAtLeast } from '../../osm/roadTags';

/** No residential or service road runs this far without a node. */
const MAX_LOCAL_SEGMENT_M = 5000;

/** Detects a node moved by an editing error, which draws a straight road across a whole city. */
export const hasMisplacedNode = (
  roadClass: RoadClass,
  points: readonly LatLon[],
): boolean =>
  !isAtLeast(roadClass, 'unclassified') &&
  points.some(
    (point, i) =>
      i > 0 && distanceM(points[i - 1]!, point) > MAX_LOCAL_SEGMENT_M,
  );
