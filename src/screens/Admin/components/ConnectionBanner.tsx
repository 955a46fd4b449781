import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';

export function ConnectionBanner(): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner
      icon="cloud-off-outline"
      tone="warning"
      title={t('admin.offline.title')}
      message={t('admin.offline.formMessage')}
    />
  );
}
