import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useColors} from '../../context/ThemeContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {PhotoInput} from '../../hooks/usePhotoInput';
import {SIZES} from '../../theme/sizes';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {ConfirmSheet} from '../sheets/ConfirmSheet';
import {TextButton} from '../TextButton';
import {Touchable} from '../Touchable';
import {PhotoThumbnail, thumbnailStyles} from './PhotoThumbnail';

/** Extends the badge to a full touch target that leaves the middle of its thumbnail free. */
const REMOVE_HIT_SLOP = {top: 16, right: 16, bottom: 8, left: 8};

interface Props {
  input: PhotoInput;
  /** Set while the form is being saved, when a change would no longer reach the record. */
  isDisabled: boolean;
}

export function PhotoField({input, isDisabled}: Props): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const [openSettings] = useAsyncAction(useServices().capabilities.permissions.openAppSettings);
  const [photoIdToRemove, setPhotoIdToRemove] = useState<string | null>(null);
  const {photoIds, maxCount, isBusy, deniedPermission} = input;
  const canAddPhoto = photoIds.length < maxCount;

  function removePhoto(photoId: string): void {
    input.removePhoto(photoId);
    setPhotoIdToRemove(null);
  }

  return (
    <>
      {deniedPermission && (
        <Banner
          tone="warning"
          icon="camera-off"
          title={t(`evidence.denied.${deniedPermission}.title`)}
          message={t(`evidence.denied.${deniedPermission}.message`)}>
          <Button variant="secondary" label={t('common.openSettings')} onPress={openSettings} />
        </Banner>
      )}
      <View style={isDisabled && styles.disabled}>
        <Row isSpread style={styles.header}>
          <AppText variant="label">
            {t('evidence.photos', {count: maxCount})}{' '}
            <AppText variant="label" color="textMuted">
              {t('evidence.usedCount', {usedCount: photoIds.length, maxCount})}
            </AppText>
          </AppText>
          {canAddPhoto && (
            <TextButton label={t('evidence.pickPhotos')} onPress={input.pickPhotos} />
          )}
        </Row>
        <Row>
          {photoIds.map((photoId, index) => (
            <PhotoThumbnail key={photoId} photoId={photoId} photoIds={photoIds}>
              <Touchable
                aria-label={t('evidence.remove.action', {number: index + 1})}
                disabled={isBusy}
                hitSlop={REMOVE_HIT_SLOP}
                onPress={() => setPhotoIdToRemove(photoId)}
                style={[
                  styles.removeBadge,
                  {backgroundColor: colors.ink, borderColor: colors.onFill},
                ]}>
                <Icon name="close" color="onFill" size={16} />
              </Touchable>
            </PhotoThumbnail>
          ))}
          {canAddPhoto && (
            <View style={thumbnailStyles.cell}>
              <Touchable
                aria-label={t('evidence.takePhoto')}
                aria-busy={isBusy}
                onPress={input.takePhoto}
                style={[
                  thumbnailStyles.tile,
                  styles.addTile,
                  {backgroundColor: colors.accentTint, borderColor: colors.accent},
                ]}>
                {isBusy ? (
                  <ActivityIndicator color={colors.accent} />
                ) : (
                  <Icon name="camera-plus" color="accent" />
                )}
              </Touchable>
            </View>
          )}
        </Row>
      </View>
      {photoIdToRemove && (
        <ConfirmSheet
          title={t('evidence.remove.title', {number: photoIds.indexOf(photoIdToRemove) + 1})}
          message={t('evidence.remove.message')}
          confirmAction={{
            label: t('evidence.remove.confirm'),
            variant: 'danger',
            onPress: () => removePhoto(photoIdToRemove),
          }}
          onClose={() => setPhotoIdToRemove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The gallery button's touch target is taller than a field's label, and overlaps the gaps around it.
  header: {minHeight: SIZES.touchTarget, marginTop: -SIZES.gap, marginBottom: -SIZES.smallGap},
  disabled: {pointerEvents: 'none'},
  addTile: {borderWidth: 1, borderStyle: 'dashed'},
  removeBadge: {
    position: 'absolute',
    top: -4,
    right: -4,
    padding: 3,
    borderWidth: 1,
    borderRadius: SIZES.pillRadius,
  },
});
