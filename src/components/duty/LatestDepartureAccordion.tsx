import type { ReactElement } from 'react';
import { DurationField } from '@/components/forms/DurationField';
import { Accordion } from '@/components/layouts/Accordion';
import { type FigureRow, FigureRows } from '@/components/results/FigureRows';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { calculateLatestDeparture } from '@/domain/duty/dutyDeadline';
import { toUtcIso } from '@/domain/time/instant';
import { getDeadline } from '@/hooks/duty/getDeadline';
import { useCalculationClock } from '@/hooks/time/useClockDisplay';
import { useDurationField } from '@/hooks/time/useDurationField';
import type { LimitedCalculation } from '@/models/calculationRecord';

export function LatestDepartureAccordion(props: {
  calculation: LimitedCalculation;
}): ReactElement | null {
  const { calculation } = props;
  const clock = useCalculationClock(calculation);
  const block = useDurationField();
  const deadline = getDeadline(calculation);
  if (!deadline) return null;

  const rows: FigureRow[] = [];
  const { statutoryCutoffUtc } = calculation.outputs;
  const departure = block.minutes ? calculateLatestDeparture(deadline, block.minutes) : null;
  if (departure?.ok) {
    rows.push({
      label: DUTY_RESULT_STRINGS.departBy,
      value: clock.formatZonedTime(toUtcIso(departure.value)),
    });
  }
  if (departure?.ok && block.minutes && statutoryCutoffUtc) {
    const lawful = calculateLatestDeparture(
      { ...deadline, latestCutoffUtc: statutoryCutoffUtc },
      block.minutes,
    );
    rows.push({
      label: DUTY_RESULT_STRINGS.byLaw,
      value: lawful.ok
        ? clock.formatZonedTime(toUtcIso(lawful.value))
        : DUTY_RESULT_STRINGS.noLawfulDeparture,
    });
  }
  const error =
    departure?.ok === false
      ? DUTY_RESULT_STRINGS.departureErrors[departure.errorCode]
      : block.error;

  return (
    <Accordion icon="airplane-takeoff" title={DUTY_RESULT_STRINGS.departureTitle}>
      <DurationField
        label={DUTY_RESULT_STRINGS.lastLegBlock}
        hint={DUTY_RESULT_STRINGS.lastLegBlockHint}
        field={{ ...block, error }}
      />
      {rows.length > 0 && <FigureRows rows={rows} />}
    </Accordion>
  );
}
