import type { ReactElement } from 'react';
import { LoadFailedState, LoadingState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { CareerGroups, OpeningBalanceList } from '@/components/logbook/CareerSections';
import { TotalStats } from '@/components/logbook/TotalStats';
import { ResultCard, ResultHeadline } from '@/components/results/ResultCard';
import { RosterFailureBanner } from '@/components/storage/RosterFailureBanner';
import { LEG_LOG_STRINGS } from '@/constants/strings/legLog';
import { CAREER_STRINGS as STRINGS } from '@/constants/strings/logbook';
import { toCareerPart } from '@/domain/logbook/careerTotals';
import { sumTotals } from '@/domain/logbook/logTotals';
import { formatDuration } from '@/domain/time/typedTime';
import { useStores } from '@/hooks/appContext';
import { useFlownCareer } from '@/hooks/logbook/useFlownCareer';
import { useLoadedStore } from '@/hooks/useLoadedStore';

export function CareerScreen(): ReactElement {
  const { roster, parts: flownParts } = useFlownCareer();
  const balances = useLoadedStore(useStores().openingBalances);

  function renderContent(): ReactElement {
    if (roster.status === 'failed') return <RosterFailureBanner roster={roster} />;
    // A total that lacks an unread balance would be wrong.
    if (balances.status === 'failed' || balances.unreadCount > 0) {
      return <LoadFailedState onRetry={balances.load} />;
    }
    if (!flownParts || balances.status === 'loading') return <LoadingState />;
    const parts = [...balances.items.map(toCareerPart), ...flownParts];
    const totals = sumTotals(parts);
    return (
      <>
        <ResultCard label={STRINGS.total}>
          <ResultHeadline
            value={formatDuration(totals.blockMin)}
            caption={LEG_LOG_STRINGS.blockCaption}
          />
          <TotalStats totals={totals} hasBalance={balances.items.length > 0} />
        </ResultCard>
        <OpeningBalanceList balances={balances.items} />
        {parts.length > 0 && <CareerGroups parts={parts} />}
      </>
    );
  }

  return <Screen title={STRINGS.title}>{renderContent()}</Screen>;
}
