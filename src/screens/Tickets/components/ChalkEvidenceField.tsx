import {normalizePlate} from '@curbmark/domain/plate';
import type {TicketDraft} from '@curbmark/domain/ticket';
import {useEffect, type ReactElement} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {RowGroup} from '../../../components/RowGroup';
import {ChalkEvidenceRow} from '../../../components/tickets/ChalkEvidenceRow';

interface Props {
  form: Pick<UseFormReturn<TicketDraft>, 'setValue' | 'watch'>;
  initialValues: Partial<TicketDraft>;
}

/** Shows the attached evidence, and detaches it while the form names another vehicle. */
export function ChalkEvidenceField({
  form: {setValue, watch},
  initialValues,
}: Props): ReactElement | null {
  const {chalkEvidence, chalkMarkId, plate = '', state} = initialValues;
  const isSameVehicle =
    normalizePlate(watch('plate') ?? '') === normalizePlate(plate) && watch('state') === state;

  useEffect(() => {
    if (chalkEvidence) {
      setValue('chalkEvidence', isSameVehicle ? chalkEvidence : null);
      setValue('chalkMarkId', isSameVehicle ? chalkMarkId : null);
    }
  }, [chalkEvidence, chalkMarkId, isSameVehicle, setValue]);

  return chalkEvidence && isSameVehicle ? (
    <RowGroup>
      <ChalkEvidenceRow evidence={chalkEvidence} />
    </RowGroup>
  ) : null;
}
