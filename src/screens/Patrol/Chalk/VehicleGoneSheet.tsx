import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useServices} from '../../../context/ServicesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import type {ChalkTimer} from '../../../services/chalk/chalkTimers';

interface Props {
  timer: ChalkTimer;
  onCleared(): void;
  onClose(): void;
}

export function VehicleGoneSheet({timer, onCleared, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {chalkService} = useServices();
  const [clearTimer, isClearing] = useAsyncAction(async () => {
    await chalkService.clearTimer(timer);
    onClose();
    onCleared();
  });
  return (
    <ConfirmSheet
      title={t('chalk.gone.title')}
      message={t('chalk.gone.message', {plate: timer.vehicle.plate})}
      confirmAction={{label: t('chalk.gone.confirm'), onPress: clearTimer, isLoading: isClearing}}
      onClose={onClose}
    />
  );
}
