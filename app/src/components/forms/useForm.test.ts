import {TrackerClaimSchema} from '@child-gps-tracker/core';
import {act, renderHook} from '@testing-library/react-native';
import i18next from 'i18next';
import {useForm} from './useForm';

const TAKEN = 'deviceId is in use: $t(appName) {{label}}.';

async function problemWith(deviceId) {
  const {result} = renderHook(() =>
    useForm({
      initialValues: {deviceId, childName: 'Mia', color: '#133E87'},
      schema: TrackerClaimSchema,
      submit: () =>
        Promise.reject({code: 'bad_input', field: 'deviceId', message: TAKEN}),
    }),
  );
  await act(async () => result.current.submit());
  return result.current.field('deviceId', 'ID').problem;
}

afterEach(() => i18next.removeResourceBundle('en', 'messages'));

test("a schema's and the server's messages show as they come", async () => {
  expect(await problemWith('1')).toBe('ID must be 15 digits.');
  expect(await problemWith('1'.repeat(15))).toBe(TAKEN);
});

test('a language can reword both', async () => {
  i18next.addResourceBundle('en', 'messages', {
    'must be 15 digits': 'needs fifteen digits',
    [TAKEN]: 'That one is taken.',
  });
  expect(await problemWith('1')).toBe('ID needs fifteen digits.');
  expect(await problemWith('1'.repeat(15))).toBe('That one is taken.');
});
