import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {useColors} from '../../../context/ThemeContext';
import {getFailureMessage} from '../../../i18n/getFailureMessage';
import {useGetPhotoUriQuery} from '../../../redux/endpoints/photoEndpoints';
import {SIZES} from '../../../theme/sizes';
import {ZoomableImage} from './ZoomableImage';

interface Props {
  photoId: string;
  onSwipe(offset: 1 | -1): void;
}

export function FullScreenPhoto({photoId, onSwipe}: Props): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const {data: uri, error, isFetching, refetch} = useGetPhotoUriQuery(photoId);

  if (uri) {
    return <ZoomableImage uri={uri} label={t('evidence.photo')} onSwipe={onSwipe} />;
  }
  return (
    <View style={styles.message}>
      {error && !isFetching ? (
        <>
          <Icon name="image-off-outline" color="onFill" size={48} />
          <AppText color="onFill" isCentered>
            {getFailureMessage(t, error)}
          </AppText>
          <Button
            variant="tinted"
            label={t('common.tryAgain')}
            onPress={refetch}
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
