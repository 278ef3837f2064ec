import { type ReactElement, type ReactNode, type RefObject, useState } from 'react';
import { Keyboard, type TextInput, View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { Chip, ChipRow } from '@/components/primitives/Chip';
import { IconAction } from '@/components/primitives/IconAction';
import { TIME_STRINGS } from '@/constants/strings/time';
import { UTC_TIME_ZONE } from '@/constants/time';
import { getTimeZoneLabel } from '@/constants/timeZones';
import { formatRelativeDay, formatShortDay } from '@/domain/time/calendarDay';
import { formatDayCount } from '@/domain/time/clockDisplay';
import { formatClockTime, parseClockTime } from '@/domain/time/typedTime';
import { type LocalTime, toLocalTime } from '@/domain/time/zone';
import { useAdapters } from '@/hooks/appContext';
import type { TimeFieldState } from '@/hooks/time/useTimeField';
import { getNowMin } from '@/services/clock';
import { MaskedTimeInput } from './MaskedTimeInput';
import { ZoneChip } from './ZoneChip';

export interface TimeFieldProps {
  label: string;
  /** Drawn in place of `label`, which screen readers still get. */
  shortLabel?: string;
  field: TimeFieldState;
  /** Without it the zone is fixed, and has no chip. */
  onTimeZoneChange?(timeZone: string): void;
  /** False for a time within a day of another field, which shows only "+1" or "−1". */
  hasDateChip?: boolean;
  hasNowChip?: boolean;
  /** False where another field's chip sets the zone. */
  hasZoneChip?: boolean;
  /** For half a row: a short date, then the zone chip or "Agora" but not both. */
  isCompact?: boolean;
  hint?: string;
  autoFocus?: boolean;
  inputRef?: RefObject<TextInput | null>;
  /** Takes the focus once four digits of a valid time are typed. */
  nextInputRef?: RefObject<TextInput | null>;
  /** More chips, after the field's own. */
  children?: ReactNode;
}

/** A clock time with its date and zone: masked digits, the native picker, and chips. */
export function TimeField(props: TimeFieldProps): ReactElement {
  const {
    label,
    field,
    onTimeZoneChange,
    shortLabel = label,
    hasDateChip = true,
    children,
  } = props;
  const { isCompact, hint, autoFocus, inputRef, nextInputRef } = props;
  const { clock, DateTimePicker } = useAdapters();
  const [picker, setPicker] = useState<{ mode: 'date' | 'time'; value: LocalTime } | null>(null);
  const { hasZoneChip = onTimeZoneChange !== undefined } = props;
  const { hasNowChip = !(isCompact && hasZoneChip) } = props;
  const dateText = formatRelativeDay(field.epochDay, field.todayEpochDay);

  function openPicker(mode: 'date' | 'time'): void {
    Keyboard.dismiss();
    const now = toLocalTime(getNowMin(clock), field.timeZone);
    const minuteOfDay = parseClockTime(field.text) ?? now.minuteOfDay;
    setPicker({ mode, value: { epochDay: field.epochDay, minuteOfDay } });
  }

  function applyPick(value: LocalTime): void {
    if (picker?.mode === 'date') field.setDay(value.epochDay);
    else field.setText(formatClockTime(value.minuteOfDay));
    setPicker(null);
  }

  function switchToUtc(): void {
    // The digits were local time, so they must not be read again as UTC.
    field.clearEntry();
    field.setIsUtcEntry(true);
  }

  function changeTimeZone(timeZone: string): void {
    field.setIsUtcEntry(false);
    onTimeZoneChange?.(timeZone);
  }

  /** Closing the keyboard after the last field uncovers the result and the action bar. */
  function leaveField(): void {
    if (nextInputRef?.current) nextInputRef.current.focus();
    else Keyboard.dismiss();
  }

  return (
    <View className="-mb-2">
      <MaskedTimeInput
        format="clock"
        label={field.timeZone === UTC_TIME_ZONE ? `${shortLabel} (UTC)` : shortLabel}
        accessibilityLabel={label}
        value={field.text}
        error={field.error}
        hint={hint}
        autoFocus={autoFocus}
        ref={inputRef}
        onChangeText={field.setText}
        onFilled={leaveField}
        trailing={
          <>
            {field.dayOffset !== 0 && (
              <DayBadge dayOffset={field.dayOffset} isOnOutline={isCompact} />
            )}
            <IconAction
              icon="clock-outline"
              label={TIME_STRINGS.formatPickTime(label)}
              onPress={() => openPicker('time')}
            />
          </>
        }
      />
      <ChipRow>
        {hasDateChip && (
          <Chip
            icon={isCompact ? undefined : 'calendar'}
            label={isCompact ? formatShortDay(field.epochDay, field.todayEpochDay) : dateText}
            accessibilityLabel={TIME_STRINGS.formatDateChip(label, dateText)}
            onPress={() => openPicker('date')}
          />
        )}
        {hasZoneChip && (
          <ZoneChip
            label={getTimeZoneLabel(field.timeZone)}
            accessibilityLabel={TIME_STRINGS.formatZoneChip(
              label,
              getTimeZoneLabel(field.timeZone),
            )}
            includesUtc
            timeZone={field.timeZone}
            onChange={changeTimeZone}
          />
        )}
        {(hasNowChip || field.otherEpochDay !== null) && (
          <ShortcutChip label={label} field={field} />
        )}
        {field.needsUtcEntry && (
          <Chip icon="earth" label={TIME_STRINGS.enterInUtc} onPress={switchToUtc} />
        )}
        {children}
      </ChipRow>
      {picker && (
        <DateTimePicker
          {...picker}
          title={label}
          onPick={applyPick}
          onDismiss={() => setPicker(null)}
        />
      )}
    </View>
  );
}

/** In half a row the badge sits on the field's outline, since it would cover the digits. */
function DayBadge({
  dayOffset,
  isOnOutline,
}: {
  dayOffset: number;
  isOnOutline?: boolean;
}): ReactElement {
  return (
    <View
      className={`rounded-md bg-primaryContainer px-1.5 ${isOnOutline ? 'absolute -top-3 right-2 z-10' : 'py-0.5'}`}
    >
      <AppText variant="titleSmall" color="onPrimaryContainer">
        {formatDayCount(dayOffset)}
      </AppText>
    </View>
  );
}

/** "Agora", or once a time has two plausible dates, the switch to the other one. */
function ShortcutChip({ label, field }: Pick<TimeFieldProps, 'label' | 'field'>): ReactElement {
  const { otherEpochDay, todayEpochDay, setDay } = field;
  if (otherEpochDay === null) {
    return (
      <Chip
        label={TIME_STRINGS.now}
        accessibilityLabel={TIME_STRINGS.formatNowChip(label)}
        onPress={field.setNow}
      />
    );
  }
  const dateText = formatRelativeDay(otherEpochDay, todayEpochDay);
  return (
    <Chip
      icon="swap-horizontal"
      label={TIME_STRINGS.relativeDayNames[otherEpochDay - todayEpochDay] ?? dateText}
      accessibilityLabel={TIME_STRINGS.formatOtherDayChip(dateText)}
      onPress={() => setDay(otherEpochDay)}
    />
  );
}
