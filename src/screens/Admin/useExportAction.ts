import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../components/Button';
import {useServices} from '../../context/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useTimeZone} from '../../hooks/useTimeZone';
import {shareExport, type ExportRequest} from '../../services/review/shareExport';

/** The footer button with which a list is shared as CSV. */
export function useExportAction(request: ExportRequest): ButtonProps {
  const {t} = useTranslation();
  const services = useServices();
  const timeZone = useTimeZone();
  const [exportRecords, isExporting] = useAsyncAction(() =>
    shareExport(services, request, timeZone),
  );
  return {
    label: t('admin.export'),
    icon: 'share-variant',
    variant: 'secondary',
    isLoading: isExporting,
    onPress: exportRecords,
  };
}
