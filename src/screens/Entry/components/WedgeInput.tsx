import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';

/** An invisible input that holds the focus, for scanners that type a code and then Enter. */
export function WedgeInput({onScan}: {onScan(text: string): void}): ReactElement {
  const {t} = useTranslation();
  const inputRef = useRef<TextInput>(null);
  // The submit event's own text is unusable: clear() is asynchronous, so a scanner that ends with
  // CR and LF would submit its code twice.
  const pendingText = useRef('');

  function submitText(): void {
    const text = pendingText.current;
    pendingText.current = '';
    inputRef.current?.clear();
    if (text.trim() !== '') {
      onScan(text);
    }
  }

  return (
    <TextInput
      ref={inputRef}
      aria-label={t('entry.wedgeInput')}
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChangeText={text => {
        pendingText.current = text;
      }}
      onSubmitEditing={submitText}
      onBlur={() => inputRef.current?.focus()}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  // Android gives no focus to a view of size 0.
  input: {position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0},
});
