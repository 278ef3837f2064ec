import type { ReactElement } from 'react';
import { Banner } from '@/components/primitives/Banner';
import { CardText, ResultBadge, ResultCard, ResultStats } from '@/components/results/ResultCard';
import { RosterTimeline } from '@/components/roster/RosterTimeline';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { TODAY_STRINGS as STRINGS } from '@/constants/strings/today';
import { MINUTES_PER_HOUR } from '@/constants/time';
import type { ZoneClock } from '@/domain/time/clockDisplay';
import { toEpochMin } from '@/domain/time/instant';
import type { OpenState } from '@/domain/today/dayState';
import { useSettings } from '@/hooks/settings/useSettings';
import { useNowMin } from '@/hooks/time/useNowMin';
import { selectInterruptionAction } from '@/hooks/today/selectInterruptionAction';
import { useDutyActions } from '@/hooks/today/useDayActions';
import { useLiveClock } from '@/hooks/today/useLiveClock';
import { CardActions } from './CardActions';
import { createLimitStats, createNextReportStat } from './cardParts';
import { CutoffCountdownBadge } from './Countdown';
import { CutoffHeadline, getHeadlineCutoffUtc, StatutoryCutoffNote } from './CutoffHeadline';
import { InterruptionNote } from './InterruptionNote';

/** The extension is mentioned from this long before the cut-off. */
const EXTENSION_LEAD_MIN = MINUTES_PER_HOUR;

/** A flying duty whose remaining legs are not entered: its latest cut-off, with a countdown. */
export function OpenDutyCard({ state }: { state: OpenState }): ReactElement {
  const { entry, forecast, result, isInterruptionRunning } = state;
  const clock = useLiveClock(result.endTimeZone);
  const actions = useDutyActions(entry, result, forecast);
  const cutoffUtc = getHeadlineCutoffUtc(state, result);
  // The other figures are the law's, and do not hold for the operator's later cut-off.
  const isOperatorCutoff = cutoffUtc !== state.cutoffUtc;
  const isWithinDailyLimit = cutoffUtc === result.latestCutoffUtc && (result.marginMin ?? 0) >= 0;
  const limitStats = isOperatorCutoff ? [] : createLimitStats(result);
  const isNextReportKnown = !isOperatorCutoff || !result.isEndAssumed;
  const stats = [
    ...limitStats,
    ...(isNextReportKnown ? [createNextReportStat(result, clock)] : []),
  ];
  return (
    <ResultCard
      label={cutoffUtc ? STRINGS.cutoffBy : STRINGS.dutyInProgress}
      aside={
        cutoffUtc ? (
          <CutoffCountdownBadge cutoffUtc={cutoffUtc} />
        ) : (
          <ResultBadge tone="error" text={STRINGS.outOfLimit} />
        )
      }
    >
      <CutoffHeadline cutoff={state} result={result} clock={clock} />
      <RuleSetName state={state} />
      {isWithinDailyLimit && (
        <RosterTimeline hasNowMarker entry={forecast} duty={result} formatTime={clock.formatTime} />
      )}
      <StatutoryCutoffNote cutoff={state} result={result} clock={clock} />
      <InterruptionNote state={state} clock={clock} />
      {!isOperatorCutoff && <ExtensionNote state={state} clock={clock} />}
      {stats.length > 0 && <ResultStats stats={stats} />}
      <CardActions
        primary={isInterruptionRunning ? actions.endInterruption : actions.endDuty}
        secondary={{ ...actions.addLeg, label: STRINGS.addLegShort }}
        menu={[
          isInterruptionRunning && actions.endDuty,
          selectInterruptionAction(state, actions),
          actions.copySummary,
          actions.openEntry,
          entry.activities.length === 0 && actions.stopTracking,
        ]}
      />
    </ResultCard>
  );
}

/** Names the rule set of a duty that was tracked under another one than the profile's. */
function RuleSetName({ state: { result } }: { state: OpenState }): ReactElement | null {
  const { applicableRegulation } = useSettings();
  if (!result.operatorCutoffUtc && result.regulation === applicableRegulation) return null;
  const name = result.operatorCutoffUtc
    ? SETTINGS_STRINGS.ruleProfiles.operator
    : SETTINGS_STRINGS.regulations[result.regulation];
  return <CardText variant="bodySmall">{STRINGS.formatRuleSet(name)}</CardText>;
}

function ExtensionNote(props: { state: OpenState; clock: ZoneClock }): ReactElement | null {
  const { cutoffUtc, extendedCutoffUtc } = props.state;
  const nowMin = useNowMin();
  if (!cutoffUtc || !extendedCutoffUtc || toEpochMin(cutoffUtc) - nowMin >= EXTENSION_LEAD_MIN) {
    return null;
  }
  const message =
    extendedCutoffUtc > cutoffUtc
      ? STRINGS.formatExtendedCutoff(props.clock.formatTime(extendedCutoffUtc))
      : DUTY_RESULT_STRINGS.extensionGainsNothing;
  return <Banner tone="warning" icon="account-tie-hat" message={message} />;
}
