import isEqual from 'fast-deep-equal';
import { memo, type ReactElement, type ReactNode } from 'react';
import { LoadingState } from '@/components/layouts/EmptyState';
import { Banner } from '@/components/primitives/Banner';
import { RosterFailureBanner } from '@/components/storage/RosterFailureBanner';
import { TODAY_STRINGS } from '@/constants/strings/today';
import type { DayState, Today } from '@/domain/today/dayState';
import { type TodayView, useToday } from '@/hooks/today/useToday';
import { EntryCard, GroundCard } from './EntryCards';
import { FindingAlerts } from './FindingAlerts';
import { LegCard } from './LegCard';
import { ReserveCard, StandbyCard } from './OnCallCards';
import { OpenDutyCard } from './OpenDutyCard';
import { RestCard } from './RestCard';
import { UpcomingCard } from './UpcomingCard';

/**
 * The current or next entry of the roster, above `children`. They wait for the roster too, since a
 * card that came later would move them during a tap.
 */
export function TodayCard({ children }: { children: ReactNode }): ReactElement {
  const view = useToday();
  if (view.status === 'loading') return <LoadingState />;
  return (
    <>
      <TodayResult view={view} />
      {children}
    </>
  );
}

function TodayResult({ view }: { view: TodayView }): ReactElement | null {
  if (view.status === 'failed') return <RosterFailureBanner roster={view} />;
  if (view.status === 'unknownTimeZone') {
    return <Banner tone="error" message={TODAY_STRINGS.formatUnknownTimeZone(view.timeZone)} />;
  }
  return view.status === 'loaded' && view.today ? <TodayContent {...view.today} /> : null;
}

/** `Today` is derived again each minute, and is usually equal to the one before. */
const TodayContent = memo(function TodayContent({ state, findings }: Today): ReactElement {
  return (
    <>
      <StateCard state={state} />
      <FindingAlerts findings={findings} />
    </>
  );
}, isEqual);

function StateCard({ state }: { state: DayState }): ReactElement {
  switch (state.phase) {
    case 'upcoming':
      return <UpcomingCard state={state} />;
    case 'standby':
      return <StandbyCard state={state} />;
    case 'reserve':
      return <ReserveCard state={state} />;
    case 'leg':
      return <LegCard state={state} />;
    case 'open':
      return <OpenDutyCard state={state} />;
    case 'ground':
      return <GroundCard state={state} />;
    case 'rest':
      return <RestCard state={state} />;
    default:
      return <EntryCard state={state} />;
  }
}
