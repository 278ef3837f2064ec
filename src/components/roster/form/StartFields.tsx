import type { ReactElement } from 'react';
import { Banner } from '@/components/primitives/Banner';
import { ROSTER_FORM_STRINGS as STRINGS } from '@/constants/strings/rosterForm';
import type { EntryForm } from '@/hooks/roster/useEntryForm';
import { ClockChip } from './ClockChip';
import { DateChip } from './DateChip';
import { FieldRow } from './FieldRow';

interface StartFieldsProps {
  form: EntryForm;
  field: 'report' | 'periodStart';
}

/** The entry's first time, with the date and the clock that its other times follow. */
export function StartFields({ form, field }: StartFieldsProps): ReactElement {
  const label = STRINGS.timeLabels[field];
  const hasOverlap = form.preview?.findings.some(({ ruleCode }) => ruleCode === 'overlap');
  return (
    <>
      <FieldRow form={form} cells={[{ field, label }]}>
        <DateChip form={form} field={field} label={label} />
        <ClockChip clock={form.draft.clock} onChange={form.changeClock} />
      </FieldRow>
      {hasOverlap && <Banner tone="error" message={STRINGS.overlap} />}
    </>
  );
}
