import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { STORAGE_STRINGS } from '@/constants/strings/storage';
import { useColors } from '@/hooks/useColors';
import { CardText, ResultCard } from './ResultCard';

interface ProgressCardProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** The summary card of a long task. */
export function ProgressCard({ label, fraction }: ProgressCardProps): ReactElement {
  const colors = useColors();
  return (
    <ResultCard label={label}>
      <CardText variant="displayLarge" maxFontSizeMultiplier={1.2}>
        {`${Math.round(fraction * 100)}%`}
      </CardText>
      <View className="h-2">
        <ProgressBar
          progress={fraction}
          color={colors.onResultCard}
          accessibilityLabel={label}
          style={{ height: 8, borderRadius: 4, backgroundColor: colors.resultCardLine }}
        />
      </View>
      <CardText>{STORAGE_STRINGS.keepOpen}</CardText>
    </ResultCard>
  );
}
