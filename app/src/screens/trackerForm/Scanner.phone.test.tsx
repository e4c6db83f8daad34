import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {camera} from '../../../test/native/camera';
import '../../assets/i18n';
import Scanner from './Scanner';

const NO_CAMERA = 'The camera is not available. Type the ID instead.';
const onDeviceId = jest.fn();

async function scan() {
  render(<Scanner onDeviceId={onDeviceId} />);
  await act(async () => fireEvent.press(screen.getByText('Scan the barcode')));
}
const see = (...texts) =>
  act(() => screen.getByTestId('camera').props.outputs[0].see(texts));

test('it passes over other codes, takes 15 digits and closes the camera', async () => {
  await scan();
  see('12345678901234', '8949020000123456789', undefined);
  expect(onDeviceId).not.toHaveBeenCalled();
  see('https://example.org/1', 'IMEI:012345678901234;SN:77');
  expect(onDeviceId.mock.calls).toEqual([['012345678901234']]);
  expect(screen.queryByTestId('camera')).toBeNull();
});

test.each([
  ['refused', {isAllowed: false}],
  ['missing', {device: undefined}],
])('a %s camera leaves typing', async (_why, change) => {
  Object.assign(camera, change);
  await scan();
  expect(screen.getByText(NO_CAMERA)).toBeOnTheScreen();
  expect(screen.queryByTestId('camera')).toBeNull();
});

test('a camera that fails leaves typing', async () => {
  await scan();
  fireEvent(screen.getByTestId('camera'), 'error', new Error('In use'));
  expect(screen.getByText(NO_CAMERA)).toBeOnTheScreen();
});
