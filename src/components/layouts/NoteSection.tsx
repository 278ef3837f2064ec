import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { IconCircle } from '@/components/primitives/Icon';
import { Section } from './Section';

interface Note {
  icon: ComponentProps<typeof IconCircle>['name'];
  title: string;
  text: string;
}

interface NoteSectionProps {
  title?: string;
  notes: readonly Note[];
}

/** Short explanations, each beside an icon. */
export function NoteSection({ title, notes }: NoteSectionProps): ReactElement {
  return (
    <Section title={title}>
      {notes.map((note) => (
        <View key={note.title} className="flex-row items-center gap-3">
          <IconCircle name={note.icon} size={36} />
          <FieldLabel label={note.title} hint={note.text} />
        </View>
      ))}
    </Section>
  );
}
