import type {Vehicle} from '@curbmark/domain/plate';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PlateBadge} from '../../../components/PlateBadge';
import {ScreenHeader} from '../../../components/ScreenHeader';

export function ChalkHeader({vehicle}: {vehicle: Vehicle}): ReactElement {
  const {t} = useTranslation();
  return <ScreenHeader title={t('chalk.title')} trailing={<PlateBadge {...vehicle} />} />;
}
