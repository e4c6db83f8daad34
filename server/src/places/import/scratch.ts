// What would not fit in memory for a large map goes into temporary files.
import {randomUUID} from 'node:crypto';
import {
  closeSync,
  openSync,
  readSync,
  unlinkSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {CommandError} from '../../errors';
import {countWhile} from '../bisect';

class ScratchFile {
  private readonly descriptor: number;

  constructor() {
    const path = join(tmpdir(), `places-${randomUUID()}`);
    this.descriptor = openSync(path, 'wx+', 0o600);
    // Without a name it goes with the process, however that ends.
    unlinkSync(path);
  }

  close(): void {
    closeSync(this.descriptor);
  }

  protected append(data: NodeJS.ArrayBufferView) {
    try {
      writeFileSync(this.descriptor, data);
    } catch (error) {
      throw new CommandError(
        `Cannot write to ${tmpdir()}: ${(error as Error).message}. Set TMPDIR to a folder with more room.`,
      );
    }
  }

  protected readInto(target: NodeJS.ArrayBufferView, position: number) {
    readSync(this.descriptor, target, 0, target.byteLength, position);
  }
}

const PAGE_ROWS = 256;
const CACHED_PAGES = 512;

/** Rows of `width` numbers, added in order of their id. */
export class IdTable extends ScratchFile {
  private readonly stride: number;
  private readonly firstIds: number[] = [];
  private readonly newest: Float64Array;
  private readonly cache: {index: number; rows: Float64Array}[] = [];
  private count = 0;

  constructor(width: number) {
    super();
    this.stride = width + 1;
    this.newest = new Float64Array(PAGE_ROWS * this.stride);
  }

  add(id: number, values: number[]): void {
    const row = this.count++ % PAGE_ROWS;
    if (row === 0) {
      if (this.firstIds.push(id) > 1) {
        this.append(this.newest);
      }
      this.newest.fill(Infinity);
    }
    this.newest[row * this.stride] = id;
    this.newest.set(values, row * this.stride + 1);
  }

  get(id: number): number[] | undefined {
    const {firstIds, stride} = this;
    const page = countWhile(firstIds.length, at => firstIds[at]! <= id) - 1;
    if (page < 0) {
      return undefined;
    }
    const rows = this.page(page);
    const start = countWhile(PAGE_ROWS, at => rows[at * stride]! < id) * stride;
    return rows[start] === id
      ? Array.from(rows.subarray(start + 1, start + stride))
      : undefined;
  }

  private page(index: number): Float64Array {
    if (index === this.firstIds.length - 1) {
      return this.newest;
    }
    const slot = (this.cache[index % CACHED_PAGES] ??= {
      index: -1,
      rows: new Float64Array(this.newest.length),
    });
    if (slot.index !== index) {
      this.readInto(slot.rows, index * slot.rows.byteLength);
      slot.index = index;
    }
    return slot.rows;
  }
}

const CHUNK_ITEMS = 1000;

/** A list that is written once, then read in order. */
export class Spool<Item> extends ScratchFile {
  length = 0;
  private readonly chunkBytes: number[] = [];
  private newest: Item[] = [];

  add(item: Item): void {
    this.length++;
    if (this.newest.push(item) === CHUNK_ITEMS) {
      const bytes = Buffer.from(JSON.stringify(this.newest));
      this.append(bytes);
      this.chunkBytes.push(bytes.length);
      this.newest = [];
    }
  }

  *[Symbol.iterator](): Generator<Item> {
    let position = 0;
    for (const length of this.chunkBytes) {
      const bytes = Buffer.allocUnsafe(length);
      this.readInto(bytes, position);
      position += length;
      yield* JSON.parse(bytes.toString()) as Item[];
    }
    yield* this.newest;
  }
}
