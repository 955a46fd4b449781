import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {useColors} from '../context/ThemeContext';
import type {ColorName} from '../theme/colors';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({name, color = 'text', size = 24}: Props): ReactElement {
  const colors = useColors();
  return <MaterialDesignIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
