import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {useGetPhotoUriQuery} from '../../redux/endpoints/photoEndpoints';
import {SIZES} from '../../theme/sizes';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

interface Props {
  photoId: string;
  /** Every photo of the record, for the viewer. */
  photoIds: string[];
  /** Drawn over the photo. */
  children?: ReactNode;
}

export function PhotoThumbnail({photoId, photoIds, children}: Props): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const {data: uri, isFetching} = useGetPhotoUriQuery(photoId);
  const index = photoIds.indexOf(photoId);

  return (
    <View style={thumbnailStyles.cell}>
      <Touchable
        aria-label={t('evidence.photoPosition', {number: index + 1, total: photoIds.length})}
        onPress={() => navigation.navigate('PhotoViewer', {photoIds, initialIndex: index})}
        style={[thumbnailStyles.tile, {backgroundColor: colors.neutralTint}]}>
        {uri && <Image source={{uri}} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
        {!uri && isFetching && <ActivityIndicator color={colors.textMuted} />}
        {!uri && !isFetching && <Icon name="image-off-outline" color="textMuted" />}
      </Touchable>
      {children}
    </View>
  );
}

export const thumbnailStyles = StyleSheet.create({
  // Four cells and their gaps fit a card on a screen that is 320 dp wide.
  cell: {width: '22.5%', maxWidth: 120, aspectRatio: 1},
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.controlRadius,
    overflow: 'hidden',
  },
});
