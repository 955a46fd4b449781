import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Touchable} from '../../../components/Touchable';
import type {Tone} from '../../../theme/colors';
import {SIZES} from '../../../theme/sizes';

/** The window width that one column needs at a font scale of 1. */
const COLUMN_WIDTH = 80;
const MAX_COLUMN_COUNT = 4;

interface Props {
  icon: IconName;
  tone?: Tone;
  label: string;
  onPress(): void;
}

export function AdminTile({icon, tone, label, onPress}: Props): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(width / (COLUMN_WIDTH * fontScale)));
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, {width: `${Math.floor(100 / columnCount)}%`}]}>
      <IconTile icon={icon} tone={tone} size={SIZES.touchTarget} />
      <AppText variant="small" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', gap: 6},
});
