import type { ReactElement, ReactNode } from 'react';
import { CardText, ResultCard, ResultStats } from '@/components/results/ResultCard';
import { ROSTER_STRINGS } from '@/constants/strings/roster';
import { TODAY_STRINGS as STRINGS } from '@/constants/strings/today';
import type { CallForecast, ReserveState, StandbyState } from '@/domain/today/dayState';
import { useDutyActions, useEntryActions, useStandbyCall } from '@/hooks/today/useDayActions';
import { useLiveClock } from '@/hooks/today/useLiveClock';
import { CardActions } from './CardActions';
import { createDurationStat } from './cardParts';
import { CutoffHeadline } from './CutoffHeadline';

export function StandbyCard({ state: { entry, call } }: { state: StandbyState }): ReactElement {
  const { openEntry } = useEntryActions(entry);
  return (
    <OnCallCard kind="standby" endUtc={entry.endUtc} call={call}>
      <CardActions primary={useStandbyCall(entry)} secondary={openEntry} />
    </OnCallCard>
  );
}

export function ReserveCard({ state }: { state: ReserveState }): ReactElement {
  const { entry, result, call } = state;
  const actions = useDutyActions(entry, result);
  return (
    <OnCallCard kind="reserve" endUtc={result.endUtc} call={call}>
      <CardActions
        primary={actions.callFromReserve}
        secondary={actions.openEntry}
        menu={[actions.endDuty, actions.copySummary]}
      />
    </OnCallCard>
  );
}

interface OnCallCardProps {
  kind: 'standby' | 'reserve';
  endUtc: string;
  call: CallForecast;
  children: ReactNode;
}

/** The latest cut-off of the duty that a call would start now. */
function OnCallCard({ kind, endUtc, call, children }: OnCallCardProps): ReactElement {
  const { result, reportUtc } = call;
  const clock = useLiveClock(result.startTimeZone);
  return (
    <ResultCard label={STRINGS.calledNow}>
      <CutoffHeadline cutoff={call} result={result} clock={clock} />
      <CardText variant="bodySmall">{STRINGS.callAssumptions[kind]}</CardText>
      <ResultStats
        stats={[
          {
            label: STRINGS.formatUntil(ROSTER_STRINGS.dayKinds[kind]),
            value: clock.formatTime(endUtc),
          },
          { label: STRINGS.stats.report, value: clock.formatTime(reportUtc) },
          ...createDurationStat(STRINGS.stats.maxDuty, result.maxDutyMin),
        ]}
      />
      {children}
    </ResultCard>
  );
}
