import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { AppDialog } from '@/components/layouts/AppDialog';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { UTC_TIME_ZONE } from '@/constants/time';
import { type DateTimePickerProps, fromPickerDate, toPickerDate } from '@/services/dateTimePicker';

const IOS_PICKER_STYLE = { alignSelf: 'center' } as const;

/**
 * Uses the imperative API: the library's component reopens the dialog, and so resets the user's
 * selection, whenever a callback prop changes identity.
 */
function AndroidPickerDialog({ mode, value, onPick, onDismiss }: DateTimePickerProps): null {
  const [initialDate] = useState(() => toPickerDate(value));
  const handlePick = useEffectEvent((date: Date) => onPick(fromPickerDate(date)));
  const handleDismiss = useEffectEvent(() => onDismiss());

  useEffect(() => {
    // Closing the dialog in the cleanup also reports a dismissal, after unmount.
    let isOpen = true;
    const reportDismissal = (): void => {
      if (isOpen) handleDismiss();
    };
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      timeZoneName: UTC_TIME_ZONE,
      is24Hour: true,
      positiveButton: { label: COMMON_STRINGS.ok },
      negativeButton: { label: COMMON_STRINGS.cancel },
      onValueChange: (_event, date) => handlePick(date),
      onDismiss: reportDismissal,
      onError: reportDismissal,
    });
    return () => {
      isOpen = false;
      // A rejection means that the activity is gone, and its dialog with it.
      DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
    };
  }, [mode, initialDate]);

  return null;
}

/** iOS's picker is an inline view that reports every wheel movement, so the dialog holds a draft. */
function IosPickerDialog({
  mode,
  title,
  value,
  onPick,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const theme = useTheme();
  const [draftDate, setDraftDate] = useState(() => toPickerDate(value));

  // An open keyboard would cover the dialog's buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <AppDialog
      title={title}
      onDismiss={onDismiss}
      action={{ label: COMMON_STRINGS.ok, onPress: () => onPick(fromPickerDate(draftDate)) }}
    >
      <DateTimePicker
        mode={mode}
        display="spinner"
        style={IOS_PICKER_STYLE}
        value={draftDate}
        timeZoneName={UTC_TIME_ZONE}
        // iOS has no is24Hour: the locale selects the 24-hour clock.
        locale="pt-BR"
        themeVariant={theme.dark ? 'dark' : 'light'}
        accessibilityLabel={title}
        onValueChange={(_event, date) => setDraftDate(date)}
      />
    </AppDialog>
  );
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPickerDialog : AndroidPickerDialog;
