import { type ReactElement, useState } from 'react';
import { EmptyState, LoadingState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { UnknownZoneBanner } from '@/components/settings/UnknownZoneBanner';
import { RosterFailureBanner } from '@/components/storage/RosterFailureBanner';
import { MonthCard } from '@/components/totals/MonthCard';
import { MonthTotals } from '@/components/totals/MonthTotals';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { PRIOR_HOURS_STRINGS, TOTALS_STRINGS as STRINGS } from '@/constants/strings/totals';
import { type CalendarMonth, getMonthOfDay } from '@/domain/time/calendarMonth';
import { useRosterToday } from '@/hooks/roster/useRosterToday';
import { useTotals } from '@/hooks/totals/useTotals';
import { type ScreenProps, useAppNavigation } from '@/hooks/useAppNavigation';

export function TotalsScreen({ route, navigation }: ScreenProps<'Totals'>): ReactElement {
  const currentMonth = getMonthOfDay(useRosterToday());
  const [month, setMonth] = useState(route.params?.month ?? currentMonth);
  const priorHoursAction = {
    icon: 'calendar-edit',
    label: PRIOR_HOURS_STRINGS.title,
    onPress: () => navigation.navigate('PriorHours'),
  } as const;
  return (
    <Screen title={STRINGS.title} actions={[priorHoursAction]}>
      <TotalsContent month={month} onMonthChange={setMonth} />
    </Screen>
  );
}

interface TotalsContentProps {
  month: CalendarMonth;
  onMonthChange(month: CalendarMonth): void;
}

function TotalsContent(props: TotalsContentProps): ReactElement {
  const navigation = useAppNavigation();
  const state = useTotals(props.month);
  if (state.status === 'needsRegulation') {
    return (
      <EmptyState
        icon="scale-balance"
        title={STRINGS.regulationTitle}
        message={STRINGS.regulationMessage}
        action={{
          label: SETTINGS_STRINGS.chooseRegulation,
          onPress: () => navigation.navigate('Profile'),
        }}
      />
    );
  }
  if (state.status === 'empty') {
    return (
      <EmptyState
        icon="chart-bar"
        title={STRINGS.emptyTitle}
        message={STRINGS.emptyMessage}
        action={{
          label: STRINGS.emptyAction,
          onPress: () => navigation.popTo('Tabs', { screen: 'Roster' }),
        }}
      />
    );
  }
  if (state.status === 'unknownTimeZone') return <UnknownZoneBanner />;
  // The card stays mounted, so its arrows work while a month loads or cannot be read.
  return (
    <>
      <MonthCard {...props} totals={state.status === 'ready' ? state.totals : null} />
      {state.status === 'ready' && <MonthTotals totals={state.totals} />}
      {state.status === 'failed' && <RosterFailureBanner roster={state} />}
      {state.status === 'loading' && <LoadingState />}
    </>
  );
}
