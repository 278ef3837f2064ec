import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Accordion } from '@/components/layouts/Accordion';
import { Footnote } from '@/components/layouts/Section';
import { DayColumn } from '@/components/lists/DayColumn';
import { AppText } from '@/components/primitives/AppText';
import { TOTALS_STRINGS } from '@/constants/strings/totals';
import { formatDay } from '@/domain/time/calendarDay';
import { formatDuration } from '@/domain/time/typedTime';
import type { DayTotal } from '@/domain/totals/calculateTotals';

/** The chart's figures, one row per day with work. */
export function DayList({ days }: { days: readonly DayTotal[] }): ReactElement | null {
  const workedDays = days.filter((day) => day.flightMin > 0 || day.dutyMin > 0);
  if (workedDays.length === 0) return null;
  return (
    <Accordion title={TOTALS_STRINGS.dayList} icon="calendar-month-outline">
      {workedDays.map((day) => (
        <DayRow key={day.epochDay} {...day} />
      ))}
    </Accordion>
  );
}

function DayRow(day: DayTotal): ReactElement {
  return (
    <View
      accessible
      testID={`day-${formatDay(day.epochDay, 'd')}`}
      className="flex-row items-center gap-4 border-t border-outlineVariant pt-3"
    >
      <DayColumn epochDay={day.epochDay} />
      <DayFigure
        label={TOTALS_STRINGS.metricLabels.flight}
        durationMin={day.flightMin}
        note={
          day.nightFlightMin > 0 &&
          TOTALS_STRINGS.formatNightDetail(formatDuration(day.nightFlightMin))
        }
      />
      <DayFigure
        label={TOTALS_STRINGS.metricLabels.duty}
        durationMin={day.dutyMin}
        note={day.isEarlyMorning && TOTALS_STRINGS.earlyMorning}
      />
    </View>
  );
}

interface DayFigureProps {
  label: string;
  durationMin: number;
  note: string | false;
}

function DayFigure({ label, durationMin, note }: DayFigureProps): ReactElement {
  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Footnote>{label}</Footnote>
        <AppText variant="titleMedium">
          {durationMin > 0 ? formatDuration(durationMin) : '–'}
        </AppText>
      </View>
      {note && <Footnote>{note}</Footnote>}
    </View>
  );
}
