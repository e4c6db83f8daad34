// Writes OpenStreetMap's PBF format, so that tests need no map to be downloaded.
import {closeSync, openSync, writeFileSync} from 'node:fs';
import {deflateSync} from 'node:zlib';

const BLOCK_ELEMENTS = 8000;
const MEMBER_TYPES = ['node', 'way', 'relation'];

function varints(values) {
  const bytes = [];
  for (let rest of values) {
    for (; rest >= 128; rest = Math.floor(rest / 128)) {
      bytes.push(128 + (rest % 128));
    }
    bytes.push(rest);
  }
  return Buffer.from(bytes);
}

const deltas = values =>
  varints(
    values
      .map((value, index) => value - (values[index - 1] ?? 0))
      .map(delta => (delta < 0 ? -2 * delta - 1 : 2 * delta)),
  );

/** A protocol buffer, from `{field: a number, text, bytes or a list of them}`. */
const message = fields =>
  Buffer.concat(
    Object.entries(fields).flatMap(([field, values]) =>
      [values].flat().flatMap(value => {
        if (typeof value === 'number') {
          return [varints([field * 8, value])];
        }
        const bytes = Buffer.from(value);
        return [varints([field * 8 + 2, bytes.length]), bytes];
      }),
    ),
  );

function frame(type, content) {
  const blob = message({2: content.length, 3: deflateSync(content)});
  const header = message({1: type, 3: blob.length});
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

const tagged = ({id, tags = {}}, indexOf) => ({
  1: id,
  2: varints(Object.keys(tags).map(indexOf)),
  3: varints(Object.values(tags).map(indexOf)),
});

const GROUPS = {
  nodes: (nodes, indexOf) => ({
    2: message({
      1: deltas(nodes.map(({id}) => id)),
      8: deltas(nodes.map(({lat}) => Math.round(lat * 1e7))),
      9: deltas(nodes.map(({lng}) => Math.round(lng * 1e7))),
      10: varints(
        nodes.flatMap(({tags = {}}) => [
          ...Object.entries(tags).flat().map(indexOf),
          0,
        ]),
      ),
    }),
  }),
  ways: (ways, indexOf) => ({
    3: ways.map(way => message({...tagged(way, indexOf), 8: deltas(way.refs)})),
  }),
  relations: (relations, indexOf) => ({
    4: relations.map(({members, ...relation}) =>
      message({
        ...tagged(relation, indexOf),
        8: varints(members.map(({role = ''}) => indexOf(role))),
        9: deltas(members.map(({ref}) => ref)),
        10: varints(members.map(({type}) => MEMBER_TYPES.indexOf(type))),
      }),
    ),
  }),
};

function dataBlock(group, elements) {
  const strings = new Map([['', 0]]);
  const indexOf = text =>
    strings.get(text) ?? strings.set(text, strings.size).get(text);
  const content = message(group(elements, indexOf));
  return frame(
    'OSMData',
    message({1: message({1: [...strings.keys()]}), 2: content}),
  );
}

/**
 * Nodes are `{id, lat, lng, tags}`, ways `{id, refs, tags}`, and relations
 * `{id, members: [{type, ref, role}], tags}`. Each list may be any iterable, and
 * goes in order of id; an element without one takes the next.
 */
export function writeOsmPbf(path, map, features = []) {
  const file = openSync(path, 'w');
  const write = bytes => writeFileSync(file, bytes);
  const required = ['OsmSchema-V0.6', 'DenseNodes', ...features];
  write(frame('OSMHeader', message({4: required})));
  for (const [list, group] of Object.entries(GROUPS)) {
    const block = [];
    let id = 0;
    for (const element of map[list] ?? []) {
      id = element.id ?? id + 1;
      if (block.push({...element, id}) === BLOCK_ELEMENTS) {
        write(dataBlock(group, block.splice(0)));
      }
    }
    if (block.length > 0) {
      write(dataBlock(group, block));
    }
  }
  closeSync(file);
}
