import type { ReactElement } from 'react';
import { Banner } from '@/components/primitives/Banner';
import { CardText, ResultCard, ResultHeadline, ResultStats } from '@/components/results/ResultCard';
import { RosterTimeline } from '@/components/roster/RosterTimeline';
import { MarginBadge } from '@/components/roster/StatusBadges';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { INTERRUPTION_STRINGS } from '@/constants/strings/limitSteps';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import { TIME_STRINGS } from '@/constants/strings/time';
import { listLegs } from '@/domain/roster/entries';
import type { DutyResult, InterruptionResult } from '@/domain/roster/results';
import { formatClockCaption } from '@/domain/time/clockDisplay';
import { formatDuration } from '@/domain/time/typedTime';
import { useRosterClockDisplay } from '@/hooks/roster/useRosterChoices';
import type { DutyEntry } from '@/models/roster';
import { OverdueLegNote } from './OverdueLegNote';

/** A duty's latest cut-off and margin, or its end where it has no limit. */
export function DutyCard({ entry, duty }: { entry: DutyEntry; duty: DutyResult }): ReactElement {
  const { latestCutoffUtc, lastLegFits, marginMin } = duty;
  const clock = useRosterClockDisplay(duty.endTimeZone, entry.reportUtc);
  const headlineUtc = latestCutoffUtc ?? duty.endUtc;
  const formatLimit = (limitMin: number | null): string | undefined =>
    limitMin === null ? undefined : STRINGS.formatOfLimit(formatDuration(limitMin));
  const stats = [
    {
      label: DUTY_RESULT_STRINGS.duty,
      value: duty.isEndAssumed ? '–' : formatDuration(duty.countedMin),
      detail: formatLimit(duty.maxDutyMin),
    },
    ...(duty.flightMin > 0
      ? [{ label: STRINGS.measures.flight, value: formatDuration(duty.flightMin) }]
      : []),
    { label: DUTY_RESULT_STRINGS.minimumRest, value: formatDuration(duty.restMin) },
  ];
  return (
    <ResultCard
      label={latestCutoffUtc ? DUTY_RESULT_STRINGS.latestCutoff : STRINGS.dutyEnd}
      aside={marginMin !== null && <MarginBadge marginMin={marginMin} />}
    >
      {latestCutoffUtc && !lastLegFits ? (
        <>
          <ResultHeadline value={TIME_STRINGS.emptyFigure} />
          <Banner tone="error" message={STRINGS.lastLegDoesNotFit} />
        </>
      ) : (
        <>
          <ResultHeadline
            value={clock.formatDigits(headlineUtc)}
            suffix={clock.formatDayOffset(headlineUtc)}
            caption={formatClockCaption(clock, headlineUtc)}
          />
          <RosterTimeline
            hasNowMarker
            entry={entry}
            duty={duty}
            highlightedLeg={listLegs(entry).at(-1)}
          />
        </>
      )}
      <OverdueLegNote entry={entry} />
      {duty.interruption && <InterruptionNote {...duty.interruption} />}
      <ResultStats stats={stats} />
    </ResultCard>
  );
}

/** The accommodation that the interruption's credit depends on, or why there is no credit. */
function InterruptionNote({ rejection, accommodation }: InterruptionResult): ReactElement {
  return rejection ? (
    <Banner tone="warning" message={INTERRUPTION_STRINGS.rejections[rejection]} />
  ) : (
    <CardText variant="bodySmall">{`${STRINGS.interruption}. ${INTERRUPTION_STRINGS.accommodations[accommodation]}`}</CardText>
  );
}
