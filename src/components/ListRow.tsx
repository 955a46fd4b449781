import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../context/ThemeContext';
import {useIsLargeText} from '../hooks/useIsLargeText';
import type {Tone} from '../theme/colors';
import {SIZES} from '../theme/sizes';
import type {TextVariant} from '../theme/typography';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {Row} from './Row';
import {Touchable} from './Touchable';

export interface ListRowProps {
  title: ReactNode;
  titleVariant?: TextVariant;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  icon,
  tone,
  trailing,
  isSelected,
  onPress,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const style = [styles.row, {borderTopColor: colors.border}];
  const isRadio = isSelected !== undefined;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isSelected === false ? 'neutral' : tone} />}
      <Row isWrapping={isLargeText} style={styles.body}>
        <View style={isLargeText ? styles.largeText : styles.text}>
          <AppText variant={titleVariant}>{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing ? (
          <View style={isLargeText ? styles.largeTrailing : styles.trailing}>{trailing}</View>
        ) : null}
      </Row>
      {isRadio && (
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'accent' : 'textMuted'}
        />
      )}
      {onPress && !isRadio && !trailing && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SIZES.gap,
    minHeight: 62,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
  body: {flex: 1},
  text: {flex: 1},
  // An icon or a switch still fits beside the text. A pill wraps below it.
  largeText: {flexGrow: 1, flexBasis: '70%'},
  trailing: {maxWidth: '56%', alignItems: 'flex-end', gap: 2},
  largeTrailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SIZES.smallGap,
  },
});
