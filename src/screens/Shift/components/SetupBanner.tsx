import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';

export function SetupBanner(): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="cog"
      title={t('shift.notSetUpTitle')}
      message={t('shift.notSetUpMessage')}
    />
  );
}
