import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {ListRow} from '../../../components/ListRow';
import {PlateText} from '../../../components/PlateText';
import {StatusPill} from '../../../components/StatusPill';
import {useFormatter} from '../../../context/LocaleContext';
import type {Alert} from '../../../database/alerts';
import {describeAlert} from '../../../i18n/describeAlert';

const APPEARANCES = {
  scofflaw: {icon: 'alert-octagon', tone: 'danger'},
  permitExpired: {icon: 'card-account-details', tone: 'warning'},
  sessionExpired: {icon: 'clock-alert', tone: 'warning'},
} as const;

export function AlertRow({alert, onPress}: {alert: Alert; onPress(): void}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {title, detail} = describeAlert(t, formatter, alert);
  const {icon, tone} = APPEARANCES[alert.cause.kind];
  return (
    <ListRow
      icon={icon}
      tone={alert.read ? 'neutral' : tone}
      title={<PlateText plate={alert.plate} state={alert.state} />}
      subtitle={
        <>
          <AppText variant="label" color={alert.read ? 'text' : tone}>
            {title}
          </AppText>
          {`\n${detail}`}
        </>
      }
      trailing={
        <>
          <AppText variant="small" color="textMuted">
            {formatter.formatTime(alert.createdAt)}
          </AppText>
          {!alert.read && <StatusPill label={t('alerts.new')} tone="accent" />}
        </>
      }
      onPress={onPress}
    />
  );
}
