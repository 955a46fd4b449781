import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Row} from '../Row';
import {PhotoThumbnail} from './PhotoThumbnail';

/** A card of thumbnails that open full screen. It renders nothing for a record without photos. */
export function PhotoStrip({photoIds}: {photoIds: string[]}): ReactElement | null {
  const {t} = useTranslation();
  if (photoIds.length === 0) {
    return null;
  }
  return (
    <Card>
      <AppText variant="bodyStrong" role="heading">
        {t('evidence.photoCount', {count: photoIds.length})}
      </AppText>
      <Row>
        {photoIds.map(photoId => (
          <PhotoThumbnail key={photoId} photoId={photoId} photoIds={photoIds} />
        ))}
      </Row>
    </Card>
  );
}
