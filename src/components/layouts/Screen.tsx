import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppBar, type AppBarProps } from '@/components/navigation/AppBar';
import { CONTENT_MAX_WIDTH, SCREEN_PADDING } from '@/constants/layout';
import { isInStack, useAppNavigation } from '@/hooks/useAppNavigation';
import { SnackbarAnchor } from './SnackbarAnchor';

/** Offset in dp under the focused field for its chips or error, and for the keyboard toolbar. */
const FOCUSED_FIELD_OFFSET = 112;

interface ScreenProps extends Omit<AppBarProps, 'onBack'> {
  /** False when the content is a list, or otherwise fills the screen and scrolls by itself. */
  isScrollable?: boolean;
  /** Buttons for the fixed action bar. */
  footer?: ReactNode;
  /** Floats over the top of the content. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** The container of every screen: app bar, safe areas, keyboard avoidance and action bar. */
export function Screen(props: ScreenProps): ReactElement {
  const { isScrollable = true, footer, overlay, children, ...appBarProps } = props;
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  // A tab has no back arrow, and the tab bar below it takes the bottom inset.
  const isStackScreen = isInStack(navigation);
  const bottomInset = isStackScreen ? insets.bottom : 0;

  return (
    <View className="flex-1 bg-background">
      <AppBar {...appBarProps} onBack={isStackScreen ? navigation.goBack : undefined} />
      <View
        className="flex-1"
        style={{
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: footer ? 0 : bottomInset,
        }}
      >
        {isScrollable ? (
          <KeyboardAwareScrollView
            // Lets a keyboard scroll a screen that has no control in it.
            tabIndex={0}
            bottomOffset={FOCUSED_FIELD_OFFSET}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={SCREEN_STYLES.content}
          >
            <View className="grow gap-3">{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {overlay}
      </View>
      <SnackbarAnchor />
      {footer && (
        <View
          className="border-t border-outlineVariant bg-surface"
          style={{ paddingBottom: bottomInset }}
        >
          <View className="w-full max-w-content flex-row flex-wrap gap-2 self-center px-4 py-3">
            {footer}
          </View>
        </View>
      )}
    </View>
  );
}

export const SCREEN_STYLES = StyleSheet.create({
  /** The padded, centred column. A list on a non-scrollable screen uses it as contentContainerStyle. */
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    padding: SCREEN_PADDING,
  },
});
