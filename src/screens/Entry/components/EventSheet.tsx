import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../../components/sheets/Sheet';
import type {EventSelection} from '../../../services/entry/eventSelection';
import {EventOptions} from './EventOptions';
import {PassListBanner} from './PassListBanner';

interface Props {
  selection: EventSelection;
  onClose(): void;
}

export function EventSheet({selection, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet title={t('entry.chooseEvent')} onClose={onClose}>
      <PassListBanner />
      <EventOptions selection={selection} onSelected={onClose} />
    </Sheet>
  );
}
