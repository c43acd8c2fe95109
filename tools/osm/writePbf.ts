import { closeSync, openSync, writeFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import { PbfWriter as Message } from 'pbf';

type Tags = Readonly<Record<string, string | undefined>>;

const MEMBER_TYPES = ['node', 'way', 'relation'] as const;
type ElementType = (typeof MEMBER_TYPES)[number];

/** The block size that OSM's own tools write. */
const BLOCK_ELEMENTS = 8000;
const UNITS_PER_DEGREE = 1e7;

function encode(write: (message: Message) => void): Uint8Array {
  const message = new Message();
  write(message);
  return message.finish();
}

const deltas = (values: readonly number[]): number[] =>
  values.map((value, i) => (i === 0 ? value : value - values[i - 1]!));

/** One block of elements of one type. Field numbers are those of OSM's osmformat.proto. */
class Block {
  size = 0;
  private readonly strings = new Map([['', 0]]);
  private readonly group = new Message();
  private readonly ids: number[] = [];
  private readonly lats: number[] = [];
  private readonly lons: number[] = [];
  private readonly nodeTags: number[] = [];

  constructor(readonly type: ElementType) {}

  stringId(text: string): number {
    if (!this.strings.has(text)) this.strings.set(text, this.strings.size);
    return this.strings.get(text)!;
  }

  addNode(id: number, lat: number, lon: number, tags?: Tags): void {
    this.ids.push(id);
    this.lats.push(Math.round(lat * UNITS_PER_DEGREE));
    this.lons.push(Math.round(lon * UNITS_PER_DEGREE));
    if (tags) this.listTags(tags, this.nodeTags, this.nodeTags);
    this.nodeTags.push(0);
  }

  /** Adds a way or a relation, which begin with the same three fields. */
  add(id: number, tags: Tags, writeRest: (element: Message) => void): void {
    const keys: number[] = [];
    const values: number[] = [];
    this.listTags(tags, keys, values);
    this.group.writeMessage(
      this.type === 'way' ? 3 : 4,
      (_, element) => {
        element.writeVarintField(1, id);
        element.writePackedVarint(2, keys);
        element.writePackedVarint(3, values);
        writeRest(element);
      },
      null,
    );
  }

  finish(): Uint8Array {
    if (this.type === 'node') {
      const dense = encode(nodes => {
        nodes.writePackedSVarint(1, deltas(this.ids));
        nodes.writePackedSVarint(8, deltas(this.lats));
        nodes.writePackedSVarint(9, deltas(this.lons));
        nodes.writePackedVarint(10, this.nodeTags);
      });
      this.group.writeBytesField(2, dense);
    }
    const strings = encode(table => {
      for (const text of this.strings.keys()) table.writeStringField(1, text);
    });
    return encode(block => {
      block.writeBytesField(1, strings);
      block.writeBytesField(2, this.group.finish());
    });
  }

  private listTags(tags: Tags, keys: number[], values: number[]): void {
    for (const [key, value] of Object.entries(tags)) {
      if (value === undefined) continue;
      keys.push(this.stringId(key));
      values.push(this.stringId(value));
    }
  }
}

/** Streams an .osm.pbf file. Elements are stored in the order given. */
export class PbfWriter {
  private readonly file: number;
  private block = new Block('node');

  constructor(path: string) {
    this.file = openSync(path, 'w');
    this.writeBlob(
      'OSMHeader',
      encode(header => {
        header.writeStringField(4, 'OsmSchema-V0.6');
        header.writeStringField(4, 'DenseNodes');
      }),
    );
  }

  node(id: number, lat: number, lon: number, tags?: Tags): void {
    this.blockFor('node').addNode(id, lat, lon, tags);
  }

  way(id: number, refs: readonly number[], tags: Tags): void {
    this.blockFor('way').add(id, tags, way =>
      way.writePackedSVarint(8, deltas(refs)),
    );
  }

  relation(
    id: number,
    members: readonly { type: ElementType; ref: number; role: string }[],
    tags: Tags,
  ): void {
    const block = this.blockFor('relation');
    const roles = members.map(({ role }) => block.stringId(role));
    const types = members.map(({ type }) => MEMBER_TYPES.indexOf(type));
    block.add(id, tags, relation => {
      relation.writePackedVarint(8, roles);
      relation.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
      relation.writePackedVarint(10, types);
    });
  }

  close(): void {
    this.flush();
    closeSync(this.file);
  }

  private blockFor(type: ElementType): Block {
    if (this.block.type !== type || this.block.size === BLOCK_ELEMENTS) {
      this.flush();
      this.block = new Block(type);
    }
    this.block.size++;
    return this.block;
  }

  private flush(): void {
    if (this.block.size > 0) this.writeBlob('OSMData', this.block.finish());
  }

  private writeBlob(type: 'OSMHeader' | 'OSMData', data: Uint8Array): void {
    const blob = encode(message => {
      message.writeVarintField(2, data.length);
      message.writeBytesField(3, deflateSync(data, { level: 1 }));
    });
    const header = encode(message => {
      message.writeStringField(1, type);
      message.writeVarintField(3, blob.length);
    });
    const length = Buffer.alloc(4);
    length.writeUInt32BE(header.length);
    writeFileSync(this.file, Buffer.concat([length, header, blob]));
  }
}
