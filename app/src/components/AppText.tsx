import type {TextProps} from 'react-native';
import {StyleSheet, Text} from 'react-native';
import {colors} from '../assets/theme';

type Props = TextProps & {
  look?: Exclude<keyof typeof styles, 'centred'>;
  color?: string;
  centred?: boolean;
  heading?: boolean;
};

const AppText = ({
  look = 'body',
  color,
  centred,
  heading,
  style,
  ...rest
}: Props) => (
  <Text
    role={heading ? 'heading' : undefined}
    style={[
      styles[look],
      centred && styles.centred,
      color !== undefined && {color},
      style,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  hero: {fontSize: 28, fontWeight: 'bold', color: colors.title},
  title: {fontSize: 22, fontWeight: 'bold', color: colors.title},
  strong: {fontSize: 16, fontWeight: 'bold', color: colors.title},
  label: {fontSize: 14, fontWeight: '600', color: colors.text},
  body: {fontSize: 15, color: colors.text},
  small: {fontSize: 13, color: colors.muted},
  centred: {textAlign: 'center'},
});

export default AppText;
