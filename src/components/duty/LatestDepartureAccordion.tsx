import type { ReactElement } from 'react';
import { DurationField } from '@/components/forms/DurationField';
import { Accordion } from '@/components/layouts/Accordion';
import { Footnote } from '@/components/layouts/Section';
import { AppButton, type AppButtonProps } from '@/components/primitives/AppButton';
import { Banner } from '@/components/primitives/Banner';
import { FigureRows } from '@/components/results/FigureRows';
import { DUTY_RESULT_STRINGS as STRINGS } from '@/constants/strings/dutyResults';
import { calculateLatestDeparture } from '@/domain/duty/dutyDeadline';
import { toUtcIso } from '@/domain/time/instant';
import { getDeadline } from '@/hooks/duty/getDeadline';
import { useCalculationClock } from '@/hooks/time/useClockDisplay';
import { useDurationField } from '@/hooks/time/useDurationField';
import type { CutoffCalculation } from '@/models/calculationRecord';

interface LatestDepartureAccordionProps {
  /** Null while the form has no result. */
  calculation: CutoffCalculation | null;
  trackAction: AppButtonProps;
}

/** The latest departure of one leg, and the way to that of a whole day on Home. */
export function LatestDepartureAccordion(props: LatestDepartureAccordionProps): ReactElement {
  const { calculation, trackAction } = props;
  const block = useDurationField();
  return (
    <Accordion icon="airplane-takeoff" title={STRINGS.departureTitle}>
      <Footnote>{STRINGS.trackLegsHint}</Footnote>
      <AppButton {...trackAction} label={STRINGS.trackLegs} />
      <DurationField label={STRINGS.lastLegBlock} hint={STRINGS.lastLegBlockHint} field={block} />
      {calculation && block.minutes ? (
        <DepartureFigures calculation={calculation} blockMin={block.minutes} />
      ) : null}
    </Accordion>
  );
}

interface DepartureFiguresProps {
  calculation: CutoffCalculation;
  blockMin: number;
}

function DepartureFigures({ calculation, blockMin }: DepartureFiguresProps): ReactElement {
  const clock = useCalculationClock(calculation);
  const deadline = getDeadline(calculation);
  const departure = deadline && calculateLatestDeparture(deadline, blockMin);
  if (!deadline || !departure?.ok) {
    const errorCode = departure?.ok === false ? departure.errorCode : 'legDoesNotFit';
    return <Banner tone="error" message={STRINGS.departureErrors[errorCode]} />;
  }

  const rows = [
    { label: STRINGS.departBy, value: clock.formatZonedTime(toUtcIso(departure.value)) },
  ];
  const { statutoryCutoffUtc } = calculation.outputs;
  if (statutoryCutoffUtc) {
    const lawful = calculateLatestDeparture(
      { ...deadline, latestCutoffUtc: statutoryCutoffUtc },
      blockMin,
    );
    const value = lawful.ok
      ? clock.formatZonedTime(toUtcIso(lawful.value))
      : STRINGS.noLawfulDeparture;
    rows.push({ label: STRINGS.byLaw, value });
  }
  return <FigureRows rows={rows} />;
}
