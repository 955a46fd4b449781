import type {ImportResource, ImportRow} from '@curbmark/domain/imports';
import {
  permitInputSchema,
  scofflawEntryInputSchema,
  violationCodeInputSchema,
} from '@curbmark/domain/reference';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../../components/ListRow';
import {StatusPill} from '../../../../components/StatusPill';
import {PermitRow} from '../../Permits/PermitRow';
import {ScofflawRow} from '../../Scofflaws/ScofflawRow';
import {ViolationCodeRow} from '../../ViolationCodes/ViolationCodeRow';

interface Props {
  resource: ImportResource;
  row: ImportRow;
}

/** Shows a row of the file as its list will show it. */
export function PreviewRow({resource, row}: Props): ReactElement {
  const {t} = useTranslation();
  switch (resource) {
    case 'violation-codes':
      return <ViolationCodeRow violationCode={violationCodeInputSchema.parse(row)} />;
    case 'permits':
      return <PermitRow permit={permitInputSchema.parse(row)} />;
    case 'scofflaw-entries':
      return <ScofflawRow entry={scofflawEntryInputSchema.parse(row)} />;
    case 'passes':
      return (
        <ListRow
          title={row.code}
          titleVariant="mono"
          trailing={
            row.revokedAt && <StatusPill tone="danger" icon="cancel" label={t('imports.revoked')} />
          }
        />
      );
  }
}
