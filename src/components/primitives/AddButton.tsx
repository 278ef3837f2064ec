import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FAB } from 'react-native-paper';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/appContext';
import { isInStack, useAppNavigation } from '@/hooks/useAppNavigation';
import { useColors } from '@/hooks/useColors';
import { guardPress } from './guardPress';

interface AddButtonProps {
  label: string;
  accessibilityLabel?: string;
  visible?: boolean;
  onPress(): void;
}

/** The floating button of a list. It moves up while the snackbar is shown. */
export function AddButton(props: AddButtonProps): ReactElement {
  const isSnackbarShown = useStore(useStores().notices, ({ notice }) => notice !== null);
  const colors = useColors();
  // The snackbar floats above the tab bar. In the stack there is none, and it clears the button.
  const isInTab = !isInStack(useAppNavigation());
  return (
    <View className={`absolute right-4 ${isSnackbarShown && isInTab ? 'bottom-24' : 'bottom-4'}`}>
      <FAB
        {...props}
        onPress={guardPress(props.onPress)}
        icon="plus"
        color={colors.onPrimary}
        style={{ backgroundColor: colors.primary }}
      />
    </View>
  );
}
