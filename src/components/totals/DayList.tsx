import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Accordion } from '@/components/layouts/Accordion';
import { Footnote } from '@/components/layouts/Section';
import { DayColumn } from '@/components/lists/DayColumn';
import { AppText } from '@/components/primitives/AppText';
import { TOTALS_STRINGS as STRINGS } from '@/constants/strings/totals';
import { formatDay } from '@/domain/time/calendarDay';
import { formatDuration } from '@/domain/time/typedTime';
import { type DayTotal, getTotalMin, MEASURES } from '@/domain/totals/calculateTotals';

/** The chart's figures, one row per day with work. */
export function DayList({ days }: { days: readonly DayTotal[] }): ReactElement | null {
  const workedDays = days.filter((day) => getTotalMin(day.work) > 0);
  if (workedDays.length === 0) return null;
  return (
    <Accordion title={STRINGS.dayList} icon="calendar-month-outline">
      {workedDays.map((day) => (
        <DayRow key={day.epochDay} day={day} />
      ))}
    </Accordion>
  );
}

function DayRow({ day }: { day: DayTotal }): ReactElement {
  const notes = [
    day.work.plannedMin > 0 && STRINGS.planned,
    day.isEarlyMorning && STRINGS.earlyMorning,
  ];
  const noteText = notes.filter(Boolean).join(' · ');
  return (
    <View
      accessible
      testID={`day-${formatDay(day.epochDay, 'd')}`}
      className="flex-row items-center gap-4 border-t border-outlineVariant pt-3"
    >
      <DayColumn epochDay={day.epochDay} />
      <View className="flex-1">
        <View className="flex-row gap-2">
          {MEASURES.map((measure) => (
            <DayFigure
              key={measure}
              label={STRINGS.measures[measure]}
              durationMin={getTotalMin(day[measure])}
            />
          ))}
        </View>
        {noteText !== '' && <Footnote>{noteText}</Footnote>}
      </View>
    </View>
  );
}

function DayFigure({ label, durationMin }: { label: string; durationMin: number }): ReactElement {
  return (
    <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
      <Footnote>{label}</Footnote>
      <AppText variant="titleMedium">{durationMin > 0 ? formatDuration(durationMin) : '–'}</AppText>
    </View>
  );
}
