import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {useColors} from '../../../context/ThemeContext';
import {getFailureMessage} from '../../../i18n/getFailureMessage';
import type {Failure} from '../../../services/errors';
import {SIZES} from '../../../theme/sizes';

interface Props {
  /** Undefined while the photo is loading. */
  error: Partial<Failure> | undefined;
  onRetry(): void;
}

export function PhotoPlaceholder({error, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.message}>
      {error ? (
        <>
          <Icon name="image-off-outline" color="onFill" size={48} />
          <AppText color="onFill" isCentered>
            {getFailureMessage(t, error)}
          </AppText>
          <Button
            variant="tinted"
            label={t('common.tryAgain')}
            onPress={onRetry}
            style={styles.button}
          />
        </>
      ) : (
        <ActivityIndicator size="large" color={colors.onFill} aria-label={t('common.loading')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: SIZES.gap, padding: 24},
  button: {paddingHorizontal: 24},
});
