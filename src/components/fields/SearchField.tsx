import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import {IconButton} from '../IconButton';
import {TextField, type TextFieldProps} from './TextField';

interface Props extends Pick<TextFieldProps, 'autoCapitalize' | 'autoFocus' | 'variant'> {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      {...props}
      label={props.placeholder}
      isLabelHidden
      icon="magnify"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={100}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close"
            color="textMuted"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
