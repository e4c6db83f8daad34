import {MD3LightTheme, type MD3Theme} from 'react-native-paper';
import {colors} from './theme';

// Apart from theme.ts, which the map's page reads without taking in Paper.
export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: 2,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.navy,
    onPrimary: colors.white,
    secondary: colors.amber,
    error: colors.danger,
    outline: colors.navy,
    surface: colors.card,
    onSurface: colors.text,
    onSurfaceVariant: colors.text,
    elevation: {...MD3LightTheme.colors.elevation, level3: colors.white},
  },
};
