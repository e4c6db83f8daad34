import {mkdtempSync, rmSync, truncateSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {readReport} from '@child-gps-tracker/core';
import fc from 'fast-check';
import {describe, expect, onTestFinished, test} from 'vitest';
import {CommandError} from '../../src/errors';
import {
  MAX_RECORDING_MB,
  parseRecording,
  readRecording,
} from '../../src/replay/recording';

const HEADER = 'recordedAt,lat,lng,speedKmh';
const FIRST = '2026-05-04T08:00:00Z,60.1689,24.9455,3.6';
const SECOND = '2026-05-04T08:00:10Z,-60.169,-24.945,18';
const CSV = `${HEADER}\n${FIRST}\n${SECOND}\n`;

const GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="1" lon="2"><time>2026-05-04T07:00:00Z</time></wpt>
  <trk><name>Töölö &amp; back</name><trkseg>
    <trkpt lat="60.1689" lon="24.9455"><time>2026-05-04T08:00:00Z</time><speed>1</speed></trkpt>
  </trkseg></trk>
  <trk><trkseg/><trkseg>
    <trkpt lat="-60.169" lon="-24.945"><time>2026-05-04T08:00:10Z</time><extensions>
      <gpxtpx:TrackPointExtension><gpxtpx:speed>5</gpxtpx:speed></gpxtpx:TrackPointExtension>
    </extensions></trkpt>
  </trkseg></trk>
</gpx>`;

const START = Date.parse('2026-05-04T08:00:00Z');
const UNKNOWN = {accuracyM: null, battery: null, sos: false};
const POINTS = [
  {recordedAt: START, lat: 60.1689, lng: 24.9455, speedKmh: 3.6, ...UNKNOWN},
  {
    recordedAt: START + 10_000,
    lat: -60.169,
    lng: -24.945,
    speedKmh: 18,
    ...UNKNOWN,
  },
];

const read = text => parseRecording(Buffer.from(text));
const withHeader = header => CSV.replace(HEADER, header);

test.each(
  Object.entries({
    'clean CSV': CSV,
    'a byte order mark and CRLF': `\ufeff${CSV.replaceAll('\n', '\r\n')}`,
    'carriage returns alone': CSV.replaceAll('\n', '\r'),
    'semicolons and decimal commas': CSV.replaceAll(',', ';').replaceAll(
      '.',
      ',',
    ),
    'quoted decimal commas': CSV.replace(/-?\d+\.\d+/g, '"$&"').replaceAll(
      '.',
      ',',
    ),
    tabs: CSV.replaceAll(',', '\t'),
    spaces: CSV.replaceAll(',', ' , '),
    'a title': `Monday's "walk, to school\n\n${CSV}`,
    'empty rows and a comment': `${HEADER}\n\n${FIRST}\n,,,\n# a break\n${SECOND}\n\n`,
    'other headings': withHeader('Time (UTC),LATITUDE,Lon,Speed (km/h)'),
    'unsorted rows': `${HEADER}\n${SECOND}\n${FIRST}`,
    'two files joined': `${HEADER}\n${FIRST}\n${HEADER}\n${SECOND}`,
    'local times with offsets': CSV.replaceAll('T08', ' 11').replaceAll(
      'Z',
      '+03:00',
    ),
    'epoch times, and metres a second': `lon,lat,timestamp,speed m/s
      24.9455,60.1689,${START / 1000},1
      -24.945,-60.169,${START + 10_000},5`,
    GPX,
    'GPX with a byte order mark and CRLF': `\ufeff${GPX.replaceAll('\n', '\r\n')}`,
  }),
)('reads %s', (_name, text) => {
  expect(read(text)).toEqual({points: POINTS, ignored: []});
});

test('reads battery, accuracy, SOS and points with no fix', () => {
  const {points} = read(`time,lat,lng,battery,accuracy,sos
    ${START},60,24,80%,12,no
    ${START},,,n/a,,TRUE`);
  expect(points).toMatchObject([
    {lat: 60, battery: 80, accuracyM: 12, sos: false},
    {lat: null, battery: null, accuracyM: null, sos: true},
  ]);
});

test('leaves out a speed with no unit, and says so', () => {
  expect(read(withHeader('time,lat,lng,speed'))).toMatchObject({
    points: [{speedKmh: null}, {speedKmh: null}],
    ignored: ['speed'],
  });
});

describe('names the line and the cause', () => {
  const third = row => `Title\n${HEADER}\n${row}`;
  test.each([
    [
      third('2026-05-04 08:00:00,60,24,1'),
      /line 3: the time "2026-05-04 08:00:00" has no UTC offset/,
    ],
    [third('04/05/2026 08:00,60,24,1'), /line 3: the time .* ISO 8601/],
    [third('46146.3333,60,24,1'), /line 3: .* between 1980 and 2100/],
    [third('1.77788E+09,60,24,1'), /line 3: .* rounded by a spreadsheet/],
    [third('#####,60,24,1'), /line 3: the time "#####"/],
    [third(`${START},160,24,1`), /line 3: lat "160" must be .* -90 to 90/],
    [third(`${START},60`), /line 3: lng "" must come with lat/],
    [third(`${START},60,24,fast`), /line 3: speedKmh "fast"/],
    [third(`${START},60,1,24,9,1`), /line 3: it has 6 values for 4 columns/],
    [third(`"${START},60,24,1`), /line 3: a quotation mark/],
    ['date,time,lat,lng\n', /line 1: the columns "date" and "time"/],
    [FIRST, /no header/],
    [HEADER, /no points/],
    [GPX.replace('08:00:10Z', '08:00:10'), /line 8: .* no UTC offset/],
    [GPX.replace('lon="24.9455"', ''), /line 5: .* needs lat, lon and time/],
    [GPX.slice(0, -30), /line \d+: the XML is broken or cut short/],
    ['<kml><Document/></kml>', /no GPX track points/],
  ])('%#: %j', (text, message) => {
    expect(() => read(text)).toThrow(message);
  });
});

test("does not expand a file's own entities", () => {
  const text = GPX.replace('<gpx ', '<!DOCTYPE gpx [<!ENTITY a "1">]><gpx ');
  expect(() => read(text.replace('<speed>1', '<speed>&a;'))).toThrow('"&a;"');
});

test('refuses a missing file, a folder and a file that is too large', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'tracker-test-'));
  onTestFinished(() => rmSync(folder, {recursive: true}));
  const file = join(folder, 'walk.csv');
  await expect(readRecording(file)).rejects.toThrow(/walk.csv: ENOENT/);
  await expect(readRecording(folder)).rejects.toThrow(`${folder}: EISDIR`);
  writeFileSync(file, CSV);
  truncateSync(file, MAX_RECORDING_MB * 1024 * 1024 + 1);
  await expect(readRecording(file)).rejects.toThrow('larger than 20 MB');
});

test('a mangled file gives points that ingest accepts, or a message', () => {
  const scrap = fc.oneof(
    fc.string({unit: 'binary', maxLength: 4}),
    fc.constantFrom(
      ...'"\',;\t\n<>/&#-.e0',
      '<a>',
      '<!--',
      '<![CDATA[',
      '<__proto__/>',
      '<trkpt/>',
    ),
  );
  const edit = fc.tuple(fc.nat(), fc.nat(12), scrap);
  const edits = fc.array(edit, {minLength: 1, maxLength: 4});
  fc.assert(
    fc.property(fc.constantFrom(CSV, GPX), edits, (clean, changes) => {
      const text = changes.reduce((before, [where, cut, put]) => {
        const at = where % before.length;
        return before.slice(0, at) + put + before.slice(at + cut);
      }, clean);
      try {
        for (const point of read(text).points) {
          const report = readReport({...point, deviceId: '1'.repeat(15)});
          expect(report.recordedAt).toBe(point.recordedAt);
        }
      } catch (error) {
        expect(error).toBeInstanceOf(CommandError);
      }
    }),
    {seed: 20260504, numRuns: 5000},
  );
});
