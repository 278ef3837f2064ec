import type { ReactElement } from 'react';
import { AppButton } from '@/components/primitives/AppButton';
import { Banner, type Tone } from '@/components/primitives/Banner';
import { CardSlot } from '@/components/results/ResultCard';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { DUTY_RESULT_STRINGS as STRINGS } from '@/constants/strings/dutyResults';
import { INTERRUPTION_STRINGS } from '@/constants/strings/limitSteps';
import { isImplausibleDuty } from '@/domain/duty/isImplausibleDuty';
import type { CheckDescription, Finding } from '@/domain/roster/results';
import { describeCondition, getRuleLabel } from '@/domain/rules/ruleTexts';
import type { ClockDisplay } from '@/domain/time/clockDisplay';
import { toEpochMin } from '@/domain/time/instant';
import { formatDuration } from '@/domain/time/typedTime';
import { useDescribeCheck } from '@/hooks/roster/useDescribeCheck';
import { useUpdateSettings } from '@/hooks/settings/useSettings';
import { useCutoffClock } from '@/hooks/time/useClockDisplay';
import { useNowMin } from '@/hooks/time/useNowMin';
import type { DutyCalculation } from '@/models/calculationRecord';
import { getFinalCutoffUtc } from '@/models/calculationTimes';
import type { ConditionCode } from '@/models/dutyOutput';
import { DutyTimeline } from './DutyTimeline';

const CONDITION_TONES: Partial<Record<ConditionCode, Tone>> = {
  domesticDoubleCrew: 'warning',
  breakOutsideLaw: 'warning',
  extraLegNeedsRest: 'warning',
  woclEndsDuty: 'info',
};

export interface DutyCardProps<Value extends DutyCalculation = DutyCalculation> {
  calculation: Value;
  /** False for a saved record, which has no countdown and asks no question. */
  isLive: boolean;
  /** What the roster says of this duty, violations first. */
  findings?: readonly Finding[];
}

interface CardAlert {
  tone: Tone;
  message: string;
  asksForAgreement?: boolean;
}

/** Shows the most important alert, or else the timeline. The others are listed under the form. */
export function DutyCardSlot({ calculation, isLive, findings = [] }: DutyCardProps): ReactElement {
  const clock = useCutoffClock(calculation);
  const nowMin = useNowMin();
  const describeCheck = useDescribeCheck();
  const violation = findings.find(({ severity }) => severity === 'violation');
  const alert: CardAlert | undefined =
    findResultAlert(calculation, clock, isLive ? nowMin : null) ??
    (violation && createViolationAlert(describeCheck(violation), calculation)) ??
    findAgreementAlert(calculation, clock, isLive) ??
    findConditionAlert(calculation);
  return (
    <CardSlot>
      {alert ? (
        <Banner isCompact tone={alert.tone} message={alert.message}>
          {alert.asksForAgreement && <AgreementButtons />}
        </Banner>
      ) : (
        <DutyTimeline calculation={calculation} hasNowMarker={isLive} />
      )}
    </CardSlot>
  );
}

function AgreementButtons(): ReactElement[] {
  const updateSettings = useUpdateSettings();
  return [true, false].map((hasAgreementAbove12Hours) => (
    <AppButton
      key={String(hasAgreementAbove12Hours)}
      isCompact
      mode="text"
      color="onPrimaryContainer"
      label={hasAgreementAbove12Hours ? COMMON_STRINGS.yes : COMMON_STRINGS.no}
      onPress={() => updateSettings({ hasAgreementAbove12Hours })}
    />
  ));
}

/** Returns what qualifies the headline itself. With `nowMin`, a passed cut-off is an error. */
function findResultAlert(
  calculation: DutyCalculation,
  clock: ClockDisplay,
  nowMin: number | null,
): CardAlert | undefined {
  if (calculation.kind === 'duty') {
    const { dutyMin } = calculation.outputs;
    const message = STRINGS.formatImplausibleDuty(formatDuration(dutyMin));
    return isImplausibleDuty(dutyMin) ? { tone: 'warning', message } : undefined;
  }
  const { latestCutoffUtc, statutoryCutoffUtc } = calculation.outputs;
  if (!latestCutoffUtc) return { tone: 'error', message: STRINGS.noFlightAfterBreak };
  if (statutoryCutoffUtc) {
    const timeText = clock.formatZonedTime(statutoryCutoffUtc);
    const isRunning = nowMin !== null && !getFinalCutoffUtc(calculation);
    return isRunning && nowMin > toEpochMin(statutoryCutoffUtc)
      ? { tone: 'error', message: STRINGS.formatStatutoryExpired(timeText) }
      : { tone: 'warning', message: STRINGS.formatStatutoryCutoff(timeText) };
  }
  const rejection = calculation.kind === 'split' ? calculation.outputs.breakRejection : undefined;
  return rejection && { tone: 'warning', message: INTERRUPTION_STRINGS.rejections[rejection] };
}

/** A duty that is still ahead gets what would fix it; a performed one gets its figures. */
function createViolationAlert(
  { title, figureText, fixText }: CheckDescription,
  calculation: DutyCalculation,
): CardAlert {
  const isPerformed = getFinalCutoffUtc(calculation) !== undefined;
  return {
    tone: 'error',
    message: isPerformed ? `${title}: ${figureText}` : `${title}. ${fixText}`,
  };
}

/** Lei 13.475, art. 19 §4: gives the table's cut-off, and asks for the agreement once. */
function findAgreementAlert(
  calculation: DutyCalculation,
  clock: ClockDisplay,
  isLive: boolean,
): CardAlert | undefined {
  if (calculation.kind === 'duty' || !calculation.outputs.withAgreement) return undefined;
  const timeText = clock.formatTime(calculation.outputs.withAgreement.latestCutoffUtc);
  const asksForAgreement = isLive && calculation.settings.hasAgreementAbove12Hours === null;
  const message = STRINGS.formatWithAgreement(
    getRuleLabel(asksForAgreement ? 'agreementPrompt' : 'agreementCap'),
    timeText,
  );
  return { tone: 'info', message, asksForAgreement };
}

function findConditionAlert({ outputs }: DutyCalculation): CardAlert | undefined {
  const code = outputs.conditionCodes.find((candidate) => candidate in CONDITION_TONES);
  const tone = code && CONDITION_TONES[code];
  return tone && { tone, message: describeCondition(code) };
}
