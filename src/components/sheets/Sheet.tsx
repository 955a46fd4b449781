import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../../context/ThemeContext';
import {useBackButton} from '../../hooks/useBackButton';
import {useBlurEffect} from '../../hooks/useBlurEffect';
import {SIZES} from '../../theme/sizes';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {Row} from '../Row';

export const IsInSheetContext = createContext(false);

export interface SheetProps {
  title: string;
  /** Whether a swipe or a tap outside closes the sheet. It is then gone before `onClose` is called. */
  closesOnGesture?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** The library's handle is a TalkBack stop with an English label and no action. */
function Handle(): ReactElement {
  return <View style={[styles.handle, {backgroundColor: useColors().textMuted}]} />;
}

/**
 * A bottom sheet that is open for as long as it is mounted. Its portal renders `children` one commit
 * late, so a text input's state must live inside them; otherwise Android reverts each keystroke.
 */
export function Sheet({
  title,
  closesOnGesture = true,
  onClose,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  useBackButton(onClose);
  // A tab stays mounted when a pressed notification opens another one.
  useBlurEffect(onClose);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={closesOnGesture ? 'close' : 'none'}
        accessible={false}
      />
    ),
    [closesOnGesture],
  );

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
      enablePanDownToClose={closesOnGesture}
      backdropComponent={renderBackdrop}
      backgroundStyle={[
        styles.background,
        {backgroundColor: colors.background, borderColor: colors.border},
      ]}
      handleComponent={Handle}>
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
  background: {
    borderWidth: 1,
    borderTopLeftRadius: SIZES.sheetRadius,
    borderTopRightRadius: SIZES.sheetRadius,
  },
  handle: {alignSelf: 'center', width: 32, height: 4, marginVertical: 10, borderRadius: 2},
  content: {paddingHorizontal: SIZES.pageMargin, gap: SIZES.gap},
  header: {marginRight: -SIZES.gap, marginBottom: -SIZES.smallGap},
});
