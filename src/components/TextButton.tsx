import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SIZES} from '../theme/sizes';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress(): void;
}

export function TextButton({label, onPress}: Props): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <AppText variant="label" color="accent" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center'},
});
