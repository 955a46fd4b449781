import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {AppText} from '../AppText';

export interface FieldProps {
  label: string;
  /** The label then serves only as the control's accessible name. */
  isLabelHidden?: boolean;
  hint?: string;
  /** A message, or a validation code from the domain. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and the hint or error below it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <AppText variant="caption" color="danger" role="alert" aria-live="polite">
          {t(`validation.${error}`, {defaultValue: '{{error}}', error})}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 4},
});
