import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';

export interface FigureRow {
  label: string;
  value: string;
  /** A total is set in bold under a rule. */
  isTotal?: boolean;
}

/** Labelled figures, as in "Como foi calculado". */
export function FigureRows({ rows }: { rows: readonly FigureRow[] }): ReactElement {
  return (
    <View className="gap-1.5">
      {rows.map(({ label, value, isTotal }) => (
        <View
          key={label}
          accessible
          testID={`figure-${label}`}
          className={`flex-row justify-between gap-3 ${isTotal ? 'mt-0.5 border-t border-outlineVariant pt-2' : ''}`}
        >
          <AppText variant={isTotal ? 'titleMedium' : 'bodyLarge'} className="flex-1">
            {label}
          </AppText>
          <AppText variant="titleMedium" className="max-w-[60%] text-right">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
