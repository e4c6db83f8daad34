// The parser library decodes the blocks. Its own reader is not used: it buffers
// without limit, and throws where nothing can catch, once a length is damaged.
import {open, type FileHandle} from 'node:fs/promises';
import {inflateSync} from 'node:zlib';
import {parse} from 'osm-pbf-parser-node';
import {CommandError} from '../../errors';
import {readFields} from './protobuf';

export type Tags = Record<string, string | undefined>;
export type Member = {type: Element['type']; ref: number; role: string};
export type Element = {id: number; tags?: Tags} & (
  | {type: 'node'; lat: number; lon: number}
  | {type: 'way'; refs: number[]}
  | {type: 'relation'; members: Member[]}
);

// The format's own limits and field numbers.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOB_BYTES = 32 * 1024 * 1024;
const HEADER = {type: 1, size: 3};
const BLOB = {raw: 1, zlib: 3};
const REQUIRED_FEATURE = 4;
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

const NOT_PBF = 'is not an OpenStreetMap file in the .osm.pbf format';
const CUT_SHORT = 'is cut short. Download it again';
const DAMAGED = 'is damaged. Download it again';

export class OsmFile {
  /** How many bytes have been read. */
  offset = 0;

  private constructor(
    private readonly path: string,
    private readonly handle: FileHandle,
    readonly size: number,
  ) {}

  static async open(path: string): Promise<OsmFile> {
    const handle = await open(path);
    const stats = await handle.stat();
    const file = new OsmFile(path, handle, stats.size);
    if (!stats.isFile() || stats.size === 0) {
      await file.close();
      throw file.fault(stats.isFile() ? 'is empty' : 'is not a file');
    }
    return file;
  }

  fault(problem: string): CommandError {
    return new CommandError(`${this.path} ${problem}.`);
  }

  close(): Promise<void> {
    return this.handle.close();
  }

  async *blocks(): AsyncGenerator<Element[]> {
    while (this.offset < this.size) {
      const isFirst = this.offset === 0;
      yield await this.readBlock(isFirst).catch(error => {
        throw error instanceof CommandError || 'syscall' in error
          ? error
          : this.fault(isFirst ? NOT_PBF : DAMAGED);
      });
    }
  }

  private async read(length: number, most: number): Promise<Buffer> {
    if (!(length <= most)) {
      throw new RangeError('Too long for the format');
    }
    const bytes = Buffer.allocUnsafe(length);
    const {bytesRead} = await this.handle.read(bytes, 0, length, this.offset);
    if (bytesRead < length) {
      throw this.fault(this.offset === 0 ? NOT_PBF : CUT_SHORT);
    }
    this.offset += length;
    return bytes;
  }

  private async readBlock(isFirst: boolean): Promise<Element[]> {
    const length = (await this.read(4, 4)).readUInt32BE();
    const header = new Map(
      readFields(await this.read(length, MAX_HEADER_BYTES)),
    );
    const type = String(header.get(HEADER.type));
    if (type !== 'OSMHeader' && (isFirst || type !== 'OSMData')) {
      throw new TypeError('Not a block of the format');
    }
    const content = this.unpack(
      await this.read(Number(header.get(HEADER.size)), MAX_BLOB_BYTES),
    );
    if (type === 'OSMData') {
      return parse(content, {}) as Element[];
    }
    for (const [field, value] of readFields(content)) {
      if (field === REQUIRED_FEATURE && !KNOWN_FEATURES.includes(`${value}`)) {
        throw this.fault(
          `needs ${value}, which is not supported. Use a plain extract`,
        );
      }
    }
    return [];
  }

  private unpack(bytes: Buffer): Buffer {
    const blob = new Map(readFields(bytes));
    const [raw, zlib] = [blob.get(BLOB.raw), blob.get(BLOB.zlib)];
    if (zlib instanceof Buffer) {
      return inflateSync(zlib, {maxOutputLength: MAX_BLOB_BYTES});
    }
    if (raw instanceof Buffer) {
      return raw;
    }
    throw this.fault(
      'is damaged, or not compressed with zlib. `osmium cat` can rewrite it',
    );
  }
}
