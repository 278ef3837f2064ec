import type { ReactElement } from 'react';
import { Accordion } from '@/components/layouts/Accordion';
import { Footnote } from '@/components/layouts/Section';
import { Banner } from '@/components/primitives/Banner';
import { CitationLinks } from '@/components/results/CitationLinks';
import { FigureRows } from '@/components/results/FigureRows';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { formatDuration } from '@/domain/time/typedTime';
import { useCutoffClock } from '@/hooks/time/useClockDisplay';
import type { CutoffCalculation } from '@/models/calculationRecord';

export function ExtensionAccordion({
  calculation,
}: {
  calculation: CutoffCalculation;
}): ReactElement {
  const clock = useCutoffClock(calculation);
  const { extensionMin, latestCutoffUtc, statutoryCutoffUtc, citationId } =
    calculation.outputs.extension;
  const rows = [
    { label: DUTY_RESULT_STRINGS.extension, value: formatDuration(extensionMin) },
    {
      label: DUTY_RESULT_STRINGS.extendedCutoff,
      value: latestCutoffUtc ? clock.formatZonedTime(latestCutoffUtc) : '–',
    },
  ];
  return (
    <Accordion icon="clock-plus-outline" title={DUTY_RESULT_STRINGS.extensionTitle}>
      <FigureRows rows={rows} />
      {latestCutoffUtc === calculation.outputs.latestCutoffUtc && (
        <Banner tone="info" message={DUTY_RESULT_STRINGS.extensionGainsNothing} />
      )}
      {statutoryCutoffUtc && (
        <Banner
          tone="warning"
          message={DUTY_RESULT_STRINGS.formatStatutoryExtension(
            clock.formatZonedTime(statutoryCutoffUtc),
          )}
        />
      )}
      <Footnote>
        {citationId === 'art40'
          ? DUTY_RESULT_STRINGS.statutoryExtensionConditions
          : DUTY_RESULT_STRINGS.appendixExtensionConditions}
      </Footnote>
      <CitationLinks citationIds={[citationId]} />
    </Accordion>
  );
}
