import {zodResolver} from '@hookform/resolvers/zod';
import type {TFunction} from 'i18next';
import {useForm, type DefaultValues, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';

/** Describes an issue for which the schema gives no validation code. */
function describeIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') {
    const key = issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooLarge';
    return t(key, {maximum: Number(issue.maximum)});
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    return t('validation.tooSmall', {minimum: Number(issue.minimum)});
  }
  if (issue.code === 'invalid_type' && ['number', 'int'].includes(issue.expected)) {
    return t('validation.wholeNumber');
  }
  return t('validation.required');
}

/** A form validated by a schema from the domain, which the server applies too. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const {t} = useTranslation();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, {error: issue => describeIssue(t, issue)}),
  });
}
