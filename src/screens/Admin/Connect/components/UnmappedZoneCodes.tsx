import type {ApiKey} from '@curbmark/domain/apiKey';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../../components/ListRow';
import {RowGroup} from '../../../../components/RowGroup';
import {joinParts} from '../../../../i18n/joinParts';
import {MapZoneCodeSheet} from './MapZoneCodeSheet';

export function UnmappedZoneCodes({apiKeys}: {apiKeys: ApiKey[]}): ReactElement {
  const {t} = useTranslation();
  const [selectedCode, setSelectedCode] = useState<string | null>(null);
  const rows = apiKeys.flatMap(({id, name, unmappedZoneCodes}) =>
    unmappedZoneCodes.map(({zoneCode, sessionCount}) => (
      <ListRow
        key={`${id} ${zoneCode}`}
        icon="map-marker-question"
        tone="warning"
        title={zoneCode}
        titleVariant="mono"
        subtitle={joinParts([name, t('connect.zoneCodes.sessionCount', {count: sessionCount})])}
        onPress={() => setSelectedCode(zoneCode)}
      />
    )),
  );
  return (
    <>
      {rows.length > 0 && <RowGroup title={t('connect.zoneCodes.title')}>{rows}</RowGroup>}
      {selectedCode !== null && (
        <MapZoneCodeSheet zoneCode={selectedCode} onClose={() => setSelectedCode(null)} />
      )}
    </>
  );
}
