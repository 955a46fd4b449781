import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/fields/Field';
import {SegmentedField} from '../../components/fields/SegmentedField';
import {SwitchRow} from '../../components/fields/SwitchRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useServices} from '../../context/ServicesContext';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useAsyncAction} from '../../hooks/useAsyncAction';

const THEMES = ['system', 'light', 'dark'] as const;
const LANGUAGES = ['system', 'en', 'es'] as const;

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const preferences = useAppSelector(state => state.preferences);
  const [updatePreferences] = useAsyncAction(useServices().preferenceService.updatePreferences);

  return (
    <Screen header={<ScreenHeader title={t('more.settings.title')} />}>
      <SegmentedField
        label={t('more.settings.theme')}
        options={THEMES.map(value => ({value, label: t(`more.settings.themes.${value}`)}))}
        value={preferences.theme}
        onChange={theme => updatePreferences({theme})}
      />
      <SegmentedField
        label={t('more.settings.language')}
        options={LANGUAGES.map(value => ({value, label: t(`more.settings.languages.${value}`)}))}
        value={preferences.language}
        onChange={language => updatePreferences({language})}
      />
      <Field label={t('more.settings.sound')}>
        <RowGroup>
          <SwitchRow
            icon="volume-high"
            title={t('more.settings.scanSounds')}
            subtitle={t('more.settings.scanSoundsHint')}
            isOn={preferences.isSoundEnabled}
            onChange={isSoundEnabled => updatePreferences({isSoundEnabled})}
          />
        </RowGroup>
      </Field>
    </Screen>
  );
}
