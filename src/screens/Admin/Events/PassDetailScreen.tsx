import type {Pass} from '@curbmark/domain/event';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button, type ButtonProps} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {QueryView} from '../../../components/QueryView';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useFormatter} from '../../../context/LocaleContext';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import type {ScreenProps} from '../../../navigation/routes';
import {
  useDeleteRecordMutation,
  useSaveRecordMutation,
} from '../../../redux/endpoints/adminEndpoints';
import {useGetPassQuery} from '../../../redux/endpoints/eventEndpoints';
import {selectIsOnline} from '../../../redux/slices/syncSlice';
import {ConnectionGate} from '../components/ConnectionGate';
import {DeleteButton} from '../components/DeleteButton';
import {useRefetchOnDownload} from '../useRefetchOnDownload';
import {AdmissionBanner} from './components/AdmissionBanner';
import {PassCard} from './components/PassCard';
import {PassStatusPill} from './components/PassStatusPill';

export function PassDetailScreen({navigation, route}: ScreenProps<'PassDetail'>): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const showToast = useToast();
  const {clock, printService} = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const {event, passId} = route.params;
  const eventTexts = {eventName: event.name, timeText: formatDateTime(event.startsAt)};
  const query = useGetPassQuery(passId);
  useRefetchOnDownload('passes', query);
  const [saveRecord] = useSaveRecordMutation();
  const [deleteRecord] = useDeleteRecordMutation();
  const [printFailure, setPrintFailure] = useState<string | null>(null);

  const [printPass, isPrinting] = useAsyncAction(async (code: string) => {
    setPrintFailure(null);
    await printService.printPass({...eventTexts, code});
    showToast({tone: 'success', text: t('events.passes.printed')});
  }, setPrintFailure);

  const [saveRevocation, isSaving] = useAsyncAction(
    async (pass: Pass, revokedAt: string | null) => {
      setPrintFailure(null);
      await saveRecord({resource: 'passes', record: {...pass, revokedAt}}).unwrap();
    },
  );

  async function deletePass(): Promise<void> {
    await deleteRecord({resource: 'passes', id: passId}).unwrap();
    showToast({tone: 'success', text: t('admin.deleted')});
    navigation.popTo('Passes', {event});
  }

  function openPrinterSetup(): void {
    setPrintFailure(null);
    navigation.navigate('PrinterSetup');
  }

  function listActions(pass: Pass): ButtonProps[] {
    return [
      {
        label: t('events.passes.revoke'),
        variant: 'dangerSecondary',
        isLoading: isSaving,
        onPress: () => saveRevocation(pass, clock.getCurrentTime().toISOString()),
      },
      {
        label: t('events.passes.print'),
        icon: 'printer',
        isLoading: isPrinting,
        onPress: () => printPass(pass.code),
      },
    ];
  }

  return (
    // The key returns to the top of the page, where a banner appears.
    <Screen
      key={`${printFailure} ${Boolean(query.data?.revokedAt)}`}
      header={
        <ScreenHeader
          title={t('events.passes.detailTitle')}
          trailing={query.data && <PassStatusPill pass={query.data} />}
        />
      }
      actions={isOnline && query.data?.revokedAt === null ? listActions(query.data) : []}>
      <ConnectionGate>
        {printFailure !== null && (
          <Banner
            tone="danger"
            icon="printer-alert"
            title={t('events.passes.printFailed')}
            message={printFailure}>
            <Button variant="secondary" label={t('printing.title')} onPress={openPrinterSetup} />
          </Banner>
        )}
        <QueryView query={query}>
          {pass => (
            <>
              {pass.revokedAt && (
                <Banner
                  tone="danger"
                  icon="cancel"
                  title={t('events.passes.revokedTitle')}
                  message={t('events.passes.revokedAt', {time: formatDateTime(pass.revokedAt)})}>
                  <Button
                    variant="secondary"
                    icon="undo"
                    label={t('events.passes.restore')}
                    isLoading={isSaving}
                    onPress={() => saveRevocation(pass, null)}
                  />
                </Banner>
              )}
              {pass.usedAt && (
                <AdmissionBanner
                  passId={passId}
                  usedAt={pass.usedAt}
                  deviceId={pass.usedByDeviceId}
                />
              )}
              <PassCard {...eventTexts} code={pass.code} />
              <RowGroup>
                <ListRow
                  icon="pencil"
                  title={t('events.passes.editTitle')}
                  onPress={() => navigation.navigate('PassForm', {eventId: event.id, pass})}
                />
              </RowGroup>
              <DeleteButton
                title={t('events.passes.deleteTitle')}
                message={t('events.passes.deleteMessage')}
                onDelete={deletePass}
              />
            </>
          )}
        </QueryView>
      </ConnectionGate>
    </Screen>
  );
}
