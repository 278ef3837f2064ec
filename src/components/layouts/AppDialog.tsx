import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useColors } from '@/hooks/useColors';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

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
  const colors = useColors();
  const keyboardHeight = useKeyboardHeight();
  return (
    <Modal
      visible
      dismissable={isDismissable}
      onDismiss={onDismiss}
      overlayAccessibilityLabel={COMMON_STRINGS.closeDialog}
      style={{ paddingTop: 16, paddingBottom: keyboardHeight + 16 }}
      contentContainerStyle={[styles.surface, { backgroundColor: colors.surface }]}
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
  surface: { width: '88%', maxWidth: 420, flexShrink: 1, alignSelf: 'center', borderRadius: 28 },
  content: { flexGrow: 0 },
});
