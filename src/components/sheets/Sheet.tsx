import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {createContext, useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../../context/ThemeContext';
import {SIZES} from '../../theme/sizes';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Row} from '../Row';

export const IsInSheetContext = createContext(false);

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({title, onClose, children}: Props): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  function handleDismiss(): void {
    // The modal also reports the end of the animation that follows an unmount. By then the parent
    // may have opened another sheet, which `onClose` would close.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + SIZES.touchTarget}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={[styles.background, {backgroundColor: colors.background}]}
      handleIndicatorStyle={{backgroundColor: colors.textMuted}}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + SIZES.pageMargin}]}>
        <Row isSpread style={styles.header}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <IconButton icon="close" color="textMuted" label={t('common.close')} onPress={onClose} />
        </Row>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {borderTopLeftRadius: SIZES.sheetRadius, borderTopRightRadius: SIZES.sheetRadius},
  content: {paddingHorizontal: SIZES.pageMargin, gap: SIZES.gap},
  header: {marginRight: -SIZES.gap, marginBottom: -SIZES.smallGap},
});
