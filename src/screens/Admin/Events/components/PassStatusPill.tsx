import type {Pass} from '@curbmark/domain/event';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusPill} from '../../../../components/StatusPill';

const PILL_STYLES = {
  unused: {tone: 'accent', icon: 'ticket-confirmation'},
  used: {tone: 'success', icon: 'check-circle'},
  revoked: {tone: 'danger', icon: 'cancel'},
} as const;

export function PassStatusPill({pass}: {pass: Pass}): ReactElement {
  const {t} = useTranslation();
  const status = pass.revokedAt ? 'revoked' : pass.status;
  return <StatusPill {...PILL_STYLES[status]} label={t(`events.passes.statuses.${status}`)} />;
}
