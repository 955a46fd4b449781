import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactElement, type ReactNode, type Ref} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../context/ThemeContext';
import {SIZES} from '../theme/sizes';
import {Button, type ButtonProps} from './Button';
import {Row} from './Row';

interface Props {
  header?: ReactNode;
  /** The footer's buttons, primary action last. A false entry is left out. */
  actions?: (ButtonProps | false)[];
  /** False when the content scrolls by itself, as a CardList does. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  header,
  actions = [],
  isScrollable = true,
  scrollRef,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const buttons = actions.filter(action => action !== false);
  const hasFooter = buttons.length > 0;

  return (
    // Under edge-to-edge, Android does not resize the window for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the navigation bar, for which the footer already leaves room.
      keyboardVerticalOffset={isAboveTabBar ? 0 : -insets.bottom}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {header}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, styles.scrollContent]}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, styles.content]}>{children}</View>
      )}
      <View
        style={[
          hasFooter && {backgroundColor: colors.card},
          !isAboveTabBar && {paddingBottom: insets.bottom},
        ]}>
        {hasFooter && (
          <Row isWrapping style={[styles.footer, {borderTopColor: colors.border}]}>
            {buttons.map(button => (
              <Button key={button.label} {...button} style={styles.footerButton} />
            ))}
          </Row>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {paddingHorizontal: SIZES.pageMargin, gap: SIZES.gap},
  scrollContent: {flexGrow: 1, paddingBottom: SIZES.pageMargin},
  footer: {paddingHorizontal: SIZES.pageMargin, paddingVertical: SIZES.gap, borderTopWidth: 1},
  footerButton: {flexGrow: 1, maxWidth: '100%'},
});
