import {randomBytes} from 'node:crypto';
import {
  chmodSync,
  existsSync,
  linkSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {CommandError} from './errors';
import {INGEST_KEY_PATTERN, type Settings} from './settings';

/** The folder holds children's positions, so only its owner may look inside. */
export function prepareDataDir(dataDir: string): void {
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  chmodSync(dataDir, 0o700);
}

/** `INGEST_KEY`, or else the key in the data folder, which is made on first use. */
export function ingestKeyOf({ingestKey, dataDir}: Settings): string {
  if (ingestKey) {
    return ingestKey;
  }
  const path = join(dataDir, 'ingest-key');
  if (!existsSync(path)) {
    prepareDataDir(dataDir);
    // A link appears whole or not at all, and of two processes the first wins.
    const draft = `${path}.${process.pid}`;
    writeFileSync(draft, randomBytes(32).toString('base64url'), {
      mode: 0o600,
      flush: true,
    });
    try {
      linkSync(draft, path);
    } catch (error) {
      if (!existsSync(path)) {
        throw error;
      }
    } finally {
      rmSync(draft);
    }
  }
  const key = readFileSync(path, 'utf8').trim();
  // An emptied file would let in every request that carries no key.
  if (!INGEST_KEY_PATTERN.test(key)) {
    throw new CommandError(
      `${path} holds no usable key. Delete it to have a new one made.`,
    );
  }
  return key;
}
