import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardText, ResultBadge, ResultCard } from '@/components/results/ResultCard';
import { MonthSwitcher } from '@/components/roster/MonthSwitcher';
import { TIME_STRINGS } from '@/constants/strings/time';
import { TOTALS_STRINGS as STRINGS } from '@/constants/strings/totals';
import type { CalendarMonth } from '@/domain/time/calendarMonth';
import { formatDuration } from '@/domain/time/typedTime';
import { type Hours, MEASURES, type Totals } from '@/domain/totals/calculateTotals';
import { describeExcess, findFirstExcess } from './describeUsage';

interface MonthCardProps {
  month: CalendarMonth;
  onMonthChange(month: CalendarMonth): void;
  /** Null while the month is not read. */
  totals: Totals | null;
}

/** The month's performed and planned hours, the balance, and the first day above a limit. */
export function MonthCard({ month, onMonthChange, totals }: MonthCardProps): ReactElement {
  const excess = totals && findFirstExcess(totals);
  return (
    <ResultCard label={<MonthSwitcher month={month} onChange={onMonthChange} />}>
      <View className="mt-1 flex-row gap-3">
        {MEASURES.map((measure) => (
          <MonthFigure
            key={measure}
            label={STRINGS.performedMeasures[measure]}
            hours={totals?.[measure]}
          />
        ))}
      </View>
      {excess && (
        <View className="flex-row">
          <ResultBadge tone={excess.tone} text={describeExcess(excess, totals.today)} />
        </View>
      )}
      {totals?.isCurrentMonth && <Balance totals={totals} />}
    </ResultCard>
  );
}

function MonthFigure({ label, hours }: { label: string; hours: Hours | undefined }): ReactElement {
  return (
    <View accessible testID={`stat-${label}`} className="flex-1">
      <CardText variant="bodySmall">{label}</CardText>
      <CardText variant="displaySmall" maxFontSizeMultiplier={1.1}>
        {hours ? formatDuration(hours.performedMin) : TIME_STRINGS.emptyFigure}
      </CardText>
      {hours && hours.plannedMin > 0 && (
        <CardText variant="bodySmall">
          {STRINGS.formatPlanned(formatDuration(hours.plannedMin))}
        </CardText>
      )}
    </View>
  );
}

function Balance({ totals }: { totals: Totals }): ReactElement {
  return (
    <View testID="balance" className="border-t border-resultCardLine pt-2">
      <CardText variant="bodySmall">{STRINGS.balance}</CardText>
      <View className="flex-row flex-wrap gap-x-3">
        {MEASURES.map((measure) => {
          const { balanceMin } = totals[measure];
          const amount =
            balanceMin === null ? STRINGS.incompleteBalance : formatDuration(balanceMin);
          return (
            <CardText key={measure} variant="titleSmall" className="min-w-[48%]">
              {STRINGS.formatBalance(STRINGS.measures[measure], amount)}
            </CardText>
          );
        })}
      </View>
    </View>
  );
}
