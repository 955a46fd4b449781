import type {ReactElement} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useColors} from '../context/ThemeContext';

export function Logo({size}: {size: number}): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width="64" height="64" rx="16" fill={colors.paper} />
      <Path
        d="M44.5 20.5A17 17 0 1 0 44.5 43.5"
        fill="none"
        stroke={colors.brandNavy}
        strokeWidth="9"
        strokeLinecap="round"
      />
      <Circle cx="32" cy="32" r="5" fill={colors.brandAmber} />
    </Svg>
  );
}
