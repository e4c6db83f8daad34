import * as v from 'valibot';
import {t} from '../../assets/i18n';

const SECURE = /^https:\/\/([^\s/?#@:]+|\[[\da-f:]+\])(:\d+)?(\/[^\s?#]*)?$/i;

/**
 * Takes "Tracker.example.org/" as people type it. Plain HTTP would show
 * children's positions to the network, so only a debug build accepts it.
 */
export const serverAddress = v.pipe(
  v.string(),
  v.trim(),
  v.transform(typed => (typed.includes('://') ? typed : `https://${typed}`)),
  v.check(
    url => SECURE.test(__DEV__ ? url.replace(/^http:/i, 'https:') : url),
    () => t('welcome.serverProblem'),
  ),
  v.transform(url =>
    url
      .replace(/^[^/]*\/\/[^/]*/, origin => origin.toLowerCase())
      .replace(/\/+$/, ''),
  ),
);
