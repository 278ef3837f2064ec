import type { ReactElement } from 'react';
import { Banner } from '@/components/primitives/Banner';
import { INTERRUPTION_STRINGS } from '@/constants/strings/limitSteps';
import { TIME_STRINGS } from '@/constants/strings/time';
import { TODAY_STRINGS as STRINGS } from '@/constants/strings/today';
import { listLegs } from '@/domain/roster/entries';
import { isAirlineOperation } from '@/domain/rules/ruleSet';
import { getRuleSet } from '@/domain/rules/ruleSets';
import { describeCondition } from '@/domain/rules/ruleTexts';
import type { ZoneClock } from '@/domain/time/clockDisplay';
import type { DutyForecast } from '@/domain/today/dayState';
import type { RequiredInterruption } from '@/domain/today/planDeparture';
import { useSettings } from '@/hooks/settings/useSettings';
import type { AppSettings } from '@/models/settings';
import type { Period } from '@/models/time';

interface InterruptionNoteProps {
  state: DutyForecast;
  /** The interruption that a latest off-block relies on. Null when it relies on no pending one. */
  required?: RequiredInterruption | null;
  clock: ZoneClock;
}

/** Says whether the headline relies on an interruption, and the accommodation that it needs. */
export function InterruptionNote(props: InterruptionNoteProps): ReactElement | null {
  const settings = useSettings();
  const description = describeInterruption(props);
  if (!description) return null;
  const message = isLocationAssumed(props.state, settings)
    ? `${description} ${describeCondition('breakAwayFromBase')}`
    : description;
  return <Banner tone="info" icon="bed-outline" message={message} />;
}

/** Without a leg, the roster cannot check that the interruption is away from the base. */
function isLocationAssumed({ forecast, result }: DutyForecast, settings: AppSettings): boolean {
  const ruleSet = getRuleSet(result.regulation);
  const rule = ruleSet.getInterruptionRule(isAirlineOperation(ruleSet, settings));
  return rule?.needsAwayFromBase === true && listLegs(forecast).length === 0;
}

export function describeRequiredInterruption(
  interruption: RequiredInterruption,
  clock: ZoneClock,
): string {
  const condition = INTERRUPTION_STRINGS.accommodations[interruption.accommodation];
  return `${STRINGS.formatRequiredInterruption(formatPeriod(interruption, clock))} ${condition}`;
}

function describeInterruption({ state, required, clock }: InterruptionNoteProps): string | null {
  const { forecast, result, isInterruptionRunning } = state;
  if (required) return describeRequiredInterruption(required, clock);
  if (!forecast.interruption || !result.interruption) return null;

  const { rejection, accommodation } = result.interruption;
  if (!rejection)
    return describeRequiredInterruption({ ...forecast.interruption, accommodation }, clock);
  const sentences = [
    isInterruptionRunning
      ? STRINGS.formatRunningInterruption(clock.formatTime(forecast.interruption.fromUtc))
      : STRINGS.formatInterruption(formatPeriod(forecast.interruption, clock)),
    // A running interruption that is too short may yet count, so its condition already applies.
    isInterruptionRunning && rejection === 'tooShort'
      ? `${STRINGS.interruptionNotYetCounted} ${INTERRUPTION_STRINGS.accommodations[accommodation]}`
      : INTERRUPTION_STRINGS.rejections[rejection],
  ];
  return sentences.join(' ');
}

function formatPeriod({ fromUtc, toUtc }: Period, clock: ZoneClock): string {
  return TIME_STRINGS.formatPeriod(clock.formatTime(fromUtc), clock.formatTime(toUtc));
}
