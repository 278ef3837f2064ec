import { useEffect, useEffectEvent } from 'react';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { type DateTimePickerProps, fromPickerDate, toPickerDate } from '@/services/dateTimePicker';
import { createElement, openSystemDialog } from './systemDialog';

const INPUT_PROPERTIES = {
  date: { type: 'date', max: '9999-12-31' },
  // type="time" would show a 12-hour clock in an English browser.
  time: { type: 'text', pattern: '([01]\\d|2[0-3]):[0-5]\\d', placeholder: 'HH:MM' },
};

/** Stands in for the native picker with one input, labelled `title`. */
export function PreviewDateTimePicker({
  mode,
  title,
  value,
  onPick,
  onDismiss,
}: DateTimePickerProps): null {
  const handlePick = useEffectEvent((date: Date) => onPick(fromPickerDate(date)));
  const handleDismiss = useEffectEvent(() => onDismiss());

  const openDialog = useEffectEvent(() => {
    const isoText = toPickerDate(value).toISOString();
    const initialParts = { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
    const input = createElement('input', {
      ...INPUT_PROPERTIES[mode],
      value: initialParts[mode],
      ariaLabel: title,
      required: true,
    });
    return openSystemDialog({
      role: 'dialog',
      title,
      content: input,
      confirmLabel: COMMON_STRINGS.ok,
      onClose: (isConfirmed) => {
        const parts = { ...initialParts, [mode]: input.value };
        if (isConfirmed) handlePick(new Date(`${parts.date}T${parts.time}Z`));
        else handleDismiss();
      },
    });
  });

  useEffect(() => openDialog(), [mode]);

  return null;
}
