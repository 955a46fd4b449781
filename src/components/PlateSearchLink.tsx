import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';

export function PlateSearchLink({initialText = ''}: {initialText?: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="tinted"
      icon="magnify"
      label={t('alerts.search.link')}
      onPress={() => navigation.navigate('PlateSearch', {initialText})}
    />
  );
}
