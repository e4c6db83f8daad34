import {faultAt, KMH_PER_METRE_A_SECOND, type Point} from './point';

type Meaning = {field: keyof Point; kmhPerUnit?: number};
export type Column = Meaning & {index: number};

/** Headings are compared in lower case, by their letters and digits alone. */
const HEADINGS: [RegExp, Meaning][] = [
  [
    /^(recordedat|(fix|gps|date)?time(stamp)?(utc)?|utc|date)$/,
    {field: 'recordedAt'},
  ],
  [/^lat(itude)?(deg|degrees)?$/, {field: 'lat'}],
  [/^(lng|lon|long|longitude)(deg|degrees)?$/, {field: 'lng'}],
  [/^speed(kmh|kph)$/, {field: 'speedKmh'}],
  [/^speed(ms|mps)$/, {field: 'speedKmh', kmhPerUnit: KMH_PER_METRE_A_SECOND}],
  [/^accuracym?$/, {field: 'accuracyM'}],
  [/^battery(level|percent)?$/, {field: 'battery'}],
  [/^sos$/, {field: 'sos'}],
];

function meaningOf(heading: string): Meaning | undefined {
  const name = heading.toLowerCase().replace(/[^a-z\d]/g, '');
  return HEADINGS.find(([pattern]) => pattern.test(name))?.[1];
}

export const isHeader = (cells: string[]) =>
  ['recordedAt', 'lat', 'lng'].every(field =>
    cells.some(cell => meaningOf(cell)?.field === field),
  );

export function readColumns(headings: string[], line: number) {
  const columns: Column[] = [];
  const ignored: string[] = [];
  headings.forEach((heading, index) => {
    const meaning = meaningOf(heading);
    const twin = columns.find(({field}) => field === meaning?.field);
    if (twin) {
      throw faultAt(
        line,
        `the columns "${headings[twin.index]}" and "${heading}" both give ${twin.field}: keep one`,
      );
    }
    if (meaning) {
      columns.push({...meaning, index});
    } else if (heading) {
      ignored.push(heading);
    }
  });
  return {columns, ignored};
}
