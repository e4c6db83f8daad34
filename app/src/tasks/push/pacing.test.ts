import {paced} from './pacing';

let shown;
let queue;
beforeEach(() => {
  shown = [];
  queue = paced(async ({id, sound}) => {
    if (id === 'refused') {
      throw new Error('refused');
    }
    shown.push(`${id} ${sound}`);
  });
});

const show = (id, sound = 'ringing') => queue.show({id, sound});

test('a backlog goes out four a second, an SOS first', async () => {
  ['a', 'b', 'c', 'd'].forEach(id => show(id));
  show('e', 'sos');
  await jest.advanceTimersByTimeAsync(999);
  expect(shown).toEqual(['a ringing', 'e sos', 'b ringing', 'c ringing']);
});

test('a notice replaced while it waits hands on its ring', async () => {
  const all = Promise.all([show('a'), show('b'), show('b', 'quiet')]);
  await jest.runAllTimersAsync();
  await all;
  expect(shown).toEqual(['a ringing', 'b ringing']);
});

test('a refusal is reported, and holds up nothing', async () => {
  await expect(show('refused')).rejects.toThrow('refused');
  show('a');
  await jest.runAllTimersAsync();
  expect(shown).toEqual(['a ringing']);
});

test('an SOS does not wait for a timer that Android has stopped', async () => {
  await show('a');
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllTimers();
  jest.setSystemTime(Date.now() + 60_000);
  show('b', 'sos');
  expect(shown).toEqual(['a ringing', 'b sos']);
});
