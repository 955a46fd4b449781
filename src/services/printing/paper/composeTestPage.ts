import {createI18n, type Language} from '../../../i18n/createI18n';
import {createHeading, createParagraph, RULE, type PaperBlock} from './paperLayout';

export function composeTestPage(language: Language): PaperBlock[] {
  const {t} = createI18n(language);
  return [
    createHeading(t('common.appName'), 'bold'),
    createHeading(t('paper.test.title'), 'banner'),
    createParagraph(t('paper.test.width')),
    RULE,
    createParagraph(t('paper.test.accents')),
    createHeading('é ñ ü § $', 'large'),
    RULE,
    createParagraph(t('paper.test.qrCode')),
    {kind: 'qrCode', value: t('common.appName')},
    createHeading(t('paper.test.end'), 'bold'),
  ];
}
