import type { ReactElement, ReactNode } from 'react';
import { Accordion } from '@/components/layouts/Accordion';
import { Footnote } from '@/components/layouts/Section';
import { CitationLinks } from '@/components/results/CitationLinks';
import { type FigureRow, FigureRows } from '@/components/results/FigureRows';
import { SettingChips } from '@/components/settings/SettingControls';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { formatDuration } from '@/domain/time/typedTime';
import { useClockDisplay } from '@/hooks/time/useClockDisplay';
import type { CalculationOf, LimitedCalculation } from '@/models/calculationRecord';
import { getDutyEndTimeZone } from '@/models/calculationTimes';
import type { MinimumRest } from '@/models/dutyOutput';

interface MinimumRestAccordionProps {
  calculation: LimitedCalculation | CalculationOf<'duty'>;
  restFields?: ReactNode;
}

export function MinimumRestAccordion({
  calculation,
  restFields,
}: MinimumRestAccordionProps): ReactElement {
  const { minimumRest } = calculation.outputs;
  const assumesWholeLimit = !(
    'lastCutoffUtc' in calculation.inputs && calculation.inputs.lastCutoffUtc
  );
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
      {!minimumRest && !restFields && (
        <Footnote>{DUTY_RESULT_STRINGS.restWithoutRegulation}</Footnote>
      )}
      {!minimumRest && restFields && (
        <>
          <Footnote>{DUTY_RESULT_STRINGS.restNeedsRegulation}</Footnote>
          <SettingChips names={['applicableRegulation']} />
        </>
      )}
    </Accordion>
  );
}

function RestFigures({ rest, timeZone }: { rest: MinimumRest; timeZone: string }): ReactElement {
  const clock = useClockDisplay(timeZone, rest.earliestReportUtc);
  const zoneRows: FigureRow[] =
    rest.zoneSupplementMin > 0
      ? [
          {
            label: DUTY_RESULT_STRINGS.restZoneSupplement,
            value: formatDuration(rest.zoneSupplementMin),
          },
        ]
      : [];
  const rows = [
    { label: DUTY_RESULT_STRINGS.restBasis, value: formatDuration(rest.basisDutyMin) },
    ...zoneRows,
    { label: DUTY_RESULT_STRINGS.restTotal, value: formatDuration(rest.restMin), isTotal: true },
    {
      label: DUTY_RESULT_STRINGS.nextReport,
      value: clock.formatDateTime(rest.earliestReportUtc),
    },
  ];
  return <FigureRows rows={rows} />;
}
