import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { Footnote, Section } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { TOTALS_STRINGS as STRINGS } from '@/constants/strings/totals';
import { MINUTES_PER_HOUR } from '@/constants/time';
import { formatDay } from '@/domain/time/calendarDay';
import { formatDuration } from '@/domain/time/typedTime';
import {
  type DayTotal,
  getTotalMin,
  type Measure,
  MEASURES,
} from '@/domain/totals/calculateTotals';
import { PLANNED_OPACITY } from './UsageBar';

const PLOT_HEIGHT = 112;
/** The axis ends at a multiple of this, so that its midpoint is a whole hour. */
const AXIS_STEP_MIN = 2 * MINUTES_PER_HOUR;
const DAY_LABEL_INTERVAL = 7;

export function DayChart({ days }: { days: readonly DayTotal[] }): ReactElement {
  const [selectedMeasure, setSelectedMeasure] = useState<Measure>();
  const hasFlight = days.some((day) => getTotalMin(day.flight) > 0);
  const measure = selectedMeasure ?? (hasFlight ? 'flight' : 'work');
  const getDayMin = (day: DayTotal): number => getTotalMin(day[measure]);
  const workedDays = days.filter((day) => getDayMin(day) > 0);
  const [peakDay] = [...workedDays].sort((a, b) => getDayMin(b) - getDayMin(a));
  return (
    <Section>
      <SegmentedChoice<Measure>
        label={STRINGS.chartChoice}
        values={MEASURES}
        valueLabels={STRINGS.measures}
        value={measure}
        onChange={setSelectedMeasure}
      />
      {peakDay ? (
        <Plot
          days={days}
          measure={measure}
          axisMin={Math.ceil(getDayMin(peakDay) / AXIS_STEP_MIN) * AXIS_STEP_MIN}
          summary={STRINGS.formatChartSummary(
            STRINGS.measures[measure],
            workedDays.length,
            formatDuration(getDayMin(peakDay)),
            formatDay(peakDay.epochDay, 'd MMM'),
          )}
        />
      ) : (
        <Footnote>{STRINGS.emptyChart[measure]}</Footnote>
      )}
    </Section>
  );
}

interface PlotProps {
  days: readonly DayTotal[];
  measure: Measure;
  axisMin: number;
  summary: string;
}

function Plot({ days, measure, axisMin, summary }: PlotProps): ReactElement {
  const toHeight = (durationMin: number): number => (durationMin / axisMin) * PLOT_HEIGHT;
  return (
    <View accessible role="img" aria-label={summary} className="gap-1 pt-3">
      <View style={{ height: PLOT_HEIGHT }}>
        {[0, axisMin / 2, axisMin].map((tickMin) => (
          <View
            key={tickMin}
            className="absolute inset-x-0 h-5 flex-row items-center"
            style={{ bottom: toHeight(tickMin) - 10 }}
          >
            <AxisLabel className="w-9">{STRINGS.formatHours(tickMin / MINUTES_PER_HOUR)}</AxisLabel>
            <View className="h-px flex-1 bg-outlineVariant" />
          </View>
        ))}
        <View className="ml-9 flex-1 flex-row items-end">
          {days.map(({ epochDay, [measure]: hours }) => (
            <View key={epochDay} className="flex-1 px-px">
              <View className="overflow-hidden rounded-t-sm">
                <View
                  className="bg-primary"
                  style={{ height: toHeight(hours.plannedMin), opacity: PLANNED_OPACITY }}
                />
                <View className="bg-primary" style={{ height: toHeight(hours.performedMin) }} />
              </View>
            </View>
          ))}
        </View>
      </View>
      <View className="ml-9 h-7 flex-row">
        {days.map(({ epochDay, isEarlyMorning }, dayIndex) => (
          <View key={epochDay} className="flex-1 items-center gap-0.5">
            <View
              className={`h-1.5 w-1.5 rounded-full ${isEarlyMorning ? 'bg-night' : 'bg-transparent'}`}
            />
            {dayIndex % DAY_LABEL_INTERVAL === 0 && (
              <AxisLabel className="w-8 text-center">{String(dayIndex + 1)}</AxisLabel>
            )}
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-3">
        <LegendItem label={STRINGS.performed} className="h-2.5 w-2.5 rounded-sm bg-primary" />
        <LegendItem
          label={STRINGS.planned}
          className="h-2.5 w-2.5 rounded-sm bg-primary"
          opacity={PLANNED_OPACITY}
        />
        <LegendItem label={STRINGS.earlyMorning} className="h-1.5 w-1.5 rounded-full bg-night" />
      </View>
    </View>
  );
}

function LegendItem(props: { label: string; className: string; opacity?: number }): ReactElement {
  const { label, className, opacity } = props;
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={className} style={{ opacity }} />
      <Footnote>{label}</Footnote>
    </View>
  );
}

function AxisLabel({ className, children }: { className: string; children: string }): ReactElement {
  return (
    <AppText
      variant="bodySmall"
      color="onSurfaceVariant"
      maxFontSizeMultiplier={1.1}
      className={className}
    >
      {children}
    </AppText>
  );
}
