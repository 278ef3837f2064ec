import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import { Footnote } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { TOTALS_STRINGS } from '@/constants/strings/totals';
import { useColors } from '@/hooks/useColors';

/** Planned hours are drawn in the colour of performed ones, at this opacity. */
export const PLANNED_OPACITY = 0.4;

export interface UsageBarProps {
  label: string;
  value: string;
  limit: string;
  /** Each is a total divided by the limit, and may exceed 1. */
  performedFraction: number;
  totalFraction: number;
  details: string[];
  tone?: 'warning' | 'error';
  status?: string;
}

/** One total against its limit. */
export function UsageBar(props: UsageBarProps): ReactElement {
  const { label, value, limit, performedFraction, totalFraction, details, tone, status } = props;
  const backgroundColor = useColors()[tone ?? 'primary'];
  const limitText = TOTALS_STRINGS.formatOfLimit(limit);
  return (
    <View className="gap-1">
      <View className="flex-row items-baseline gap-1">
        <AppText variant="titleMedium" className="flex-1">
          {label}
        </AppText>
        <AppText variant="titleMedium">{value}</AppText>
        <Footnote>{limitText}</Footnote>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={`${label}: ${value} ${limitText}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor(Math.min(totalFraction, 1) * 100)}
        className="h-2 overflow-hidden rounded bg-outlineVariant"
      >
        <View
          className="absolute h-2 rounded"
          style={{ width: toWidth(totalFraction), backgroundColor, opacity: PLANNED_OPACITY }}
        />
        <View
          className="h-2 rounded"
          style={{ width: toWidth(performedFraction), backgroundColor }}
        />
      </View>
      <Footnote>{details.join(' · ')}</Footnote>
      {status && (
        <AppText variant="titleSmall" color={tone ?? 'onSurfaceVariant'}>
          {status}
        </AppText>
      )}
    </View>
  );
}

function toWidth(fraction: number): DimensionValue {
  return `${Math.min(fraction, 1) * 100}%`;
}
