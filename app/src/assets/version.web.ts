import {version} from '../../package.json';

/** The library reads a phone's app package, which a browser does not have. */
export const appVersion = () => version;
