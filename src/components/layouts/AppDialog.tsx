import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useStores } from '@/hooks/appContext';
import { useColors } from '@/hooks/useColors';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { KEYBOARD_TOOLBAR_HEIGHT } from './AppKeyboardToolbar';

const MAX_WIDTH = 420;
const MARGIN = 16;

interface AppDialogProps {
  title: string;
  onDismiss(): void;
  /** The confirming button, beside "Cancelar". */
  action?: { label: string; onPress(): void };
  dismissLabel?: string;
  /** False keeps a tap outside the dialog from closing it. */
  isDismissable?: boolean;
  children: ReactNode;
}

/** A dialog that is open while mounted. Its content scrolls and stays above the keyboard. */
export function AppDialog(props: AppDialogProps): ReactElement {
  return (
    <Portal>
      <DialogWindow {...props} />
    </Portal>
  );
}

/** The dialog without its Portal. It is Paper's Modal, because Dialog's backdrop label is English. */
export function DialogWindow(props: AppDialogProps): ReactElement {
  const { title, onDismiss, action, isDismissable, children } = props;
  const { dismissLabel = COMMON_STRINGS.cancel } = props;
  const { notices } = useStores();
  // An earlier snackbar could cover the dialog's buttons.
  useEffect(() => {
    const { suspendNotice, resumeNotice } = notices.getState();
    suspendNotice();
    return resumeNotice;
  }, [notices]);
  const colors = useColors();
  const keyboardHeight = useKeyboardHeight();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const coveredHeight = keyboardHeight > 0 ? keyboardHeight + KEYBOARD_TOOLBAR_HEIGHT : 0;
  // On iOS, Paper's Surface gives width and flexShrink to its outer layer and maxWidth and
  // maxHeight to its inner one. A fixed width and a maxHeight size both layers alike.
  const size = {
    width: Math.min(MAX_WIDTH, windowSize.width - 2 * MARGIN),
    maxHeight: windowSize.height - insets.top - insets.bottom - coveredHeight - 2 * MARGIN,
  };
  return (
    <Modal
      visible
      dismissable={isDismissable}
      onDismiss={onDismiss}
      overlayAccessibilityLabel={COMMON_STRINGS.closeDialog}
      style={{ paddingBottom: coveredHeight }}
      contentContainerStyle={[styles.surface, size, { backgroundColor: colors.surface }]}
    >
      <AppText role="heading" variant="headlineSmall" className="px-6 pb-3 pt-6">
        {title}
      </AppText>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.content}>
        {children}
      </ScrollView>
      <View className="flex-row flex-wrap justify-end gap-1 px-4 pb-3 pt-2">
        <AppButton mode="text" label={dismissLabel} onPress={onDismiss} />
        {action && <AppButton mode="text" {...action} />}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  surface: { alignSelf: 'center', borderRadius: 28 },
  content: { flexGrow: 0 },
});
