import { type ReactElement, useState } from 'react';
import { LoadingState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { PayableBreakdown } from '@/components/logbook/PayableBreakdown';
import { ResultCard, ResultHeadline } from '@/components/results/ResultCard';
import { MonthSwitcher } from '@/components/roster/MonthSwitcher';
import { RosterFailureBanner } from '@/components/storage/RosterFailureBanner';
import { LEG_LOG_STRINGS } from '@/constants/strings/legLog';
import { PAYABLE_STRINGS as STRINGS } from '@/constants/strings/logbook';
import { formatDuration } from '@/domain/time/typedTime';
import { usePayableHours } from '@/hooks/logbook/usePayableHours';
import type { ScreenProps } from '@/hooks/useAppNavigation';

export function PayableHoursScreen({ route }: ScreenProps<'PayableHours'>): ReactElement {
  const [month, setMonth] = useState(route.params.month);
  const { roster, hours, isMonthOver } = usePayableHours(month);
  return (
    <Screen title={STRINGS.title}>
      <ResultCard label={<MonthSwitcher month={month} onChange={setMonth} />}>
        <ResultHeadline
          value={hours ? formatDuration(hours.totalMin) : LEG_LOG_STRINGS.noFigure}
          caption={isMonthOver ? STRINGS.caption : STRINGS.captionSoFar}
        />
      </ResultCard>
      {roster.status === 'loading' && <LoadingState />}
      {roster.status === 'failed' && <RosterFailureBanner roster={roster} />}
      {hours && <PayableBreakdown hours={hours} />}
    </Screen>
  );
}
