import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Logo} from '../../components/Logo';
import {useColors} from '../../context/ThemeContext';

export function SplashScreen(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.screen, {backgroundColor: colors.brandNavy}]}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
