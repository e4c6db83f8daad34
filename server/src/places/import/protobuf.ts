/** The numbers and byte strings of a protocol buffer, as `[field, value]`. */
export function readFields(bytes: Buffer): [number, number | Buffer][] {
  let offset = 0;
  function varint() {
    let value = 0;
    for (let scale = 1; ; scale *= 128) {
      const byte = bytes.readUInt8(offset++);
      value += (byte % 128) * scale;
      if (byte < 128) {
        return value;
      }
    }
  }

  const fields: [number, number | Buffer][] = [];
  while (offset < bytes.length) {
    const key = varint();
    const value = varint();
    const isBytes = key % 8 === 2;
    fields.push([
      Math.floor(key / 8),
      isBytes ? bytes.subarray(offset, (offset += value)) : value,
    ]);
  }
  return fields;
}
