import type {Pass} from '@curbmark/domain/event';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {ButtonProps} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {QrCode} from '../../../components/QrCode';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatter} from '../../../context/LocaleContext';
import type {ScreenProps} from '../../../navigation/routes';
import {useDeleteRecordMutation} from '../../../redux/endpoints/adminEndpoints';
import {useGetPassQuery} from '../../../redux/endpoints/eventEndpoints';
import {ConnectionGate} from '../components/ConnectionGate';
import {DeleteButton} from '../components/DeleteButton';
import {AdmissionBanner} from './components/AdmissionBanner';
import {PassStatusPill} from './components/PassStatusPill';

const QR_CODE_SIZE = 240;

export function PassDetailScreen({navigation, route}: ScreenProps<'PassDetail'>): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const {printService} = useServices();
  const {event, passId} = route.params;
  const timeText = useFormatter().formatDateTime(event.startsAt);
  const query = useGetPassQuery(passId);
  const [deleteRecord] = useDeleteRecordMutation();
  const [printPass, isPrinting] = useAsyncAction(async (code: string) => {
    await printService.printPass({eventName: event.name, timeText, code});
    showToast({tone: 'success', text: t('events.passes.printed')});
  });

  async function deletePass(): Promise<void> {
    await deleteRecord({resource: 'passes', id: passId}).unwrap();
    showToast({tone: 'success', text: t('admin.deleted')});
    navigation.popTo('Passes', {event});
  }

  function listActions(pass: Pass): ButtonProps[] {
    return [
      {
        label: t('common.edit'),
        icon: 'pencil',
        variant: 'secondary',
        onPress: () => navigation.navigate('PassForm', {eventId: event.id, pass}),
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
    <Screen
      header={
        <ScreenHeader
          title={t('events.passes.detailTitle')}
          trailing={query.data && <PassStatusPill pass={query.data} />}
        />
      }
      actions={query.data && listActions(query.data)}>
      <ConnectionGate>
        <QueryView query={query}>
          {({code, usedAt, usedByDeviceId}) => (
            <>
              {usedAt && (
                <AdmissionBanner passId={passId} usedAt={usedAt} deviceId={usedByDeviceId} />
              )}
              <Card style={styles.pass}>
                <AppText variant="title" isCentered>
                  {event.name}
                </AppText>
                <AppText color="textMuted" isCentered>
                  {timeText}
                </AppText>
                <QrCode value={code} size={QR_CODE_SIZE} />
                <AppText variant="mono" isCentered selectable style={styles.code}>
                  {code}
                </AppText>
              </Card>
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

const styles = StyleSheet.create({
  pass: {alignItems: 'center', gap: 6},
  code: {maxWidth: '100%'},
});
