import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface FieldPairProps {
  /** Below this width for each field, in dp, they are stacked. */
  minFieldWidth?: number;
  children: [ReactNode, ReactNode];
}

/** Two fields side by side, or stacked on a narrow screen. */
export function FieldPair({ minFieldWidth = 112, children }: FieldPairProps): ReactElement {
  const style = { minWidth: minFieldWidth };
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      <View className="flex-1" style={style}>
        {children[0]}
      </View>
      <View className="flex-1" style={style}>
        {children[1]}
      </View>
    </View>
  );
}
