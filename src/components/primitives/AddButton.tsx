import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FAB } from 'react-native-paper';
import { SnackbarAnchor } from '@/components/layouts/SnackbarAnchor';
import { useColors } from '@/hooks/useColors';
import { guardPress } from './guardPress';

interface AddButtonProps {
  /** Without it the button is only its icon. */
  label?: string;
  accessibilityLabel?: string;
  visible?: boolean;
  onPress(): void;
}

/** The floating button of a list. */
export function AddButton(props: AddButtonProps): ReactElement {
  const colors = useColors();
  return (
    <View className="absolute bottom-4 right-4">
      <SnackbarAnchor />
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
