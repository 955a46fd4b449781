import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {SIZES} from '../../../theme/sizes';
import {COMPACT_FONT_SCALE} from '../../../theme/typography';
import {SpaceNumberSheet} from './SpaceNumberSheet';

interface Props {
  spaceNumber: string | null;
  onChange(spaceNumber: string | null): void;
}

/** Sits on the verdict card. */
export function SpaceNumberButton({spaceNumber, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <Icon name={spaceNumber ? 'pencil' : 'plus'} color="onFill" size={16} />
        <AppText
          variant="label"
          color="onFill"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          numberOfLines={1}>
          {spaceNumber ? t('common.space', {spaceNumber}) : t('patrol.space.add')}
        </AppText>
      </Touchable>
      {isSheetOpen && (
        <SpaceNumberSheet
          spaceNumber={spaceNumber}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '50%',
    minHeight: SIZES.touchTarget,
    // The touch target extends into the card's padding.
    marginVertical: -SIZES.pageMargin,
  },
});
