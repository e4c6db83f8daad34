import {XMLParser, XMLValidator, type XMLMetaData} from 'fast-xml-parser';
import {CommandError} from '../errors';
import {faultAt, KMH_PER_METRE_A_SECOND, readPoint, type Point} from './point';

type Element = Record<string | symbol, unknown>;

const METADATA = XMLParser.getMetaDataSymbol() as symbol;
const lowerCase = (name: string) => name.toLowerCase();

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  transformTagName: lowerCase,
  transformAttributeName: lowerCase,
  parseTagValue: false,
  alwaysCreateTextNode: true,
  captureMetaData: true,
  // Numbers and times need none, and a file's own entities can expand without end.
  processEntities: false,
});

/** Every element at the end of a path of names. */
const descend = (from: unknown, ...path: string[]): unknown[] =>
  path.reduce<unknown[]>(
    (elements, name) => elements.flatMap(each => (each as Element)[name] ?? []),
    [from],
  );

function textAt(from: unknown, ...path: string[]): string | undefined {
  const [found] = descend(from, ...path);
  const text = typeof found === 'object' ? descend(found, '#text')[0] : found;
  return text === undefined ? undefined : String(text);
}

function parseXml(text: string): unknown {
  const verdict = XMLValidator.validate(text);
  if (verdict !== true) {
    const {line, msg} = verdict.err;
    const cause = msg.replace(/\s+/g, ' ').replace(/\.$/, '').slice(0, 200);
    throw faultAt(line, `the XML is broken or cut short: ${cause}`);
  }
  try {
    return parser.parse(text);
  } catch (error) {
    throw new CommandError(
      `the XML cannot be read: ${(error as Error).message}`,
    );
  }
}

/** The points of every track. Routes and waypoints are plans, not recordings. */
export function readGpx(text: string): Point[] {
  const trackPoints = descend(parseXml(text), 'gpx', 'trk', 'trkseg', 'trkpt');
  if (trackPoints.length === 0) {
    throw new CommandError(
      'it holds no GPX track points (trkpt). Routes and waypoints cannot be replayed.',
    );
  }
  return trackPoints.map(point => {
    const {startIndex} = ((point as Element)[METADATA] ?? {}) as XMLMetaData;
    const line = () => text.slice(0, startIndex).split('\n').length;
    const cells = {
      recordedAt: textAt(point, 'time'),
      lat: textAt(point, 'lat'),
      lng: textAt(point, 'lon'),
      // GPX 1.0 has the first; 1.1 left speed to each maker's extension.
      speedKmh:
        textAt(point, 'speed') ??
        textAt(point, 'extensions', 'speed') ??
        textAt(point, 'extensions', 'trackpointextension', 'speed'),
    };
    if (!cells.recordedAt || !cells.lat || !cells.lng) {
      throw faultAt(line(), 'a track point needs lat, lon and time');
    }
    return readPoint(cells, line, KMH_PER_METRE_A_SECOND);
  });
}
