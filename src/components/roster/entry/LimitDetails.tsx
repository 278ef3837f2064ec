import type { ReactElement } from 'react';
import { Accordion } from '@/components/layouts/Accordion';
import { Footnote, SectionTitle } from '@/components/layouts/Section';
import { CitationLinks } from '@/components/results/CitationLinks';
import { type FigureRow, FigureRows } from '@/components/results/FigureRows';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { LIMIT_STEP_STRINGS, REST_PART_STRINGS } from '@/constants/strings/limitSteps';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import type { DutyResult } from '@/domain/roster/results';
import { describeCondition } from '@/domain/rules/ruleTexts';
import { formatDuration } from '@/domain/time/typedTime';
import { useRosterClockDisplay } from '@/hooks/roster/useRosterChoices';
import type { DutyEntry } from '@/models/roster';

/** How the duty's limit and the rest after it were reached, and what they depend on. */
export function LimitDetails({
  entry,
  duty,
}: {
  entry: DutyEntry;
  duty: DutyResult;
}): ReactElement {
  const { limitSteps, restParts, extension, conditionCodes } = duty;
  const { formatZonedTime } = useRosterClockDisplay(duty.endTimeZone, entry.reportUtc);
  const nextReport = formatZonedTime(duty.earliestNextReportUtc);
  const limitRows: FigureRow[] = limitSteps.map(({ code, maxDutyMin }) => ({
    label: LIMIT_STEP_STRINGS[code],
    value: formatDuration(maxDutyMin),
  }));
  if (extension) {
    limitRows.push({
      label: DUTY_RESULT_STRINGS.extendedCutoff,
      value: formatZonedTime(extension.latestCutoffUtc),
    });
  }
  const restRows: FigureRow[] = [
    { label: STRINGS.dutyEnd, value: formatZonedTime(duty.endUtc) },
    ...restParts.map(({ code, durationMin }) => ({
      label: REST_PART_STRINGS[code],
      value: `+${formatDuration(durationMin)}`,
    })),
    { label: STRINGS.nextReport, value: nextReport, isTotal: true },
  ];
  const citedParts = [...limitSteps, ...(extension ? [extension] : []), ...restParts];
  return (
    <Accordion
      icon="function-variant"
      title={STRINGS.limitDetailsTitle}
      description={`${STRINGS.nextReport} ${nextReport}`}
    >
      {limitRows.length > 0 && <FigureRows rows={limitRows} />}
      {conditionCodes.map((code) => (
        <Footnote key={code}>{describeCondition(code)}</Footnote>
      ))}
      <SectionTitle>{DUTY_RESULT_STRINGS.restTitle}</SectionTitle>
      <FigureRows rows={restRows} />
      <CitationLinks citationIds={[...new Set(citedParts.map(({ citationId }) => citationId))]} />
    </Accordion>
  );
}
