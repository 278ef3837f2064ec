import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Footnote } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';

/** The text at the start of a row whose control is at its end. */
export function FieldLabel({ label, hint }: { label: string; hint?: string }): ReactElement {
  return (
    <View className="flex-1">
      <AppText>{label}</AppText>
      {hint && <Footnote>{hint}</Footnote>}
    </View>
  );
}
