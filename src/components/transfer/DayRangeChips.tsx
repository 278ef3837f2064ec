import { type ReactElement, useState } from 'react';
import { Chip, ChipRow } from '@/components/primitives/Chip';
import { EXPORT_STRINGS as STRINGS } from '@/constants/strings/import';
import { formatDay } from '@/domain/time/calendarDay';
import type { DayRange } from '@/domain/time/calendarRange';
import { useAdapters } from '@/hooks/appContext';

const BOUNDS = ['fromDay', 'toDay'] as const;
const BOUND_LABELS = { fromDay: STRINGS.from, toDay: STRINGS.to };

/** A bound that passes the other takes it along. */
export function DayRangeChips({
  days,
  onChange,
}: {
  days: DayRange;
  onChange(days: DayRange): void;
}): ReactElement {
  const { DateTimePicker } = useAdapters();
  const [editedBound, setEditedBound] = useState<keyof DayRange | null>(null);

  function applyDay(epochDay: number): void {
    setEditedBound(null);
    onChange(
      editedBound === 'fromDay'
        ? { fromDay: epochDay, toDay: Math.max(days.toDay, epochDay) }
        : { fromDay: Math.min(days.fromDay, epochDay), toDay: epochDay },
    );
  }

  return (
    <ChipRow>
      {BOUNDS.map((bound) => (
        <Chip
          key={bound}
          icon="calendar"
          label={`${BOUND_LABELS[bound]} ${formatDay(days[bound], 'd MMM y')}`}
          onPress={() => setEditedBound(bound)}
        />
      ))}
      {editedBound && (
        <DateTimePicker
          mode="date"
          title={BOUND_LABELS[editedBound]}
          value={{ epochDay: days[editedBound], minuteOfDay: 0 }}
          onPick={({ epochDay }) => applyDay(epochDay)}
          onDismiss={() => setEditedBound(null)}
        />
      )}
    </ChipRow>
  );
}
