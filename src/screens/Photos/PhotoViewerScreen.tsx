import {skipToken} from '@reduxjs/toolkit/query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Row';
import {useColors} from '../../context/ThemeContext';
import type {ScreenProps} from '../../navigation/routes';
import {useGetPhotoUriQuery} from '../../redux/endpoints/photoEndpoints';
import {PhotoPlaceholder} from './components/PhotoPlaceholder';
import {ZoomableImage} from './components/ZoomableImage';

export function PhotoViewerScreen({navigation, route}: ScreenProps<'PhotoViewer'>): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const {photoIds, initialIndex} = route.params;
  const [index, setIndex] = useState(initialIndex);
  const query = useGetPhotoUriQuery(photoIds[index] ?? skipToken);
  const hasSeveralPhotos = photoIds.length > 1;

  function moveIndex(offset: number): void {
    setIndex((index + offset + photoIds.length) % photoIds.length);
  }

  return (
    <SafeAreaView style={[styles.fill, {backgroundColor: colors.cameraBackground}]}>
      <StatusBar barStyle="light-content" />
      <Row gap={2} style={styles.bar}>
        <IconButton
          icon="close"
          color="onFill"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <AppText variant="title" color="onFill" role="heading" aria-live="polite">
          {t('evidence.photoPosition', {number: index + 1, total: photoIds.length})}
        </AppText>
      </Row>
      {query.currentData ? (
        <ZoomableImage
          key={index}
          uri={query.currentData}
          label={t('evidence.photo')}
          onSwipe={moveIndex}
        />
      ) : (
        <PhotoPlaceholder
          error={query.isFetching ? undefined : query.error}
          onRetry={query.refetch}
        />
      )}
      <Row style={styles.bar}>
        {hasSeveralPhotos && (
          <IconButton
            icon="chevron-left"
            color="onFill"
            label={t('evidence.previousPhoto')}
            onPress={() => moveIndex(-1)}
          />
        )}
        <AppText variant="caption" color="onFill" isCentered style={styles.fill}>
          {query.currentData !== undefined && t('evidence.zoomHint')}
        </AppText>
        {hasSeveralPhotos && (
          <IconButton
            icon="chevron-right"
            color="onFill"
            label={t('evidence.nextPhoto')}
            onPress={() => moveIndex(1)}
          />
        )}
      </Row>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  bar: {minHeight: 60, paddingHorizontal: 4},
});
