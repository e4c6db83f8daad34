import {readFileSync} from 'node:fs';
import {PACKAGE_JSON} from './paths';

export const {version: VERSION} = JSON.parse(
  readFileSync(PACKAGE_JSON, 'utf8'),
) as {
  version: string;
};
