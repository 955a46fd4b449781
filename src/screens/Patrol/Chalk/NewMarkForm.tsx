import {chalkDraftSchema, getChalkDueTime, type ChalkDraft} from '@curbmark/domain/chalk';
import type {Vehicle} from '@curbmark/domain/plate';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {LocationField} from '../../../components/fields/LocationField';
import {Screen} from '../../../components/Screen';
import {DiscardChangesGuard} from '../../../components/sheets/DiscardChangesGuard';
import {AppText} from '../../../components/AppText';
import {useFormatter} from '../../../context/LocaleContext';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCoordinates} from '../../../hooks/useCoordinates';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useShift} from '../../../hooks/useShift';
import {ChalkHeader} from './ChalkHeader';
import {useRearDialScroll} from './useRearDialScroll';
import {WheelField} from './WheelField';

interface Props {
  vehicle: Vehicle;
  initialValues: Partial<ChalkDraft>;
  onSaved(): void;
}

export function NewMarkForm({vehicle, initialValues, onSaved}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatRecentTime} = useFormatter();
  const {chalkService} = useServices();
  const {currentZone} = useShift();
  const showToast = useToast();
  const gps = useCoordinates();
  const form = useSchemaForm(chalkDraftSchema, {...initialValues, ...vehicle});
  const {field: front} = useController({control: form.control, name: 'frontPos'});
  const {field: rear} = useController({control: form.control, name: 'rearPos'});
  const scrollRef = useRearDialScroll(front.value, rear.value);

  const [saveMark, isSaving] = useAsyncAction(
    form.handleSubmit(async draft => {
      const mark = await chalkService.saveMark({...draft, ...gps.coordinates});
      const dueAt = getChalkDueTime(mark, currentZone.timeLimitMin);
      const time = formatRecentTime(dueAt, new Date(mark.markedAt));
      showToast({tone: 'success', text: t('chalk.saved', {time})});
      onSaved();
    }),
  );

  return (
    <Screen
      header={<ChalkHeader vehicle={vehicle} />}
      scrollRef={scrollRef}
      actions={[
        {
          label: t('chalk.save'),
          icon: 'timer-outline',
          onPress: saveMark,
          isDisabled: !front.value || !rear.value,
          isLoading: isSaving,
        },
      ]}>
      <LocationField control={form.control} name="locationText" gpsStatus={gps.status} />
      <AppText variant="label">{t('chalk.markHint')}</AppText>
      <WheelField name="frontPos" value={front.value} onChange={front.onChange} />
      <WheelField name="rearPos" value={rear.value} onChange={rear.onChange} />
      <DiscardChangesGuard hasChanges={Object.keys(form.formState.dirtyFields).length > 0} />
    </Screen>
  );
}
