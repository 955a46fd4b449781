import {vehicleSchema, type Vehicle} from '@curbmark/domain/plate';
import {isConfidentRead, type PlateCandidate} from '@curbmark/domain/plateRead';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {FieldRow} from '../../../components/fields/FieldRow';
import {FormTextField} from '../../../components/fields/FormTextField';
import {StateField} from '../../../components/fields/StateField';
import {CODE_INPUT_PROPS} from '../../../components/fields/TextField';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/sheets/Sheet';
import {useServices} from '../../../context/ServicesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useListPlateOptionsQuery} from '../../../redux/endpoints/plateReadEndpoints';
import {listPlateOptions, type PlateOption} from '../../../services/plateReading/plateOptions';
import {PlateOptionRow} from './PlateOptionRow';

interface Props {
  /** Empty when the officer types the plate without a read. */
  candidates: PlateCandidate[];
  initialState: string;
  onConfirm(vehicle: Vehicle): void;
  onClose(): void;
}

export function ConfirmPlateSheet({
  candidates,
  initialState,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {plateReadService} = useServices();
  const [editedCandidate, setEditedCandidate] = useState(candidates[0]);
  const isUncertain = editedCandidate !== undefined && !isConfidentRead(editedCandidate);
  const [isEditRequested, setIsEditRequested] = useState(candidates.length === 0);
  const isEditing = isEditRequested || isUncertain;
  const form = useSchemaForm(vehicleSchema, {
    plate: candidates[0]?.rawText ?? '',
    state: initialState,
  });
  const state = form.watch('state');
  // The reads themselves are offered at once, and also when the look-alike query fails.
  const {currentData: options = listPlateOptions(candidates, state, [])} = useListPlateOptionsQuery(
    {candidates, state},
  );

  const [confirmVehicle, isConfirming] = useAsyncAction(
    async (vehicle: Vehicle, candidate: PlateCandidate | undefined) => {
      if (candidate) {
        await plateReadService.confirmRead(candidate, vehicle);
      }
      onConfirm(vehicle);
    },
  );
  const submitForm = form.handleSubmit(vehicle => confirmVehicle(vehicle, editedCandidate));

  function selectOption(option: PlateOption): void {
    if (isConfidentRead(option)) {
      confirmVehicle({plate: option.plate, state: option.state}, option);
    } else {
      form.setValue('plate', option.plate, {shouldValidate: true});
      form.setValue('state', option.state);
      setEditedCandidate(option);
    }
  }

  return (
    <Sheet
      title={t(editedCandidate ? 'plateCamera.confirmTitle' : 'plateCamera.typePlate')}
      onClose={onClose}>
      {!isEditing && (
        <Row isSpread>
          <AppText color="textMuted">{t('plateCamera.confirmHint')}</AppText>
          <StateField control={form.control} name="state" isLabelHidden />
        </Row>
      )}
      {options.length > 0 && (
        <RowGroup>
          {options.map(option => (
            <PlateOptionRow
              key={`${option.plate} ${option.state}`}
              option={option}
              onPress={() => selectOption(option)}
            />
          ))}
        </RowGroup>
      )}
      {isUncertain && (
        <Banner
          tone="warning"
          icon="alert-circle"
          title={t('plateCamera.uncertain.title')}
          message={t('plateCamera.uncertain.message')}
        />
      )}
      {isEditing ? (
        <>
          <FieldRow weights={[2, 1]}>
            <FormTextField
              {...CODE_INPUT_PROPS}
              control={form.control}
              name="plate"
              label={t('plateCamera.plateNumber')}
              autoFocus={isEditRequested}
              returnKeyType="search"
              onSubmitEditing={() => submitForm()}
            />
            <StateField control={form.control} name="state" />
          </FieldRow>
          <Button label={t('patrol.checkPlate')} isLoading={isConfirming} onPress={submitForm} />
        </>
      ) : (
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('plateCamera.editPlate')}
          onPress={() => setIsEditRequested(true)}
        />
      )}
    </Sheet>
  );
}
