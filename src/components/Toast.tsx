import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../context/ThemeContext';
import {SIZES} from '../theme/sizes';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './Row';

const ICONS = {success: 'check-circle', warning: 'alert', danger: 'alert-circle'} as const;

export interface ToastMessage {
  tone: keyof typeof ICONS;
  text: string;
}

export function Toast({tone, text}: ToastMessage): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, {top: insets.top + SIZES.smallGap}]}>
      <Row
        role="alert"
        aria-live="assertive"
        style={[styles.pill, {backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone]}]}>
        <Icon name={ICONS[tone]} color={tone} size={20} />
        <AppText variant="bodyStrong" color={tone}>
          {text}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SIZES.pageMargin,
    right: SIZES.pageMargin,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SIZES.pageMargin,
    paddingVertical: SIZES.gap,
    borderRadius: SIZES.sheetRadius,
    borderWidth: 1,
    elevation: 6,
  },
});
