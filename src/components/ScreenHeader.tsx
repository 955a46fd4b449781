import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SIZES} from '../theme/sizes';
import {COMPACT_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './Row';

interface Props {
  title: ReactNode;
  trailing?: ReactNode;
}

/** The header of a stack screen. */
export function ScreenHeader({title, trailing}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap={2} style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      <AppText
        variant="title"
        role="heading"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 60, paddingLeft: 4, paddingRight: SIZES.pageMargin},
  title: {flex: 1},
});
