import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../../components/ListRow';
import {RowGroup} from '../../../../components/RowGroup';
import {Sheet} from '../../../../components/sheets/Sheet';

interface Props {
  eventId: string;
  onClose(): void;
}

export function AddPassesSheet({eventId, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Sheet title={t('events.passes.add')} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="auto-fix"
          title={t('events.batch.title')}
          subtitle={t('events.batch.subtitle')}
          onPress={() => {
            onClose();
            navigation.navigate('PassBatch', {eventId});
          }}
        />
        <ListRow
          icon="file-upload-outline"
          title={t('admin.import')}
          subtitle={t('events.passes.importSubtitle')}
          onPress={() => {
            onClose();
            navigation.navigate('Import', {resource: 'passes', eventId});
          }}
        />
        <ListRow
          icon="keyboard-outline"
          title={t('entry.typeCode')}
          subtitle={t('events.passes.typeSubtitle')}
          onPress={() => {
            onClose();
            navigation.navigate('PassForm', {eventId});
          }}
        />
      </RowGroup>
    </Sheet>
  );
}
