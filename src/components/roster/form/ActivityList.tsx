import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/primitives/Chip';
import { ROSTER_FORM_STRINGS as STRINGS } from '@/constants/strings/rosterForm';
import { ACTIVITY_KINDS, type ActivityDraft } from '@/domain/rosterForm/entryDraft';
import type { EntryForm } from '@/hooks/roster/useEntryForm';
import { ActivityFields } from './ActivityFields';

/** The duty's activities, and a chip that adds each kind. */
export function ActivityList({ form }: { form: EntryForm }): ReactElement {
  const { activities } = form.draft;
  return (
    <View className="overflow-hidden rounded-xl bg-surface">
      {activities.map((activity) => (
        <ActivityFields
          key={activity.key}
          form={form}
          activity={activity}
          name={formatActivityName(activity, activities)}
        />
      ))}
      <View className="px-3">
        <ChipRow>
          {ACTIVITY_KINDS.map((kind) => (
            <Chip
              key={kind}
              isLink
              label={`+ ${STRINGS.activityKinds[kind]}`}
              accessibilityLabel={STRINGS.addActivity[kind]}
              onPress={() => form.addActivity(kind)}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}

/** Each kind is numbered apart, so that "Etapa 2" is the second operated leg. */
function formatActivityName(activity: ActivityDraft, activities: readonly ActivityDraft[]): string {
  const position = activities.filter(({ kind }) => kind === activity.kind).indexOf(activity) + 1;
  return STRINGS.formatActivityName(STRINGS.activityKinds[activity.kind], position);
}
