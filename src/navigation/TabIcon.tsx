import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../components/Icon';
import {useColors} from '../context/ThemeContext';

export function TabIcon({name, isFocused}: {name: IconName; isFocused: boolean}): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      {isFocused && <View style={[styles.indicator, {backgroundColor: colors.accent}]} />}
      <Icon name={name} color={isFocused ? 'accent' : 'textMuted'} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center'},
  indicator: {position: 'absolute', top: -11, width: 20, height: 3, borderRadius: 2},
});
