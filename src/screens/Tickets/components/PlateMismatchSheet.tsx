import type {Vehicle} from '@curbmark/domain/plate';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {PlateBadge} from '../../../components/PlateBadge';
import {Row} from '../../../components/Row';
import {Sheet} from '../../../components/sheets/Sheet';

interface Props {
  typedVehicle: Vehicle;
  scannedVehicle: Vehicle;
  onUseScanned(): void;
  onKeepTyped(): void;
  onClose(): void;
}

export function PlateMismatchSheet({
  typedVehicle,
  scannedVehicle,
  onUseScanned,
  onKeepTyped,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet title={t('registration.mismatch.title')} onClose={onClose}>
      <AppText color="textMuted">{t('registration.mismatch.message')}</AppText>
      <Card>
        <Row isSpread>
          <AppText variant="bodyStrong">{t('registration.mismatch.scanned')}</AppText>
          <PlateBadge {...scannedVehicle} />
        </Row>
        <Row isSpread>
          <AppText variant="bodyStrong">{t('registration.mismatch.typed')}</AppText>
          <PlateBadge {...typedVehicle} />
        </Row>
      </Card>
      <Button
        label={t('registration.mismatch.useScanned', scannedVehicle)}
        onPress={onUseScanned}
      />
      <Button
        variant="secondary"
        label={t('registration.mismatch.keepTyped', typedVehicle)}
        onPress={onKeepTyped}
      />
    </Sheet>
  );
}
