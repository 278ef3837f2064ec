import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ChoiceDialog } from '@/components/forms/ChoiceList';
import { Footnote, SectionTitle } from '@/components/layouts/Section';
import { ListRow } from '@/components/lists/ListRow';
import { RECENCY_STRINGS as STRINGS } from '@/constants/strings/logbook';
import type { RecencyView } from '@/hooks/logbook/useRecency';
import { aircraftClassSchema } from '@/models/logbook';

const CHOICES = ['ownRating', ...aircraftClassSchema.options] as const;
const CHOICE_LABELS = { ownRating: STRINGS.ownRating, ...aircraftClassSchema.enum };

/** The aircraft types flown, each with the class that its recency counts under. */
export function AircraftClassList({ view }: { view: RecencyView }): ReactElement {
  const { ratings, aircraftClasses, setAircraftClass } = view;
  const [editedType, setEditedType] = useState<string | null>(null);
  const aircraftTypes = (ratings ?? []).flatMap((rating) => rating.aircraftTypes).sort();
  return (
    <View className="overflow-hidden rounded-xl bg-surface pb-1 pt-4">
      <View className="gap-1 px-4">
        <SectionTitle>{STRINGS.classes}</SectionTitle>
        <Footnote>{STRINGS.classesHint}</Footnote>
      </View>
      {aircraftTypes.map((aircraftType) => (
        <ListRow
          key={aircraftType}
          title={aircraftType}
          value={aircraftClasses[aircraftType] ?? STRINGS.ownRating}
          onPress={() => setEditedType(aircraftType)}
        />
      ))}
      {editedType !== null && (
        <ChoiceDialog
          label={editedType}
          values={CHOICES}
          valueLabels={CHOICE_LABELS}
          valueHints={STRINGS.classHints}
          value={aircraftClasses[editedType] ?? 'ownRating'}
          onChange={(choice) =>
            setAircraftClass(editedType, choice === 'ownRating' ? undefined : choice)
          }
          onDismiss={() => setEditedType(null)}
        />
      )}
    </View>
  );
}
