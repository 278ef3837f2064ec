import type { ReactElement } from 'react';
import { ResultCard, type ResultStat, ResultStats } from '@/components/results/ResultCard';
import { RouteText } from '@/components/roster/RouteText';
import { TODAY_STRINGS as STRINGS } from '@/constants/strings/today';
import { listLegs } from '@/domain/roster/entries';
import type { ClockDisplay } from '@/domain/time/clockDisplay';
import type { UpcomingState } from '@/domain/today/dayState';
import { useClockDisplay } from '@/hooks/time/useClockDisplay';
import { useDutyActions } from '@/hooks/today/useDayActions';
import { useRelativeDay } from '@/hooks/today/useRelativeDay';
import { CardActions } from './CardActions';
import { BindingLimit, createLimitStats, TimeHeadline } from './cardParts';
import { StartCountdownBadge } from './Countdown';
import { getHeadlineCutoffUtc, StatutoryCutoffNote } from './CutoffHeadline';
import { InterruptionNote } from './InterruptionNote';

/** The next duty: its report, its latest cut-off and its first leg. Days count from its report. */
export function UpcomingCard({ state }: { state: UpcomingState }): ReactElement {
  const { entry, result, cutoffUtc, bindingLimit } = state;
  const clock = useClockDisplay(result.startTimeZone, entry.reportUtc);
  const day = useRelativeDay(entry.reportUtc, clock.timeZone);
  const actions = useDutyActions(entry, result);
  const isTracked = entry.summary !== undefined && entry.activities.length === 0;
  return (
    <ResultCard
      label={STRINGS.formatUpcoming(day)}
      aside={<StartCountdownBadge startUtc={entry.reportUtc} />}
    >
      <TimeHeadline utc={entry.reportUtc} clock={clock} />
      {bindingLimit && cutoffUtc !== result.latestCutoffUtc && (
        <BindingLimit check={bindingLimit} />
      )}
      <StatutoryCutoffNote cutoff={state} result={result} clock={clock} />
      <InterruptionNote state={state} clock={clock} />
      <ResultStats stats={createStats(state, clock)} />
      <CardActions
        secondary={isTracked ? actions.addLeg : actions.openEntry}
        menu={[
          !isTracked && actions.addLeg,
          isTracked && actions.openEntry,
          actions.edit,
          actions.copySummary,
          isTracked && actions.stopTracking,
        ]}
      />
    </ResultCard>
  );
}

function createStats(state: UpcomingState, clock: ClockDisplay): ResultStat[] {
  const { entry, result } = state;
  if (result.noCutoffReason === 'noLegs') {
    return [
      { label: STRINGS.stats.end, value: clock.formatTime(result.endUtc) },
      { label: STRINGS.stats.nextReport, value: clock.formatTime(result.earliestNextReportUtc) },
    ];
  }
  const cutoffUtc = getHeadlineCutoffUtc(state, result);
  const cutoffStat = {
    label: STRINGS.stats.cutoffBy,
    value: cutoffUtc ? clock.formatTime(cutoffUtc) : STRINGS.noCutoffShort,
  };
  const [firstLeg] = listLegs(entry);
  if (!firstLeg) return [cutoffStat, ...createLimitStats(result)];
  return [
    {
      label: STRINGS.stats.firstLeg,
      value: <RouteText leg={firstLeg} variant="titleLarge" color="onResultCard" />,
    },
    { label: STRINGS.stats.offBlock, value: clock.formatTime(firstLeg.startUtc) },
    cutoffStat,
  ];
}
