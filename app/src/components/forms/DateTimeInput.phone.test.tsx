import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {NativeModules, Platform} from 'react-native';
import DateTimeInput from './DateTimeInput';

const VALUE = new Date('2027-01-06T08:05');
const CHOSEN = new Date('2027-01-07T15:30');

describe.each([
  ['date', 'Wed 6 Jan 2027', 'RNCDatePicker', 'dateSetAction'],
  ['time', '08:05', 'RNCTimePicker', 'timeSetAction'],
])('the %s picker', (mode, text, dialog, action) => {
  const onChange = jest.fn();
  beforeEach(() => {
    render(
      <DateTimeInput
        label="From"
        mode={mode}
        value={VALUE}
        onChange={onChange}
      />,
    );
  });

  if (Platform.OS === 'android') {
    const answer = result => {
      NativeModules[dialog].open.mockResolvedValueOnce(result);
      return act(async () =>
        fireEvent.press(screen.getByLabelText(`From: ${text}`)),
      );
    };

    test('opens at the value and hands back the choice', async () => {
      await answer({action, timestamp: CHOSEN.getTime(), utcOffset: 60});
      expect(NativeModules[dialog].open.mock.calls).toMatchObject([
        [{value: VALUE.getTime()}],
      ]);
      expect(onChange.mock.calls).toEqual([[CHOSEN]]);
    });

    test('changes nothing when dismissed', async () => {
      await answer({action: 'dismissedAction'});
      expect(onChange).not.toHaveBeenCalled();
    });
  } else {
    test('shows the value and hands back the choice', () => {
      const {props} = screen.getByLabelText('From');
      expect(props).toMatchObject({
        mode,
        date: VALUE.getTime(),
        displayIOS: 'compact',
      });
      props.onChange({nativeEvent: {timestamp: CHOSEN.getTime()}});
      expect(onChange.mock.calls).toEqual([[CHOSEN]]);
    });
  }
});
