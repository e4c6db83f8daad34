import * as v from 'valibot';
import {object, text, withoutSeparators} from './fields';

export const INVITE_CODE_LENGTH = 8;

/** Leaves out the look-alikes 0 O Q, 1 I L, 2 Z, 5 S, 8 B and U V. */
export const INVITE_ALPHABET = '34679ACDEFGHJKMNPRTWXY';

export const cleanInviteCode = (typed: string) =>
  withoutSeparators(typed).toUpperCase();

export const InviteCodeSchema = object({
  code: v.pipe(
    text,
    v.transform(cleanInviteCode),
    v.regex(
      new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
      `must be ${INVITE_CODE_LENGTH} letters and digits`,
    ),
  ),
});
