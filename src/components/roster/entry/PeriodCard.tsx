import type { ReactElement } from 'react';
import {
  ResultBadge,
  ResultCard,
  ResultHeadline,
  ResultStats,
} from '@/components/results/ResultCard';
import { describePeriodLength } from '@/components/roster/describeEntry';
import { DUTY_RESULT_STRINGS } from '@/constants/strings/dutyResults';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import { ROSTER_FORM_STRINGS } from '@/constants/strings/rosterForm';
import type { StandbyResult } from '@/domain/roster/results';
import { useRosterClockDisplay } from '@/hooks/roster/useRosterChoices';
import type { PeriodEntry } from '@/models/roster';

interface PeriodCardProps {
  entry: PeriodEntry;
  standby: StandbyResult | undefined;
}

/** The length and the bounds of a standby, days off or leave. */
export function PeriodCard({ entry, standby }: PeriodCardProps): ReactElement {
  const clock = useRosterClockDisplay(undefined, entry.startUtc);
  const { value, valueLabel } = describePeriodLength(entry);
  const { periodStart, periodEnd } = ROSTER_FORM_STRINGS.timeLabels;
  const instants = [
    { label: periodStart, utc: entry.startUtc },
    { label: periodEnd, utc: entry.endUtc },
  ];
  if (standby && !standby.isCalled) {
    instants.push({ label: DUTY_RESULT_STRINGS.nextReport, utc: standby.earliestNextReportUtc });
  }
  return (
    <ResultCard
      label={STRINGS.dayKinds[entry.kind]}
      aside={
        standby?.isCalled ? (
          <ResultBadge icon="phone-ring" text={STRINGS.called} />
        ) : (
          clock.zoneLabel
        )
      }
    >
      <ResultHeadline
        value={value}
        suffix={valueLabel}
        caption={valueLabel ? undefined : STRINGS.durationCaption}
      />
      <ResultStats
        stats={instants.map(({ label, utc }) => ({
          label,
          value: clock.formatDigits(utc),
          detail: clock.formatDate(utc),
        }))}
      />
    </ResultCard>
  );
}
