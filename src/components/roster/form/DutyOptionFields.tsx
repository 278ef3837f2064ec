import type { ReactElement } from 'react';
import { CrewTypeField, LongDutyField } from '@/components/duty/DutyFields';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Accordion } from '@/components/layouts/Accordion';
import { Footnote } from '@/components/layouts/Section';
import { listDutyOptions } from '@/components/roster/listDutyOptions';
import { DUTY_FORM_STRINGS } from '@/constants/strings/duty';
import { ROSTER_FORM_STRINGS as STRINGS } from '@/constants/strings/rosterForm';
import {
  type DutyOptions,
  type EntryTimeField,
  hasTypedText,
} from '@/domain/rosterForm/entryDraft';
import { hasInput, type RuleInput } from '@/domain/rules/ruleSet';
import { getEntryRuleSet, getRosterRuleSet } from '@/domain/rules/ruleSets';
import type { EntryForm } from '@/hooks/roster/useEntryForm';
import { useSettings } from '@/hooks/settings/useSettings';
import { type Cell, FieldRow } from './FieldRow';

const OPTION_TIME_FIELDS: EntryTimeField[] = [
  'interruptionStart',
  'interruptionEnd',
  'originalReport',
  'release',
];

function createCell(field: EntryTimeField): Cell {
  return { field, label: STRINGS.timeLabels[field] };
}

/** The inputs that few duties have. The rule set decides which of them apply. */
export function DutyOptionFields({ form }: { form: EntryForm }): ReactElement {
  const { draft, actions } = form;
  const { options } = draft;
  const settings = useSettings();
  const ruleSet = draft.source
    ? getEntryRuleSet(draft.source, settings)
    : getRosterRuleSet(settings);
  const usesInput = (input: RuleInput): boolean => hasInput(ruleSet, input, options.crewType);
  const isTyped = (field: EntryTimeField): boolean => draft.times[field] !== undefined;
  const setOptions = (changes: Partial<DutyOptions>): void =>
    actions.dispatch({ type: 'setOptions', changes });
  const showsDelay = usesInput('delay') || isTyped('originalReport');

  return (
    <Accordion icon="tune-variant" title={STRINGS.moreOptions} description={describeOptions(form)}>
      <CrewTypeField value={options.crewType} onChange={(crewType) => setOptions({ crewType })} />
      {usesInput('restClass') && (
        <SegmentedChoice
          isLabelVisible
          label={DUTY_FORM_STRINGS.restClass}
          values={[1, 2, 3] as const}
          valueLabels={DUTY_FORM_STRINGS.restClasses}
          value={options.restClass ?? 3}
          onChange={(restClass) => setOptions({ restClass })}
        />
      )}
      {usesInput('pilotCount') && (
        <SegmentedChoice
          label={DUTY_FORM_STRINGS.pilotCount}
          values={[1, 2] as const}
          valueLabels={DUTY_FORM_STRINGS.pilotCounts}
          value={options.pilotCount ?? 1}
          onChange={(pilotCount) => setOptions({ pilotCount })}
        />
      )}
      {(usesInput('interruption') ||
        isTyped('interruptionStart') ||
        isTyped('interruptionEnd')) && (
        <FieldRow
          form={form}
          cells={[createCell('interruptionStart'), createCell('interruptionEnd')]}
        />
      )}
      <FieldRow
        form={form}
        cells={
          showsDelay
            ? [createCell('originalReport'), createCell('release')]
            : [createCell('release')]
        }
      />
      {showsDelay && <Footnote>{STRINGS.delayHint}</Footnote>}
      {usesInput('isLongDuty') && (
        <LongDutyField
          value={options.isLongDuty ?? false}
          onChange={(isLongDuty) => setOptions({ isLongDuty })}
        />
      )}
      <SwitchRow
        label={STRINGS.isExtended}
        value={options.isExtended ?? false}
        onChange={(isExtended) => setOptions({ isExtended })}
      />
      {usesInput('isTrainingFlight') && (
        <SwitchRow
          label={STRINGS.isTrainingFlight}
          value={options.isTrainingFlight ?? false}
          onChange={(isTrainingFlight) => setOptions({ isTrainingFlight })}
        />
      )}
    </Accordion>
  );
}

/** Names what is set, so that nothing folded away changes a limit unseen. */
function describeOptions(form: EntryForm): string {
  const { draft } = form;
  const errorField = OPTION_TIME_FIELDS.find((field) => field in form.values.errors);
  if (errorField) return STRINGS.formatCheckField(STRINGS.timeLabels[errorField]);
  return [
    ...listDutyOptions(draft.options),
    hasTypedText(draft, 'interruptionStart') && STRINGS.interruption,
    hasTypedText(draft, 'originalReport') && STRINGS.delay,
    hasTypedText(draft, 'release') && STRINGS.timeLabels.release,
  ]
    .filter(Boolean)
    .join(' · ');
}
