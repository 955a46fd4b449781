import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/colors';
import {SIZES} from '../theme/sizes';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ButtonProps;
}

export function EmptyState({icon, tone, title, message, action}: Props): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText variant="button" isCentered role="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      {action && <Button variant="tinted" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 4, padding: 24},
  title: {marginTop: SIZES.gap},
  action: {marginTop: SIZES.gap, paddingHorizontal: 24},
});
