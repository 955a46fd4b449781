import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SyncState} from '../database/outbox';
import {StatusPill} from './StatusPill';

const APPEARANCES = {
  pending: {tone: 'warning', icon: 'cloud-upload'},
  synced: {tone: 'success', icon: 'cloud-check'},
  error: {tone: 'danger', icon: 'cloud-alert'},
} as const;

export function SyncStatePill({syncState}: {syncState: SyncState}): ReactElement {
  const {t} = useTranslation();
  return <StatusPill label={t(`sync.states.${syncState}`)} {...APPEARANCES[syncState]} />;
}
