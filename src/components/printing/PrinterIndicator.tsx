import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {usePrinterSummary} from '../../hooks/usePrinterSummary';
import {useSession} from '../../hooks/useSession';
import {SIZES} from '../../theme/sizes';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

const CIRCLE_SIZE = 30;

export function PrinterIndicator(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const {role} = useSession().officer;
  const {label, tone, icon} = usePrinterSummary().pill;
  if (role === 'attendant') {
    return null;
  }
  return (
    <Touchable
      aria-label={`${t('printing.printer')}: ${label}`}
      onPress={() => navigation.navigate('PrinterSetup')}
      style={styles.target}>
      <View style={[styles.circle, {backgroundColor: colors[`${tone}Tint`]}]}>
        <Icon name={icon} color={tone} size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    // Aligns the circle, rather than the touch target, with the page margin.
    marginRight: (CIRCLE_SIZE - SIZES.touchTarget) / 2,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.pillRadius,
  },
});
