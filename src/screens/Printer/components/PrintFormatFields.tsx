import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedField} from '../../../components/fields/SegmentedField';
import {SwitchRow} from '../../../components/fields/SwitchRow';
import {RowGroup} from '../../../components/RowGroup';
import type {Language} from '../../../i18n/createI18n';
import {PAPER_WIDTHS} from '../../../services/printing/paper/paperLayout';
import {
  PAPER_TYPES,
  PRINTER_LANGUAGES,
  type PrinterConfig,
  type PrintFormat,
} from '../../../services/printing/printerConfig';

const TEXT_LANGUAGES: Language[] = ['en', 'es'];

interface Props {
  config: PrinterConfig;
  onChange(changes: Partial<PrintFormat>): void;
}

export function PrintFormatFields({config, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SegmentedField
        label={t('printing.setup.paperWidth')}
        options={PAPER_WIDTHS.map(value => ({value, label: t(`printing.setup.widths.${value}`)}))}
        value={config.widthDots}
        onChange={widthDots => onChange({widthDots})}
      />
      {!config.isBuiltIn && (
        <SegmentedField
          label={t('printing.setup.language')}
          hint={t('printing.setup.languageHint')}
          options={PRINTER_LANGUAGES.map(value => ({
            value,
            label: t(`printing.setup.languages.${value}`),
          }))}
          value={config.language}
          onChange={language => onChange({language})}
        />
      )}
      <SegmentedField
        label={t('printing.setup.paperType')}
        options={PAPER_TYPES.map(value => ({
          value,
          label: t(`printing.setup.paperTypes.${value}`),
        }))}
        value={config.paperType}
        onChange={paperType => onChange({paperType})}
      />
      <SegmentedField
        label={t('printing.setup.textLanguage')}
        options={TEXT_LANGUAGES.map(value => ({
          value,
          label: t(`printing.setup.textLanguages.${value}`),
        }))}
        value={config.textLanguage}
        onChange={textLanguage => onChange({textLanguage})}
      />
      {config.language === 'escpos' && (
        <RowGroup>
          <SwitchRow
            icon="qrcode"
            title={t('printing.setup.rasterQr')}
            subtitle={t('printing.setup.rasterQrHint')}
            isOn={config.isRasterQr}
            onChange={isRasterQr => onChange({isRasterQr})}
          />
        </RowGroup>
      )}
    </>
  );
}
