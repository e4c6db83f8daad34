// Just enough of PostgreSQL's wire protocol to tell where messages end:
// a type letter, then a length that counts itself, then the body.

export const typeOf = (message: Buffer) => String.fromCharCode(message[0] ?? 0);

/** The whole messages at the start of `bytes`, and what is left over. */
export function splitMessages(bytes: Buffer): {
  messages: Buffer[];
  rest: Buffer;
} {
  const messages: Buffer[] = [];
  let start = 0;
  while (start + 5 <= bytes.length) {
    const end = start + 1 + bytes.readUInt32BE(start + 1);
    if (end > bytes.length) {
      break;
    }
    messages.push(bytes.subarray(start, end));
    start = end;
  }
  return {messages, rest: bytes.subarray(start)};
}

/** The first few words of a simple query. */
export const openingWords = (message: Buffer) =>
  message.toString('latin1', 5, 80).split(' ');

function compose(type: string, body: string): Buffer {
  const bytes = Buffer.from(`${type}size${body}`);
  bytes.writeUInt32BE(bytes.length - 1, 1);
  return bytes;
}

export const query = (text: string) => compose('Q', `${text}\0`);

/** "Authenticated", then "ready". The folder's permissions are the password. */
export const WELCOME = Buffer.concat([
  compose('R', '\0\0\0\0'),
  compose('Z', 'I'),
]);
