import { Alert } from 'react-native';
import { COMMON_STRINGS } from '@/constants/strings/common';
import type { Confirm } from '@/services/confirm';

export const confirmWithAlert: Confirm = ({ title, message, confirmLabel, isDestructive }) =>
  new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      // Android assigns roles by position: the last button is the positive one.
      [
        { text: COMMON_STRINGS.cancel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
