import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../../components/Button';
import type {RootStackParams} from '../../../navigation/routes';

/** The footer button with which a list opens the Import screen. */
export function useImportAction(target: RootStackParams['Import']): ButtonProps {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('admin.import'),
    icon: 'file-upload-outline',
    variant: 'secondary',
    onPress: () => navigation.navigate('Import', target),
  };
}
