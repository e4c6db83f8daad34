import {existsSync, readdirSync, statSync} from 'node:fs';
import path from 'node:path';

export const filesUnder = dir =>
  existsSync(dir)
    ? readdirSync(dir, {recursive: true})
        .map(name => path.join(dir, name))
        .filter(file => statSync(file).isFile())
    : [];

export const sizeOf = files => {
  const bytes = files.reduce((sum, file) => sum + statSync(file).size, 0);
  return `${(bytes / 1e6).toFixed(2)} MB`;
};
