import Database from 'libsql';

const [WEST, SOUTH, EAST, NORTH] = [-180, -90, 180, 90];
const WGS84 = 4326;
const POLYGON = 3;

/** The globe as a polygon in SpatiaLite's little-endian BLOB format. */
const GLOBE = Buffer.concat(
  [
    Uint8Array.of(0x00, 0x01),
    Int32Array.of(WGS84),
    Float64Array.of(WEST, SOUTH, EAST, NORTH),
    Uint8Array.of(0x7c),
    Int32Array.of(POLYGON, /* rings */ 1, /* points */ 5),
    Float64Array.of(
      WEST,
      SOUTH,
      EAST,
      SOUTH,
      EAST,
      NORTH,
      WEST,
      NORTH,
      WEST,
      SOUTH,
    ),
    Uint8Array.of(0xfe),
  ].map(part => Buffer.from(part.buffer)),
);

/**
 * Without a time zone, Valhalla silently ignores every timed ban. This writes the SpatiaLite
 * database that it asks, with Vietnam's time everywhere. Our SQLite lacks the module behind
 * `SpatialIndex`, so that table goes straight into the schema.
 */
export function writeTimeZones(file: string): void {
  const db = new Database(file);
  db.exec(`
    CREATE TABLE tz_world (TZID TEXT, geom BLOB);
    INSERT INTO tz_world VALUES ('Asia/Ho_Chi_Minh', x'${GLOBE.toString('hex')}');
    CREATE TABLE geometry_columns (f_table_name, f_geometry_column, spatial_index_enabled);
    INSERT INTO geometry_columns VALUES ('tz_world', 'geom', 1);
    CREATE TABLE idx_tz_world_geom (pkid, xmin, xmax, ymin, ymax);
    INSERT INTO idx_tz_world_geom VALUES (1, ${WEST}, ${EAST}, ${SOUTH}, ${NORTH});
    PRAGMA writable_schema = ON;
    INSERT INTO sqlite_master VALUES ('table', 'SpatialIndex', 'SpatialIndex', 0,
      'CREATE VIRTUAL TABLE SpatialIndex USING VirtualSpatialIndex()');`);
  db.close();
}
