import type { ReactElement } from 'react';
import { Banner, type Tone } from '@/components/primitives/Banner';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { toEpochMin } from '@/domain/time/instant';
import { useCalculationClock } from '@/hooks/time/useClockDisplay';
import { useNowMin } from '@/hooks/time/useNowMin';
import type { LimitedCalculation } from '@/models/calculationRecord';
import type { ConditionCode } from '@/models/dutyOutput';

/** The conditions that go on the result card. The others are listed under the form. */
export const CARD_CONDITION_TONES: Partial<Record<ConditionCode, Tone>> = {
  domesticDoubleCrew: 'warning',
  breakOutsideLaw: 'warning',
  extraLegNeedsRest: 'warning',
  woclEndsDuty: 'info',
};

interface DutyAlertsProps {
  calculation: LimitedCalculation;
  /** Whether the warning becomes an error once the law's cut-off has passed. */
  isLive: boolean;
}

/** The law's earlier cut-off, and the conditions that a user must not miss. */
export function DutyAlerts({ calculation, isLive }: DutyAlertsProps): ReactElement {
  const { statutoryCutoffUtc, conditionCodes } = calculation.outputs;
  return (
    <>
      {statutoryCutoffUtc && (
        <StatutoryAlert calculation={calculation} isLive={isLive} cutoffUtc={statutoryCutoffUtc} />
      )}
      {conditionCodes.map((code) => {
        const tone = CARD_CONDITION_TONES[code];
        return (
          tone && <Banner key={code} tone={tone} message={DUTY_RESULT_STRINGS.conditions[code]} />
        );
      })}
    </>
  );
}

function StatutoryAlert(props: DutyAlertsProps & { cutoffUtc: string }): ReactElement {
  const { calculation, isLive, cutoffUtc } = props;
  const timeText = useCalculationClock(calculation).formatZonedTime(cutoffUtc);
  const hasPassed = useNowMin() > toEpochMin(cutoffUtc);
  return isLive && hasPassed ? (
    <Banner tone="error" message={DUTY_RESULT_STRINGS.formatStatutoryExpired(timeText)} />
  ) : (
    <Banner tone="warning" message={DUTY_RESULT_STRINGS.formatStatutoryCutoff(timeText)} />
  );
}
