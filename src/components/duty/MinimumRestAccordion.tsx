import type { ReactElement, ReactNode } from 'react';
import { Accordion } from '@/components/layouts/Accordion';
import { Footnote } from '@/components/layouts/Section';
import { CitationLinks } from '@/components/results/CitationLinks';
import { type FigureRow, FigureRows } from '@/components/results/FigureRows';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { REST_PART_STRINGS } from '@/constants/strings/limitSteps';
import { formatDuration } from '@/domain/time/typedTime';
import { useClockDisplay } from '@/hooks/time/useClockDisplay';
import type { DutyCalculation } from '@/models/calculationRecord';
import { getDutyEndTimeZone, getFinalCutoffUtc } from '@/models/calculationTimes';
import type { MinimumRest } from '@/models/dutyOutput';

interface MinimumRestAccordionProps {
  calculation: DutyCalculation;
  restFields?: ReactNode;
}

export function MinimumRestAccordion({
  calculation,
  restFields,
}: MinimumRestAccordionProps): ReactElement {
  const { minimumRest } = calculation.outputs;
  const assumesWholeLimit = !getFinalCutoffUtc(calculation);
  return (
    <Accordion icon="bed-outline" title={DUTY_RESULT_STRINGS.restTitle}>
      {minimumRest && (
        <>
          {assumesWholeLimit && <Footnote>{DUTY_RESULT_STRINGS.restAtLimit}</Footnote>}
          {restFields}
          <RestFigures rest={minimumRest} timeZone={getDutyEndTimeZone(calculation)} />
          <Footnote>{DUTY_RESULT_STRINGS.restNotReduced}</Footnote>
          <CitationLinks citationIds={minimumRest.citationIds} />
        </>
      )}
      {!minimumRest && (
        <Footnote>
          {restFields
            ? DUTY_RESULT_STRINGS.restNeedsRegulation
            : DUTY_RESULT_STRINGS.restWithoutRegulation}
        </Footnote>
      )}
    </Accordion>
  );
}

function RestFigures({ rest, timeZone }: { rest: MinimumRest; timeZone: string }): ReactElement {
  const clock = useClockDisplay(timeZone, rest.earliestReportUtc);
  const rows = [
    { label: DUTY_RESULT_STRINGS.restBasis, value: formatDuration(rest.basisDutyMin) },
    ...listPartRows(rest),
    { label: DUTY_RESULT_STRINGS.restTotal, value: formatDuration(rest.restMin), isTotal: true },
    {
      label: DUTY_RESULT_STRINGS.nextReport,
      value: clock.formatDateTime(rest.earliestReportUtc),
    },
  ];
  return <FigureRows rows={rows} />;
}

/** The additions to the rest. A record of storage version 1 has only that for zones. */
function listPartRows({ parts, zoneSupplementMin }: MinimumRest): FigureRow[] {
  return (parts ?? [{ code: 'zones', durationMin: zoneSupplementMin } as const])
    .filter(({ code, durationMin }) => code !== 'base' && durationMin > 0)
    .map(({ code, durationMin }) => ({
      label: REST_PART_STRINGS[code],
      value: formatDuration(durationMin),
    }));
}
