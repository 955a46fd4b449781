import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedField} from '../../../components/fields/SegmentedField';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useAppSelector} from '../../../hooks/useAppSelector';
import type {ScreenProps} from '../../../navigation/routes';
import {selectIsOnline} from '../../../redux/slices/syncSlice';
import {ConnectionGate} from '../components/ConnectionGate';
import {DeviceList} from './components/DeviceList';
import {OfficerList} from './components/OfficerList';

const SECTIONS = ['people', 'devices'] as const;

export function StaffScreen({navigation}: ScreenProps<'Staff'>): ReactElement {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('people');
  return (
    <Screen
      header={<ScreenHeader title={t('staff.title')} />}
      actions={[
        isOnline &&
          section === 'people' && {
            label: t('staff.add'),
            icon: 'plus',
            onPress: () => navigation.navigate('StaffForm', {}),
          },
      ]}
      isScrollable={false}>
      <ConnectionGate>
        <SegmentedField
          label={t('staff.section')}
          isLabelHidden
          options={SECTIONS.map(value => ({value, label: t(`staff.sections.${value}`)}))}
          value={section}
          onChange={value => setSection(value)}
        />
        {section === 'people' ? <OfficerList /> : <DeviceList />}
      </ConnectionGate>
    </Screen>
  );
}
