import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { ROSTER_FORM_STRINGS as STRINGS } from '@/constants/strings/rosterForm';
import { isBlankActivity } from '@/domain/rosterForm/entryDraft';
import type { EntryForm } from '@/hooks/roster/useEntryForm';
import { ActivityList } from './ActivityList';
import { DutyOptionFields } from './DutyOptionFields';
import { StartFields } from './StartFields';
import { SummaryFields } from './SummaryFields';

export function DutyFormFields({ form }: { form: EntryForm }): ReactElement {
  const { draft } = form;
  const { summary, activities, source } = draft;
  const offersSummary =
    summary !== null ||
    (source?.kind === 'duty' && source.summary !== undefined) ||
    activities.every((activity) => isBlankActivity(draft, activity));
  return (
    <>
      <View className="gap-3 rounded-xl bg-surface p-3">
        <StartFields form={form} field="report" />
      </View>
      {activities.length > 0 && <ActivityList form={form} />}
      {offersSummary && (
        <View className={`gap-3 rounded-xl bg-surface px-3 ${summary ? 'py-3' : 'py-1'}`}>
          <SwitchRow
            label={STRINGS.hasSummary}
            hint={summary ? STRINGS.hasSummaryHint : undefined}
            value={summary !== null}
            onChange={(hasSummary) => form.actions.dispatch({ type: 'setHasSummary', hasSummary })}
          />
          {summary && <SummaryFields form={form} summary={summary} />}
        </View>
      )}
      <DutyOptionFields form={form} />
    </>
  );
}
