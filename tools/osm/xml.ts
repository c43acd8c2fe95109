import { SaxesParser } from 'saxes';
import type { OsmElement, OsmMember } from './elements';

/** Parses OSM XML, giving the elements that each chunk completes. */
export async function* parseXml(
  chunks: AsyncIterable<Uint8Array>,
): AsyncGenerator<OsmElement[]> {
  const parser = new SaxesParser();
  const decoder = new TextDecoder();
  const complete: OsmElement[] = [];
  let open: OsmElement | null = null;
  let root: string | undefined;

  parser.on('opentag', ({ name, attributes }) => {
    function number(key: string, limit = Number.MAX_SAFE_INTEGER): number {
      const value = Number(attributes[key]?.trim() || NaN);
      if (Math.abs(value) <= limit) return value;
      throw new Error(`line ${parser.line}: <${name}> has no valid ${key}`);
    }
    root ??= name;
    if (root !== 'osm') throw new Error(`it starts with <${root}>, not <osm>`);
    // Editors keep what was deleted in the files that they save.
    if (attributes.action === 'delete' || attributes.visible === 'false')
      return;

    if (name === 'node') {
      const [lat, lon] = [number('lat', 90), number('lon', 180)];
      open = { type: name, id: number('id'), lat, lon };
    } else if (name === 'way') {
      open = { type: name, id: number('id'), refs: [] };
    } else if (name === 'relation') {
      open = { type: name, id: number('id'), members: [] };
    } else if (name === 'tag' && open && attributes.k) {
      (open.tags ??= {})[attributes.k] = attributes.v ?? '';
    } else if (name === 'nd' && open?.type === 'way') {
      open.refs.push(number('ref'));
    } else if (name === 'member' && open?.type === 'relation') {
      open.members.push({
        type: attributes.type as OsmMember['type'],
        ref: number('ref'),
        role: attributes.role ?? '',
      });
    }
  });
  parser.on('closetag', ({ name }) => {
    if (open?.type !== name) return;
    complete.push(open);
    open = null;
  });

  for await (const chunk of chunks) {
    parser.write(decoder.decode(chunk, { stream: true }));
    yield complete.splice(0);
  }
  parser.close();
}
