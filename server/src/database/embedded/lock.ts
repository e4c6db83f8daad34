import {closeSync, openSync} from 'node:fs';
import {join} from 'node:path';
import {tryLock} from 'fs-native-extensions';

/**
 * Two processes on one embedded database silently lose commits. The system
 * drops this lock when its holder dies, so a crash leaves nothing to clean up.
 * Gives the way to unlock, or null if another process has the folder.
 */
export function lockFolder(dataDir: string): (() => void) | null {
  const file = openSync(join(dataDir, 'lock'), 'a', 0o600);
  if (tryLock(file)) {
    return () => closeSync(file);
  }
  closeSync(file);
  return null;
}
