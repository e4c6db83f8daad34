import {ensureChromium} from '../../scripts/chromium.mjs';

/** Once, before the test files start side by side. */
export default function setup() {
  ensureChromium();
}
