import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { Footnote, Section } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import type { ColorToken } from '@/constants/colors';
import { TOTALS_STRINGS } from '@/constants/strings/totals';
import { MINUTES_PER_HOUR } from '@/constants/time';
import { formatDay } from '@/domain/time/calendarDay';
import { formatDuration } from '@/domain/time/typedTime';
import type { DayTotal } from '@/domain/totals/calculateTotals';
import { useColors } from '@/hooks/useColors';

const METRICS = ['flight', 'duty'] as const;
type Metric = (typeof METRICS)[number];

interface Series {
  label: string;
  color: ColorToken;
  getMinutes(day: DayTotal): number;
}

/** The parts of a day's bar, from top to bottom. */
const SERIES: Record<Metric, Series[]> = {
  flight: [
    {
      label: TOTALS_STRINGS.dayFlight,
      color: 'day',
      getMinutes: (day) => day.flightMin - day.nightFlightMin,
    },
    { label: TOTALS_STRINGS.nightLegend, color: 'night', getMinutes: (day) => day.nightFlightMin },
  ],
  duty: [
    {
      label: TOTALS_STRINGS.dutyLegend,
      color: 'primary',
      getMinutes: (day) => (day.isEarlyMorning ? 0 : day.dutyMin),
    },
    {
      label: TOTALS_STRINGS.earlyMorningLegend,
      color: 'night',
      getMinutes: (day) => (day.isEarlyMorning ? day.dutyMin : 0),
    },
  ],
};

const PLOT_HEIGHT = 112;
/** The axis ends at a multiple of this, so that its midpoint is a whole hour. */
const AXIS_STEP_MIN = 2 * MINUTES_PER_HOUR;
const DAY_LABEL_INTERVAL = 7;

export function DayChart({ days }: { days: readonly DayTotal[] }): ReactElement {
  const [metric, setMetric] = useState<Metric>(() =>
    days.some((day) => day.flightMin > 0) ? 'flight' : 'duty',
  );
  const getTotalMin = (day: DayTotal): number =>
    metric === 'flight' ? day.flightMin : day.dutyMin;
  const workedDays = days.filter((day) => getTotalMin(day) > 0);
  const [peakDay] = [...workedDays].sort((a, b) => getTotalMin(b) - getTotalMin(a));
  return (
    <Section title={TOTALS_STRINGS.chartSection}>
      <SegmentedChoice<Metric>
        label={TOTALS_STRINGS.chartChoice}
        values={METRICS}
        valueLabels={TOTALS_STRINGS.metricLabels}
        value={metric}
        onChange={setMetric}
      />
      {peakDay ? (
        <Plot
          days={days}
          series={SERIES[metric]}
          axisMin={Math.ceil(getTotalMin(peakDay) / AXIS_STEP_MIN) * AXIS_STEP_MIN}
          summary={TOTALS_STRINGS.formatChartSummary(
            TOTALS_STRINGS.metricLabels[metric],
            workedDays.length,
            formatDuration(getTotalMin(peakDay)),
            formatDay(peakDay.epochDay, 'd MMM'),
          )}
        />
      ) : (
        <Footnote>{TOTALS_STRINGS.emptyChart[metric]}</Footnote>
      )}
    </Section>
  );
}

interface PlotProps {
  days: readonly DayTotal[];
  series: readonly Series[];
  axisMin: number;
  summary: string;
}

function Plot({ days, series, axisMin, summary }: PlotProps): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={summary} className="gap-1 pt-3">
      <View style={{ height: PLOT_HEIGHT }}>
        {[0, 0.5, 1].map((share) => (
          <View
            key={share}
            className="absolute inset-x-0 h-5 flex-row items-center"
            style={{ bottom: share * PLOT_HEIGHT - 10 }}
          >
            <AxisLabel className="w-9">
              {TOTALS_STRINGS.formatHours((share * axisMin) / MINUTES_PER_HOUR)}
            </AxisLabel>
            <View className="h-px flex-1 bg-outlineVariant" />
          </View>
        ))}
        <View className="ml-9 flex-1 flex-row items-end">
          {days.map((day) => (
            <View key={day.epochDay} className="flex-1 px-px">
              <View className="overflow-hidden rounded-t-sm">
                {series.map(({ color, getMinutes }) => (
                  <View
                    key={color}
                    style={{
                      height: (getMinutes(day) / axisMin) * PLOT_HEIGHT,
                      backgroundColor: colors[color],
                    }}
                  />
                ))}
              </View>
            </View>
          ))}
        </View>
      </View>
      <View className="ml-9 h-5 flex-row">
        {days.map((day, dayIndex) => (
          <View key={day.epochDay} className="flex-1 items-center">
            {dayIndex % DAY_LABEL_INTERVAL === 0 && (
              <AxisLabel className="w-8 text-center">{String(dayIndex + 1)}</AxisLabel>
            )}
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {series.map(({ color, label }) => (
          <View key={color} className="flex-row items-center gap-1.5">
            <View className="h-2.5 w-2.5 rounded-sm" style={{ backgroundColor: colors[color] }} />
            <Footnote>{label}</Footnote>
          </View>
        ))}
      </View>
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
