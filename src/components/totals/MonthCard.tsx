import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/primitives/Banner';
import { IconAction, type IconActionProps } from '@/components/primitives/IconAction';
import {
  CardLabel,
  CardText,
  ResultCard,
  ResultHeadline,
  ResultStats,
} from '@/components/results/ResultCard';
import { TOTALS_STRINGS } from '@/constants/strings/totals';
import { formatMonth } from '@/domain/time/calendarDay';
import { formatDuration } from '@/domain/time/typedTime';
import type { LimitUsage } from '@/domain/totals/limitUsage';
import type { TotalsMonth } from '@/hooks/totals/useTotals';

export function MonthCard({ totals, showPreviousMonth, showNextMonth }: TotalsMonth): ReactElement {
  const { month, monthDays, earlyMornings } = totals;
  return (
    <ResultCard
      label={<CardLabel>{formatMonth(monthDays.fromDay)}</CardLabel>}
      aside={
        <View className="-my-2.5 -mr-4 flex-row">
          <MonthAction
            icon="chevron-left"
            label={TOTALS_STRINGS.previousMonth}
            onPress={showPreviousMonth}
          />
          <MonthAction
            icon="chevron-right"
            label={TOTALS_STRINGS.nextMonth}
            onPress={showNextMonth}
          />
        </View>
      }
    >
      <ResultHeadline
        value={formatDuration(month.flightMin)}
        caption={TOTALS_STRINGS.flightCaption}
      />
      {totals.isCurrentMonth && (
        <CardText>
          {TOTALS_STRINGS.formatRemainingSummary(
            formatLeastRemaining(totals.flightLimits),
            formatLeastRemaining(totals.dutyLimits),
          )}
        </CardText>
      )}
      {totals.hasExcess && <Banner tone="error" message={TOTALS_STRINGS.limitExceeded} />}
      <ResultStats
        stats={[
          { label: TOTALS_STRINGS.metricLabels.duty, value: formatDuration(month.dutyMin) },
          { label: TOTALS_STRINGS.nightFlight, value: formatDuration(month.nightFlightMin) },
          { label: TOTALS_STRINGS.earlyMornings, value: String(earlyMornings.epochDays.length) },
        ]}
      />
    </ResultCard>
  );
}

function formatLeastRemaining(usages: readonly LimitUsage[]): string {
  const remainingMin = Math.min(...usages.map(({ latest }) => latest.maxRemainingMin));
  return formatDuration(Math.max(0, remainingMin));
}

function MonthAction({
  onPress,
  ...actionProps
}: Pick<IconActionProps, 'icon' | 'label'> & { onPress?(): void }): ReactElement {
  return (
    <IconAction
      {...actionProps}
      color="onResultCard"
      disabled={!onPress}
      onPress={() => onPress?.()}
    />
  );
}
