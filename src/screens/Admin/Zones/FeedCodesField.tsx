import type {zoneInputSchema} from '@curbmark/domain/reference';
import isEqual from 'lodash/isEqual';
import {useState, type ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {TextField} from '../../../components/fields/TextField';

interface Props {
  control: Control<z.input<typeof zoneInputSchema>, unknown, z.output<typeof zoneInputSchema>>;
}

function parseCodes(text: string): string[] {
  return [...new Set(text.split('\n').map(line => line.trim()))].filter(Boolean);
}

/** Edits the list of codes as lines of text. */
export function FeedCodesField({control}: Props): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'feedCodes'});
  const [typedText, setTypedText] = useState('');
  // The typed text keeps its blank lines and spaces for as long as it matches the value.
  const text = isEqual(parseCodes(typedText), field.value) ? typedText : field.value?.join('\n');
  // An error in one code arrives as an array with an entry at that code's index.
  const [error] = [fieldState.error].flat();

  function changeText(newText: string): void {
    setTypedText(newText);
    field.onChange(parseCodes(newText));
  }

  return (
    <TextField
      ref={field.ref}
      label={t('admin.zones.feedCodes')}
      hint={t('admin.zones.feedCodesHint')}
      placeholder={t('common.optional')}
      error={error?.message}
      variant="mono"
      autoCapitalize="none"
      autoCorrect={false}
      multiline
      value={text}
      onChangeText={changeText}
    />
  );
}
