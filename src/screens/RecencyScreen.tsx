import type { ReactElement } from 'react';
import { EmptyState, LoadingState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { Footnote } from '@/components/layouts/Section';
import { AircraftClassList } from '@/components/logbook/AircraftClassList';
import { RecencyCard } from '@/components/logbook/RecencyCard';
import { Banner } from '@/components/primitives/Banner';
import { RosterFailureBanner } from '@/components/storage/RosterFailureBanner';
import { RECENCY_STRINGS as STRINGS } from '@/constants/strings/logbook';
import { RECENCY_DAY_COUNT, RECENCY_EVENT_COUNT } from '@/domain/logbook/recency';
import { useRecency } from '@/hooks/logbook/useRecency';

export function RecencyScreen(): ReactElement {
  const view = useRecency();
  const { roster, ratings, untypedLegCount, todayEpochDay } = view;

  function renderRatings(): ReactElement {
    if (roster.status === 'failed') return <RosterFailureBanner roster={roster} />;
    if (!ratings) return <LoadingState />;
    if (ratings.length === 0) {
      return (
        <EmptyState
          icon="airplane-landing"
          title={STRINGS.emptyTitle}
          message={STRINGS.emptyMessage}
        />
      );
    }
    return (
      <>
        {ratings.map((recency) => (
          <RecencyCard key={recency.rating} recency={recency} todayEpochDay={todayEpochDay} />
        ))}
        <AircraftClassList view={view} />
      </>
    );
  }

  return (
    <Screen title={STRINGS.title}>
      {renderRatings()}
      {untypedLegCount > 0 && (
        <Banner tone="info" message={STRINGS.formatUntyped(untypedLegCount)} />
      )}
      <Footnote>{STRINGS.formatRule(RECENCY_EVENT_COUNT, RECENCY_DAY_COUNT)}</Footnote>
      <Footnote>{STRINGS.notChecked}</Footnote>
    </Screen>
  );
}
