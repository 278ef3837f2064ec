import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardText, ResultCard } from '@/components/results/ResultCard';
import { MonthSwitcher } from '@/components/roster/MonthSwitcher';
import { FindingCountBadge } from '@/components/roster/StatusBadges';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import { MINUTES_PER_HOUR } from '@/constants/time';
import { describePeriod } from '@/domain/roster/describeCheck';
import type { LimitFigure, MonthSummary } from '@/domain/rosterView/summarizeMonth';
import type { CalendarMonth } from '@/domain/time/calendarMonth';
import { formatDuration } from '@/domain/time/typedTime';
import type { CheckedMonth } from '@/hooks/roster/useRosterMonth';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

interface Gauge {
  label: string;
  value: string;
  detail: string;
  /** The filled part of the bar. */
  fraction: number;
  isExceeded?: boolean;
}

const PENDING_GAUGES: Gauge[] = [
  STRINGS.measures.flight,
  STRINGS.measures.work,
  STRINGS.daysOff,
].map((label) => ({ label, value: '–', detail: ' ', fraction: 0 }));

interface MonthSummaryCardProps {
  month: CalendarMonth;
  /** Null shows no figure. */
  checkedMonth: CheckedMonth | null;
  onMonthChange(month: CalendarMonth): void;
}

/** Flight, work and days off against their limits, and the count of findings. */
export function MonthSummaryCard({
  month,
  checkedMonth,
  onMonthChange,
}: MonthSummaryCardProps): ReactElement {
  const gauges = checkedMonth ? listGauges(checkedMonth.summary) : PENDING_GAUGES;
  return (
    <ResultCard
      label={<MonthSwitcher month={month} onChange={onMonthChange} />}
      aside={
        checkedMonth?.rows.length ? <FindingCountBadge findings={checkedMonth.findings} /> : null
      }
    >
      <View className="mt-2.5 flex-row flex-wrap gap-2">
        {gauges.map((gauge) => (
          <GaugeView key={gauge.label} {...gauge} />
        ))}
      </View>
      {checkedMonth && checkedMonth.summary.dayOffCount > 0 && (
        <CardText variant="bodySmall">
          {checkedMonth.summary.hasWeekendOff ? STRINGS.weekendOff : STRINGS.noWeekendOff}
        </CardText>
      )}
    </ResultCard>
  );
}

function listGauges({ limitFigures, dayOffCount, minDayOffCount }: MonthSummary): Gauge[] {
  const daysOffGauge = {
    label: STRINGS.daysOff,
    value: String(dayOffCount),
    detail: STRINGS.formatMinimum(minDayOffCount),
    fraction: minDayOffCount > 0 ? dayOffCount / minDayOffCount : 1,
  };
  return [...limitFigures.map(createLimitGauge), daysOffGauge];
}

function createLimitGauge({ measure, period, totalMin, limitMin }: LimitFigure): Gauge {
  return {
    label: `${STRINGS.measures[measure]} ${describePeriod(period)}`,
    value: formatDuration(totalMin),
    detail: STRINGS.formatOfLimit(String(Math.floor(limitMin / MINUTES_PER_HOUR))),
    fraction: totalMin / limitMin,
    isExceeded: totalMin > limitMin,
  };
}

function GaugeView({ label, value, detail, fraction, isExceeded }: Gauge): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <View accessible testID={`stat-${label}`} className="grow">
      <CardText variant="bodySmall">{label}</CardText>
      <View className={isNarrow ? 'flex-col items-start gap-0' : 'flex-row items-baseline gap-1'}>
        <CardText variant="titleLarge">{value}</CardText>
        <CardText variant="bodySmall">{detail}</CardText>
      </View>
      <View className="mt-1 h-1 overflow-hidden rounded-sm bg-timelineTrack">
        <View
          className={`h-1 ${isExceeded ? 'bg-timelineExcess' : 'bg-timelineWork'}`}
          style={{ width: `${Math.min(1, fraction) * 100}%` }}
        />
      </View>
    </View>
  );
}
