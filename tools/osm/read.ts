import { createReadStream, statSync } from 'node:fs';
import { OSMTransform } from 'osm-pbf-parser-node';
import { startProgress } from '../cli/progress';
import type { OsmElement } from './elements';
import { parseXml } from './xml';

/** Set by the PBF format. */
const LONGEST_HEADER_BYTES = 64 * 1024;

async function* readChunks(
  file: string,
  label: string,
): AsyncGenerator<Buffer> {
  const progress = startProgress(label, statSync(file).size);
  const stream = createReadStream(file);
  try {
    for await (const chunk of stream) {
      yield chunk;
      progress.update(stream.bytesRead);
    }
  } finally {
    progress.stop();
  }
}

/** The parser throws from inside `write`, where `pipe` would let that crash the process. */
async function* parsePbf(
  chunks: AsyncIterable<Buffer>,
): AsyncGenerator<OsmElement[]> {
  const parser = new OSMTransform();
  const withoutHeader = (block: OsmElement[]) => (block[0]?.type ? block : []);
  let headerBytes: number | undefined;
  for await (const chunk of chunks) {
    // The parser would take any four bytes as a length, and buffer gigabytes to reach it.
    headerBytes ??= chunk.readUInt32BE();
    if (headerBytes > LONGEST_HEADER_BYTES) throw new Error('it has no header');
    parser.write(chunk);
    for (let block; (block = parser.read());) yield withoutHeader(block);
  }
  for await (const block of parser.end()) yield withoutHeader(block);
}

/** Streams an `.osm.pbf` or OSM XML file in batches, in file order, showing progress under `label`. */
export async function* readOsm(
  file: string,
  label: string,
): AsyncGenerator<OsmElement[]> {
  const pbf = /\.pbf$/i.test(file);
  try {
    yield* (pbf ? parsePbf : parseXml)(readChunks(file, label));
  } catch (cause) {
    const { message, syscall } = cause as NodeJS.ErrnoException;
    const problem = syscall
      ? 'cannot be opened'
      : `is cut off, damaged or not ${pbf ? 'an .osm.pbf file' : 'OSM XML'}`;
    throw new Error(`${file} ${problem} (${message})`, { cause });
  }
}
