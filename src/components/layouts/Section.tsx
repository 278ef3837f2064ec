import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="titleSmall" color="primary">
      {children}
    </AppText>
  );
}

/** A surface card with padding: a group of fields, or of figures. */
export function Section({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-3 rounded-xl bg-surface p-4">
      {title && <SectionTitle>{title}</SectionTitle>}
      {children}
    </View>
  );
}

/** Secondary explanatory text. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="bodySmall" color="onSurfaceVariant">
      {children}
    </AppText>
  );
}
