import type { ReactElement, ReactNode } from 'react';
import { ResultCard, type ResultStat, ResultStats } from '@/components/results/ResultCard';
import { ROSTER_STRINGS } from '@/constants/strings/roster';
import { TODAY_STRINGS as STRINGS } from '@/constants/strings/today';
import { getEntryStartUtc } from '@/domain/roster/entries';
import type { DutyResult } from '@/domain/roster/results';
import type { ClockDisplay } from '@/domain/time/clockDisplay';
import { toEpochMin } from '@/domain/time/instant';
import { formatDuration } from '@/domain/time/typedTime';
import type { RestState } from '@/domain/today/dayState';
import { useSettings } from '@/hooks/settings/useSettings';
import { useDutyActions } from '@/hooks/today/useDayActions';
import { useLiveClock } from '@/hooks/today/useLiveClock';
import type { DutyEntry } from '@/models/roster';
import { AssumedLegQuestion } from './AssumedLegQuestion';
import { CardActions } from './CardActions';
import { CountdownHeadline } from './Countdown';

/** The time until the earliest report, after a duty or an uncalled standby. */
export function RestCard({ state }: { state: RestState }): ReactElement {
  const { entry, result, earliestReportUtc } = state;
  const { baseTimeZone } = useSettings();
  const clock = useLiveClock(result?.endTimeZone ?? baseTimeZone);
  return (
    <ResultCard label={STRINGS.rest}>
      <CountdownHeadline
        untilUtc={earliestReportUtc}
        caption={STRINGS.formatRestEnd(clock.formatZonedTime(earliestReportUtc))}
      />
      <ResultStats stats={createStats(state, clock)} />
      {entry.kind === 'duty' && result && <DutyControls {...{ state, entry, result, clock }} />}
    </ResultCard>
  );
}

interface DutyControlsProps {
  state: RestState;
  entry: DutyEntry;
  result: DutyResult;
  clock: ClockDisplay;
}

function DutyControls({ state, entry, result, clock }: DutyControlsProps): ReactNode {
  const { unconfirmedLeg, isRecent } = state;
  const actions = useDutyActions(entry, result);
  return (
    <>
      <CardActions
        secondary={actions.copySummary}
        menu={[isRecent && actions.addLeg, actions.edit, actions.openEntry]}
      />
      {unconfirmedLeg && (
        <AssumedLegQuestion
          assumedLeg={unconfirmedLeg}
          actions={isRecent ? actions : undefined}
          clock={clock}
        />
      )}
    </>
  );
}

function createStats(state: RestState, clock: ClockDisplay): ResultStat[] {
  const { result, nextEntry, startUtc, earliestReportUtc } = state;
  const restMin = toEpochMin(earliestReportUtc) - toEpochMin(startUtc);
  const stats: ResultStat[] = [
    { label: STRINGS.stats.minimumRest, value: formatDuration(restMin) },
  ];
  if (result) {
    const { countedMin, maxDutyMin } = result;
    stats.unshift({
      label: STRINGS.stats.duty,
      value: formatDuration(countedMin),
      detail: maxDutyMin ? ROSTER_STRINGS.formatOfLimit(formatDuration(maxDutyMin)) : undefined,
    });
  }
  if (nextEntry) {
    stats.push({
      label: nextEntry.kind === 'duty' ? STRINGS.stats.report : ROSTER_STRINGS.dayKinds.standby,
      value: clock.formatTime(getEntryStartUtc(nextEntry)),
    });
  }
  return stats;
}
