import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {usePrinterSummary} from '../../../hooks/usePrinterSummary';
import {useSession} from '../../../hooks/useSession';
import {joinParts} from '../../../i18n/joinParts';

export function PrinterSetupRow(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useSession().officer;
  const {name, pill} = usePrinterSummary();
  if (role === 'attendant') {
    return null;
  }
  return (
    <ListRow
      icon="printer"
      title={t('printing.title')}
      subtitle={joinParts([name, pill.label])}
      onPress={() => navigation.navigate('PrinterSetup')}
    />
  );
}
