import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/primitives/Chip';
import { ROSTER_FORM_STRINGS as STRINGS } from '@/constants/strings/rosterForm';
import {
  ACTIVITY_KINDS,
  type ActivityDraft,
  type ActivityKind,
  isBlankActivity,
  listActivityFields,
} from '@/domain/rosterForm/entryDraft';
import { suggestOnBlock } from '@/domain/rosterForm/suggestions';
import { selectFields } from '@/hooks/roster/fieldForm';
import type { EntryForm } from '@/hooks/roster/useEntryForm';
import { ActivityFields } from './ActivityFields';

/** The duty's activities, and a chip that adds each kind. */
export function ActivityList({ form }: { form: EntryForm }): ReactElement {
  const { draft, resolved, storedEntries } = form;
  return (
    <View className="overflow-hidden rounded-xl bg-surface">
      {draft.activities.map((activity, activityIndex) => (
        <ActivityFields
          key={activity.key}
          form={selectFields(form, listActivityFields(activity))}
          activity={activity}
          resolvedActivity={resolved.activities.get(activity.key)}
          name={formatActivityName(activity, draft.activities)}
          isOptional={activityIndex > 0 && isBlankActivity(draft, activity)}
          isInitiallyExpanded={activity.key === form.expandedActivityKey}
          suggestion={suggestOnBlock(storedEntries, resolved, activity.key)}
        />
      ))}
      <AddChips onAdd={form.actions.addActivity} />
    </View>
  );
}

const AddChips = memo(function AddChips({
  onAdd,
}: {
  onAdd(kind: ActivityKind): void;
}): ReactElement {
  return (
    <View className="px-3">
      <ChipRow>
        {ACTIVITY_KINDS.map((kind) => (
          <Chip
            key={kind}
            isLink
            label={`+ ${STRINGS.activityKinds[kind]}`}
            accessibilityLabel={STRINGS.addActivity[kind]}
            onPress={() => onAdd(kind)}
          />
        ))}
      </ChipRow>
    </View>
  );
});

/** Each kind is numbered apart, so that "Etapa 2" is the second operated leg. */
function formatActivityName(activity: ActivityDraft, activities: readonly ActivityDraft[]): string {
  const position = activities.filter(({ kind }) => kind === activity.kind).indexOf(activity) + 1;
  return STRINGS.formatActivityName(STRINGS.activityKinds[activity.kind], position);
}
