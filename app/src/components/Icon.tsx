import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import type {ComponentProps} from 'react';
import {colors} from '../assets/theme';

/** Spell names out in full: the web build keeps only the icons that the source names. */
export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

type Props = {name: IconName; size?: number; color?: string};

const Icon = ({name, size = 24, color = colors.navy}: Props) => (
  <MaterialDesignIcons
    name={name}
    size={size}
    color={color}
    allowFontScaling={false}
    aria-hidden
  />
);

export default Icon;
