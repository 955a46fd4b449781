import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SlideToConfirm} from '../../../components/SlideToConfirm';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useAsyncAction} from '../../../hooks/useAsyncAction';

export function EndShiftSlider(): ReactElement {
  const {t} = useTranslation();
  const {shiftService} = useServices();
  const showToast = useToast();
  const uploadBlocker = useAppSelector(state => state.sync.status.uploadBlocker);

  const [endShift] = useAsyncAction(async () => {
    await shiftService.endShift();
    showToast(
      uploadBlocker
        ? {tone: 'warning', text: `${t('shift.ended')} ${t(`sync.blockers.${uploadBlocker}`)}`}
        : {tone: 'success', text: t('shift.ended')},
    );
  });

  return (
    <SlideToConfirm
      label={t('shift.slideToEnd')}
      actionName={t('shift.endShift')}
      onConfirm={endShift}
    />
  );
}
