import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../theme/colors';
import {SIZES} from '../theme/sizes';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: ReactNode;
  /** Shown below the text, usually a Button. */
  children?: ReactNode;
}

export function Banner({tone, icon, title, message, children}: Props): ReactElement {
  return (
    <Card fill={`${tone}Tint`} aria-live="polite">
      <Row gap={SIZES.gap}>
        <Icon name={icon} color={tone} size={28} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" color={tone}>
              {message}
            </AppText>
          ) : null}
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1},
});
