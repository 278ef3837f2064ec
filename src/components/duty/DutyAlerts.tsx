import type { ReactElement } from 'react';
import { Banner, type Tone } from '@/components/primitives/Banner';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { useCalculationClock } from '@/hooks/time/useClockDisplay';
import type { LimitedCalculation } from '@/models/calculationRecord';
import type { ConditionCode } from '@/models/dutyOutput';

/** The conditions that go on the result card. The others are listed under the form. */
export const CARD_CONDITION_TONES: Partial<Record<ConditionCode, Tone>> = {
  domesticDoubleCrew: 'warning',
  breakOutsideLaw: 'warning',
  extraLegNeedsRest: 'warning',
  woclEndsDuty: 'info',
};

/** The law's earlier cut-off, and the conditions that a user must not miss. */
export function DutyAlerts({ calculation }: { calculation: LimitedCalculation }): ReactElement {
  const clock = useCalculationClock(calculation);
  const { statutoryCutoffUtc, conditionCodes } = calculation.outputs;
  return (
    <>
      {statutoryCutoffUtc && (
        <Banner
          tone="warning"
          message={DUTY_RESULT_STRINGS.formatStatutoryCutoff(
            clock.formatZonedTime(statutoryCutoffUtc),
          )}
        />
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
