import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/AppText';
import {GradientFill} from '../../../components/GradientFill';
import {Logo} from '../../../components/Logo';
import {useColors} from '../../../context/ThemeContext';
import {SIZES} from '../../../theme/sizes';

const PADDING = 24;

export function SignInLayout({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {backgroundColor: colors.card}]}>
      <StatusBar barStyle="light-content" />
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.brand, {paddingTop: insets.top + 2 * PADDING}]}>
          <GradientFill />
          <View style={styles.logo}>
            <Logo size={64} />
          </View>
          <AppText variant="display" color="onFill">
            {t('common.appName')}
          </AppText>
          <AppText variant="input" color="onFill">
            {t('auth.tagline')}
          </AppText>
        </View>
        <View
          style={[
            styles.form,
            {backgroundColor: colors.card, paddingBottom: insets.bottom + PADDING},
          ]}>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  brand: {paddingHorizontal: PADDING, paddingBottom: 3 * PADDING},
  logo: {marginBottom: 18},
  form: {
    marginTop: -SIZES.sheetRadius,
    padding: PADDING,
    gap: SIZES.gap,
    borderTopLeftRadius: SIZES.sheetRadius,
    borderTopRightRadius: SIZES.sheetRadius,
  },
});
