import type {Settings} from '@curbmark/domain/settings';
import {createContext, useContext, useMemo, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {createI18n, type Language} from '../i18n/createI18n';
import {createFormatter, type Formatter} from '../i18n/formatter';

const FormatterContext = createContext<Formatter | null>(null);

interface Props {
  language: Language;
  settings: Settings | null;
  children: ReactNode;
}

export function LocaleProvider({language, settings, children}: Props): ReactElement {
  const timeZone = settings?.timeZone ?? 'UTC';
  const currency = settings?.currency ?? 'USD';
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () => createFormatter({language, timeZone, currency}),
    [language, timeZone, currency],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) {
    throw new Error('useFormatter requires a LocaleProvider');
  }
  return formatter;
}
