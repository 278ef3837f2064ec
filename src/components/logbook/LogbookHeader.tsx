import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/primitives/Chip';
import { ResultCard, ResultHeadline } from '@/components/results/ResultCard';
import { ClockChip } from '@/components/roster/form/ClockChip';
import { MonthSwitcher } from '@/components/roster/MonthSwitcher';
import { LEG_LOG_STRINGS } from '@/constants/strings/legLog';
import {
  CAREER_STRINGS,
  LOGBOOK_STRINGS as STRINGS,
  PAYABLE_STRINGS,
  RECENCY_STRINGS,
} from '@/constants/strings/logbook';
import type { LogTotals } from '@/domain/logbook/logTotals';
import type { CalendarMonth } from '@/domain/time/calendarMonth';
import { formatDuration } from '@/domain/time/typedTime';
import { useRosterChoices } from '@/hooks/roster/useRosterChoices';
import { useSettings } from '@/hooks/settings/useSettings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRememberedChoices } from '@/hooks/useRememberedChoices';
import { TotalStats } from './TotalStats';

interface LogbookHeaderProps {
  month: CalendarMonth;
  /** Null while the month is unread. */
  totals: LogTotals | null;
  onMonthChange(month: CalendarMonth): void;
}

/** The month's totals, and the links to the other parts of the logbook. */
export function LogbookHeader({ month, totals, onMonthChange }: LogbookHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const { crewRole } = useSettings();
  const { clock } = useRosterChoices();
  const [, updateChoices] = useRememberedChoices('roster');
  const hasLegs = totals !== null && totals.legCount > 0;
  return (
    <View className="gap-1">
      <ResultCard label={<MonthSwitcher month={month} onChange={onMonthChange} />}>
        <ResultHeadline
          value={totals ? formatDuration(totals.blockMin) : LEG_LOG_STRINGS.noFigure}
          caption={totals ? STRINGS.formatBlockCaption(totals.legCount) : undefined}
        />
        {hasLegs && <TotalStats totals={totals} />}
      </ResultCard>
      <View className="-mb-1">
        <ChipRow>
          <Chip isLink label={CAREER_STRINGS.title} onPress={() => navigation.navigate('Career')} />
          {crewRole === 'flight' && (
            <Chip
              isLink
              label={RECENCY_STRINGS.shortTitle}
              onPress={() => navigation.navigate('Recency')}
            />
          )}
          <Chip
            isLink
            label={PAYABLE_STRINGS.shortTitle}
            onPress={() => navigation.navigate('PayableHours', { month })}
          />
          {hasLegs && (
            <ClockChip
              clock={clock}
              onChange={(nextClock) => updateChoices({ clock: nextClock })}
            />
          )}
        </ChipRow>
      </View>
    </View>
  );
}
