import type {Failure} from '../api/failure';
import {t, translateMessage} from '../assets/i18n';

export function failureText({code, message}: Failure): string {
  switch (code) {
    // For these the server's own words name the field, the limit or the wait.
    case 'bad_input':
    case 'limit_reached':
    case 'too_many_tries':
    case 'too_large':
    case 'unsupported_type':
    case 'impossible_clock':
      return translateMessage(message);
    default:
      return t(`failure.${code}`);
  }
}
