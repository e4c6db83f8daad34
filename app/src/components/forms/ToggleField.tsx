import type {ComponentProps} from 'react';
import AppText from '../AppText';
import Toggle from './Toggle';

const ToggleField = ({
  hint,
  ...rest
}: ComponentProps<typeof Toggle> & {hint: string}) => (
  <Toggle {...rest}>
    <AppText look="strong">{rest.label}</AppText>
    <AppText look="small">{hint}</AppText>
  </Toggle>
);

export default ToggleField;
