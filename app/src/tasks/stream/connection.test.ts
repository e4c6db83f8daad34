import {networking} from '../../../test/native/networking';
import {pass} from '../../../test/phone';
import {SERVER_URL} from '../../../test/samples';
import {eventText} from '../../../test/server';
import {StreamConnection} from './connection';

const BEAT = eventText('heartbeat', {});
let requests;
let on;
let connection;

beforeEach(() => {
  requests = [];
  networking.serve = request => requests.push(request);
  on = {onEvent: jest.fn(), onDown: jest.fn(), onUnauthorized: jest.fn()};
  connection = new StreamConnection({
    target: () => ({
      url: SERVER_URL,
      headers: {'Last-Event-ID': String(requests.length)},
    }),
    ...on,
  });
  connection.open();
});
afterEach(() => jest.spyOn(Math, 'random').mockRestore());

function opened() {
  const stream = requests.at(-1);
  stream.begin(200);
  stream.write(BEAT);
  return stream;
}

function secondsToRetry() {
  const failedAt = Date.now();
  requests.at(-1).end('Connection reset');
  const count = requests.length;
  while (requests.length === count) {
    jest.advanceTimersToNextTimer();
  }
  return (Date.now() - failedAt) / 1000;
}

test('an event is read once, however it is split', () => {
  const stream = opened();
  [...eventText('test', {id: 'é'})].forEach(stream.write);
  expect(on.onEvent.mock.calls.slice(1)).toEqual([
    [{name: 'test', data: {id: 'é'}}],
  ]);
});

test("an error's text is not read as part of the stream", () => {
  const stream = requests[0];
  stream.begin(200);
  stream.end('data: 1\n\n');
  expect(on.onEvent).not.toHaveBeenCalled();
  expect(on.onDown).toHaveBeenCalledTimes(1);
});

test('an event that cannot be read ends the stream, so that none is skipped', () => {
  const stream = opened();
  stream.write(`data: <html>\n\n${BEAT}`);
  expect(stream.isOpen()).toBe(false);
  expect(on.onDown).toHaveBeenCalledTimes(1);
});

test('it gives up on an opening after 15 s', async () => {
  await pass(14_999);
  expect(on.onDown).not.toHaveBeenCalled();
  await pass(1);
  expect(on.onDown).toHaveBeenCalledTimes(1);
  expect(requests[0].isOpen()).toBe(false);
});

test('it gives up after 100 s of silence', async () => {
  const stream = opened();
  await pass(99_000);
  stream.write(BEAT);
  await pass(99_999);
  expect(stream.isOpen()).toBe(true);
  await pass(1);
  expect(stream.isOpen()).toBe(false);
  expect(on.onDown).toHaveBeenCalledTimes(1);
});

test.each([
  [0, [1, 2, 4, 8, 16, 30, 30]],
  [1, [2, 4, 8, 16, 32, 60, 60]],
])('with a jitter of %d it backs off by %j s', (jitter, waits) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  expect(waits.map(secondsToRetry)).toEqual(waits);
});

test('only a stream that lasted resets the backoff', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const cutAtOnce = () => opened() && secondsToRetry();
  expect([cutAtOnce(), cutAtOnce(), cutAtOnce()]).toEqual([1, 2, 4]);
  opened();
  await pass(11_000);
  expect(secondsToRetry()).toBe(1);
});

test('it renews after 512 KB, from the present cursor, and is never down', () => {
  opened().write(eventText('test', {id: 'x'.repeat(512 * 1024)}));
  expect(on.onEvent).toHaveBeenCalledTimes(2);
  expect(requests.map(each => each.isOpen())).toEqual([false, true]);
  expect(requests[1].headers['last-event-id']).toBe('1');
  expect(on.onDown).not.toHaveBeenCalled();
});

test('it renews after 30 minutes', async () => {
  const stream = opened();
  for (let minute = 1; minute <= 31; minute++) {
    expect(requests).toHaveLength(1);
    await pass(60_000);
    stream.write(BEAT);
  }
  expect(requests).toHaveLength(2);
});

test("it stops on the server's 401", async () => {
  requests[0].answer(401, '{"code":"unauthorized"}');
  await pass(300_000);
  expect(on.onUnauthorized).toHaveBeenCalledTimes(1);
  expect(requests).toHaveLength(1);
});

test.each([401, 502, 200])(
  "it retries after a proxy's page with status %d",
  async status => {
    requests[0].answer(status, '<html>Sign in to this Wi-Fi</html>');
    await pass(2000);
    expect(on.onUnauthorized).not.toHaveBeenCalled();
    expect(requests).toHaveLength(2);
  },
);

test('closing ends the wait for the next try', async () => {
  requests[0].end('Connection reset');
  connection.close();
  await pass(300_000);
  expect(requests).toHaveLength(1);
});
