import type {TFunction} from 'i18next';

/** A code without a translation, such as the server's `invalid`, shows the failure's own message. */
export function getFailureMessage(
  t: TFunction,
  failure: {code?: string; message?: string},
): string {
  return t(`errors.${failure.code ?? 'unexpected'}`, {
    defaultValue: '{{message}}',
    message: failure.message,
  });
}
