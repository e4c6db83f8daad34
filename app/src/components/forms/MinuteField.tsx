import DateTimeField from './DateTimeField';

type Props = {
  label: string;
  minute: number;
  onChange: (minute: number) => void;
};

/** A minute of the day, on a date when no zone changed its clock, so that every minute exists. */
const MinuteField = ({label, minute, onChange}: Props) => (
  <DateTimeField
    label={label}
    mode="time"
    value={new Date(2021, 0, 12, 0, minute)}
    onChange={time => onChange(time.getHours() * 60 + time.getMinutes())}
  />
);

export default MinuteField;
