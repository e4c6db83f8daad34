import {CsvError, parse, type Options} from 'csv-parse/sync';
import {CommandError} from '../errors';
import {isHeader, readColumns} from './columns';
import {faultAt, readPoint, type Point} from './point';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 30;

const LENIENT: Options = {
  trim: true,
  relax_quotes: true,
  relax_column_count: true,
  skip_records_with_empty_values: true,
};

/** The header decides the delimiter: titles and decimal commas would mislead a count. */
function findHeader(text: string) {
  for (const [i, line] of text.split('\n', HEADER_WITHIN_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      const [headings = []] = parse(line, {
        ...LENIENT,
        delimiter,
        skip_records_with_error: true,
      });
      if (isHeader(headings)) {
        return {headings, delimiter, line: i + 1};
      }
    }
  }
  throw new CommandError(
    `no header in the first ${HEADER_WITHIN_LINES} lines names a time, a latitude and a longitude, as in "time,lat,lng". A recording is GPX or CSV, saved as UTF-8.`,
  );
}

export function readCsv(text: string): {points: Point[]; ignored: string[]} {
  const {headings, delimiter, line: headerLine} = findHeader(text);
  const {columns, ignored} = readColumns(headings, headerLine);
  const kmhPerUnit = columns.find(column => column.kmhPerUnit)?.kmhPerUnit;
  const points: Point[] = [];
  let line = headerLine;

  function readRow(row: string[]) {
    // A comment, or the header again where two files were joined.
    if (/^# /.test(row[0] ?? '') || row.join() === headings.join()) {
      return;
    }
    if (row.slice(headings.length).some(Boolean)) {
      throw faultAt(
        line,
        `it has ${row.length} values for ${headings.length} columns. With decimal commas, separate the columns by semicolons`,
      );
    }
    const cells = columns.map(({field, index}) => [field, row[index]]);
    points.push(readPoint(Object.fromEntries(cells), () => line, kmhPerUnit));
  }

  try {
    parse(text.split('\n').slice(headerLine).join('\n'), {
      ...LENIENT,
      delimiter,
      on_record: (row, {lines}) => {
        line = headerLine + lines;
        readRow(row);
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError
      ? faultAt(line + 1, 'a quotation mark is misplaced or never closed')
      : error;
  }
  return {points, ignored};
}
