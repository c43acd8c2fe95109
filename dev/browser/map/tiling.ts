// What the map and the preview's server agree on.

export const TILES_PATH = '/tiles';
export const SCENERY_PATH = '/scenery.json';

/** From here main roads replace the sketch of the country, which is too rough to stand beside them. */
export const OVERVIEW_ZOOM = 7;
/** From here tiles hold every road. */
export const DETAIL_ZOOM = 13;
