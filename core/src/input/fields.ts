import * as v from 'valibot';

// Messages read on from the field's name: "radiusM must be …".

export const text = v.string('must be text');
export const flag = v.boolean('must be true or false');
export const uuid = v.pipe(text, v.uuid('must be an id'), v.toLowerCase());

export const object = <Entries extends v.ObjectEntries>(entries: Entries) =>
  v.object(entries, issue =>
    issue.expected === 'Object' ? 'must be a JSON object' : 'is required',
  );

// No two parts may match the same digits, or a long text takes seconds to refuse.
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** Query strings, and some tracker clouds, send numbers as text. */
export const numberFromText = (value: unknown): unknown =>
  typeof value === 'string' && DECIMAL.test(value.trim())
    ? Number(value)
    : value;

export const numberBetween = (min: number, max: number) => {
  const message = `must be a number from ${min} to ${max}`;
  return v.pipe(
    v.union([v.number(), v.string()], message),
    v.transform(value => numberFromText(value)),
    v.number(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
};

export const integerBetween = ({min, max}: {min: number; max: number}) =>
  v.pipe(numberBetween(min, max), v.integer('must be a whole number'));

export const latitude = numberBetween(-90, 90);
export const longitude = numberBetween(-180, 180);

// With the `u` flag the surrogate range matches only halves that stand alone.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u001f\u007f\ud800-\udfff]/u;

export const oneLine = v.pipe(
  text,
  v.transform(value => value.replace(/\s+/g, ' ').trim()),
  v.check(value => !UNSTORABLE.test(value), 'must not hold control characters'),
);

export const name = (maxLength: number) =>
  v.pipe(
    oneLine,
    v.nonEmpty('must not be empty'),
    v.check(
      value => [...value].length <= maxLength,
      `must be at most ${maxLength} characters`,
    ),
  );

/** Codes are printed in groups, and pasted with any kind of space or dash. */
export const withoutSeparators = (value: string) =>
  value.replace(/[\s\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2212-]/g, '');
