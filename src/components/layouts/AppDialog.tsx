import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog, Portal } from 'react-native-paper';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { COMMON_STRINGS } from '@/constants/strings/common';

const DIALOG_STYLE = {
  width: '88%',
  maxWidth: 420,
  marginHorizontal: 0,
  alignSelf: 'center',
  flexShrink: 1,
  marginTop: 16,
} as const;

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
  const {
    title,
    onDismiss,
    action,
    dismissLabel = COMMON_STRINGS.cancel,
    isDismissable,
    children,
  } = props;
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return (
    <Portal>
      <Dialog
        visible
        dismissable={isDismissable}
        onDismiss={onDismiss}
        style={[DIALOG_STYLE, { marginBottom: keyboardHeight + 16 }]}
      >
        <AppText role="heading" variant="headlineSmall" className="px-6 pb-3">
          {title}
        </AppText>
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        <View className="flex-row flex-wrap justify-end gap-1 px-4 pb-3 pt-2">
          <AppButton mode="text" label={dismissLabel} onPress={onDismiss} />
          {action && <AppButton mode="text" {...action} />}
        </View>
      </Dialog>
    </Portal>
  );
}
