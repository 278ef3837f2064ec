import type { ReactElement } from 'react';
import { InternationalField, LegCountField } from '@/components/duty/DutyFields';
import { ZoneChip } from '@/components/forms/ZoneChip';
import { ChipRow } from '@/components/primitives/Chip';
import { ROSTER_FORM_STRINGS as STRINGS } from '@/constants/strings/rosterForm';
import { TIME_STRINGS } from '@/constants/strings/time';
import { getTimeZoneLabel } from '@/constants/timeZones';
import type { SummaryDraft } from '@/domain/rosterForm/entryDraft';
import type { EntryForm } from '@/hooks/roster/useEntryForm';
import { DateChip } from './DateChip';
import { FieldRow } from './FieldRow';

interface SummaryFieldsProps {
  form: EntryForm;
  summary: SummaryDraft;
}

/** What stands in for the legs of a duty known only by its report and cut-off. */
export function SummaryFields({ form, summary }: SummaryFieldsProps): ReactElement {
  const { timeZone, cutoffTimeZone = timeZone } = summary;
  const { report: reportLabel, cutoff: cutoffLabel } = STRINGS.timeLabels;
  const updateSummary = (changes: Partial<SummaryDraft>): void =>
    form.actions.dispatch({ type: 'setSummary', changes });
  return (
    <>
      <FieldRow form={form} cells={[{ field: 'cutoff', label: cutoffLabel }]}>
        <DateChip form={form} field="cutoff" label={cutoffLabel} />
      </FieldRow>
      <ChipRow>
        <PlaceChip
          label={reportLabel}
          timeZone={timeZone}
          onChange={(nextZone) => updateSummary({ timeZone: nextZone })}
        />
        <PlaceChip
          label={cutoffLabel}
          timeZone={cutoffTimeZone}
          onChange={(nextZone) => updateSummary({ cutoffTimeZone: nextZone })}
        />
      </ChipRow>
      <LegCountField
        value={summary.legCount ?? 1}
        onChange={(legCount) => updateSummary({ legCount })}
      />
      <InternationalField
        timeZones={[timeZone, cutoffTimeZone]}
        value={summary.isInternational}
        onChange={(isInternational) => updateSummary({ isInternational })}
      />
    </>
  );
}

interface PlaceChipProps {
  label: string;
  timeZone: string;
  onChange(timeZone: string): void;
}

function PlaceChip({ label, ...zoneProps }: PlaceChipProps): ReactElement {
  const zoneLabel = getTimeZoneLabel(zoneProps.timeZone);
  return (
    <ZoneChip
      {...zoneProps}
      icon="map-marker-outline"
      label={`${label}: ${zoneLabel}`}
      accessibilityLabel={TIME_STRINGS.formatZoneChip(label, zoneLabel)}
    />
  );
}
