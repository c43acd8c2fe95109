import { MAX_WAYPOINTS } from '../../../src/core/api/geo';

/** As the crow flies, through every stop. Valhalla's own cap for motorcycles is 500 km. */
export const MAX_TRIP_M = 5_000_000;
export const MAX_EXCLUSIONS = 1000;
/** Each of Node's four worker threads has a tile cache of this size. */
const TILE_CACHE_BYTES = 300e6;

const costingLimits = {
  max_distance: MAX_TRIP_M,
  max_locations: MAX_WAYPOINTS + 2,
  max_matrix_distance: 0,
  max_matrix_location_pairs: 0,
};

/** The package's own `getConfig` needs Python. Zeros stand for services that we never call but Valhalla insists on. */
export const valhallaConfig = (tileDir: string) => ({
  // Its log lines can hold positions.
  logging: { type: '' },
  mjolnir: {
    tile_dir: tileDir,
    max_cache_size: TILE_CACHE_BYTES,
    use_lru_mem_cache: true,
  },
  loki: {
    actions: ['route'],
    use_connectivity: false,
    service_defaults: {
      radius: 0,
      minimum_reachability: 50,
      search_cutoff: 35_000,
      node_snap_tolerance: 5,
      street_side_tolerance: 5,
      street_side_max_distance: 1000,
      heading_tolerance: 60,
      mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
      mvt_cache_min_zoom: 11,
    },
  },
  thor: {},
  odin: {},
  meili: {
    default: { breakage_distance: 2000 },
    grid: { size: 500, cache_size: 1 },
  },
  service_limits: {
    auto: costingLimits,
    bus: costingLimits,
    motorcycle: costingLimits,
    taxi: costingLimits,
    truck: costingLimits,
    pedestrian: {
      ...costingLimits,
      min_multimodal_walking_distance: 0,
      max_multimodal_walking_distance: 0,
    },
    isochrone: {
      max_contours: 0,
      max_time_contour: 0,
      max_distance_contour: 0,
      max_distance: 0,
      max_locations: 0,
    },
    trace: {
      max_distance: 0,
      max_gps_accuracy: 0,
      max_search_radius: 0,
      max_shape: 0,
      max_alternates: 0,
      max_alternates_shape: 0,
    },
    skadi: { max_shape: 0, min_resample: 0 },
    max_alternates: 2,
    max_exclude_locations: MAX_EXCLUSIONS,
    max_exclude_polygons_length: 0,
    max_radius: 500,
    max_reachability: 100,
    max_timedep_distance: 500_000,
  },
});
