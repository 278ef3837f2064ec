import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Footnote } from '@/components/layouts/Section';
import { DayColumn } from '@/components/lists/DayColumn';
import { AppText } from '@/components/primitives/AppText';
import { LOGBOOK_STRINGS as STRINGS } from '@/constants/strings/logbook';
import type { LogbookDay } from '@/domain/logbook/logbookDays';
import { formatDuration } from '@/domain/time/typedTime';
import { useSettings } from '@/hooks/settings/useSettings';
import { describeAirTime, describeConditions } from './describeTotals';
import { joinFacts } from './joinFacts';
import { LogbookLegRow } from './LogbookLegRow';

/** A date's legs, and their subtotal when there are several. */
export function LogbookDayCard({ day }: { day: LogbookDay }): ReactElement {
  const { epochDay, legs, totals } = day;
  const { crewRole } = useSettings();
  const subtotalParts = [
    STRINGS.formatLegCount(totals.legCount),
    describeAirTime(totals),
    ...describeConditions(totals, crewRole),
  ];
  return (
    <View className="mt-2 flex-row items-start overflow-hidden rounded-xl bg-surface">
      <View className="pt-2.5">
        <DayColumn epochDay={epochDay} />
      </View>
      <View className="flex-1">
        {legs.map((flownLeg, index) => (
          <View
            key={`${flownLeg.duty.id} ${flownLeg.leg.startUtc}`}
            className={`border-outlineVariant ${index > 0 ? 'border-t' : ''}`}
          >
            <LogbookLegRow flownLeg={flownLeg} epochDay={epochDay} />
          </View>
        ))}
        {legs.length > 1 && (
          <View
            accessible
            testID="day-subtotal"
            className="flex-row items-center gap-3 border-t border-outlineVariant px-3 py-2"
          >
            <View className="flex-1">
              <Footnote>{joinFacts(subtotalParts)}</Footnote>
            </View>
            <AppText variant="titleMedium" color="primary">
              {formatDuration(totals.blockMin)}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}
