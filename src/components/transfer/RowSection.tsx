import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '@/components/layouts/Section';

/** A titled card whose rows reach its edges. */
export function RowSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="overflow-hidden rounded-xl bg-surface pb-1">
      <View className="px-4 pb-1 pt-3.5">
        <SectionTitle>{title}</SectionTitle>
      </View>
      {children}
    </View>
  );
}
