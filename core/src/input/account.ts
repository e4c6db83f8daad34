import * as v from 'valibot';
import {DISPLAY_NAME_LENGTH, PASSWORD_LENGTH} from '../limits';
import {name, object, oneLine, text} from './fields';

export const email = v.pipe(
  oneLine,
  v.toLowerCase(),
  v.maxLength(254, 'must be at most 254 characters'),
  v.regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'must be an email address'),
);

const password = v.pipe(
  text,
  v.nonEmpty('must not be empty'),
  v.maxLength(
    PASSWORD_LENGTH.max,
    `must be at most ${PASSWORD_LENGTH.max} characters`,
  ),
);

const newPassword = v.pipe(
  password,
  v.minLength(
    PASSWORD_LENGTH.min,
    `must be at least ${PASSWORD_LENGTH.min} characters`,
  ),
);

const displayName = name(DISPLAY_NAME_LENGTH);

export const SignUpSchema = object({email, password: newPassword, displayName});
export const SignInSchema = object({email, password});
export const AccountDeletionSchema = object({password});

export const AccountChangeSchema = v.pipe(
  object({
    displayName: v.optional(displayName),
    units: v.optional(v.picklist(['kmh', 'mph'], 'must be kmh or mph')),
    pushId: v.optional(v.nullable(name(500))),
    password: v.optional(newPassword),
    currentPassword: v.optional(password),
  }),
  v.forward(
    v.check(
      change => !change.password || change.currentPassword !== undefined,
      'is required to change the password',
    ),
    ['currentPassword'],
  ),
);

export type SignUp = v.InferOutput<typeof SignUpSchema>;
export type SignIn = v.InferOutput<typeof SignInSchema>;
export type AccountChange = v.InferOutput<typeof AccountChangeSchema>;
