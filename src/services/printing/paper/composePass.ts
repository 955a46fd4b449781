import {createI18n, type Language} from '../../../i18n/createI18n';
import {createHeading, RULE, type PaperBlock} from './paperLayout';

export interface PrintablePass {
  eventName: string;
  timeText: string;
  code: string;
}

export function composePass(pass: PrintablePass, language: Language): PaperBlock[] {
  const {t} = createI18n(language);
  return [
    createHeading(t('paper.passTitle'), 'banner'),
    createHeading(pass.eventName, 'large'),
    createHeading(pass.timeText, 'normal'),
    {kind: 'qrCode', value: pass.code},
    createHeading(pass.code, 'bold'),
    RULE,
    createHeading(t('paper.passNotice'), 'normal'),
  ];
}
