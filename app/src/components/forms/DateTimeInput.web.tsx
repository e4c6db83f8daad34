import {lightFormat, set} from 'date-fns';
import {useState} from 'react';
import {colors, radius, shadow, space, TOUCH_TARGET} from '../../assets/theme';
import type {DateTimeInputProps} from './DateTimeInput';

const PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

const DateTimeInput = ({
  label,
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
}: DateTimeInputProps) => {
  // Half-typed values are empty or out of range, and must not be snatched away or passed on.
  const [draft, setDraft] = useState<string | null>(null);
  const text = (date?: Date) => date && lightFormat(date, PATTERNS[mode]);
  const read = ({value: typed, validity}: HTMLInputElement) => {
    setDraft(validity.valid ? null : typed);
    if (validity.valid) {
      const [first = 0, second = 0, third] = typed.split(/[-:]/).map(Number);
      onChange(
        set(
          value,
          mode === 'date'
            ? {year: first, month: second - 1, date: third}
            : {hours: first, minutes: second},
        ),
      );
    }
  };
  return (
    <input
      required
      aria-label={label}
      aria-invalid={draft !== null}
      type={mode}
      value={draft ?? text(value)}
      min={text(minimumDate)}
      max={text(maximumDate)}
      onChange={event => read(event.target)}
      onBlur={() => setDraft(null)}
      style={
        draft === null ? styles.box : {...styles.box, color: colors.dangerText}
      }
    />
  );
};

const styles = {
  box: {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: TOUCH_TARGET,
    padding: `0 ${space.s}px`,
    border: 0,
    borderRadius: radius.small,
    font: 'bold 16px Roboto, system-ui, sans-serif',
    color: colors.title,
    backgroundColor: colors.white,
    ...shadow,
  },
} as const;

export default DateTimeInput;
