import type {ImportError} from '@curbmark/domain/imports';
import type {TFunction} from 'i18next';

export function describeImportError(t: TFunction, {code, params}: ImportError): string {
  return t(`imports.errors.${code}`, {replace: params});
}
