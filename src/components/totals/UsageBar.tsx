import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Footnote } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { Banner } from '@/components/primitives/Banner';
import { TOTALS_STRINGS } from '@/constants/strings/totals';
import { useColors } from '@/hooks/useColors';

export interface UsageBarProps {
  label: string;
  detail: string;
  value: string;
  limit: string;
  /** The total divided by the limit. It may exceed 1. */
  share: number;
  tone?: 'warning' | 'error';
  status?: string;
  /** An excess earlier in the month, which the period shown no longer holds. */
  earlierExcess?: string;
}

/** One total against its limit. */
export function UsageBar(props: UsageBarProps): ReactElement {
  const { label, detail, value, limit, share, tone, status, earlierExcess } = props;
  const colors = useColors();
  const limitText = TOTALS_STRINGS.formatOfLimit(limit);
  const percent = Math.min(share, 1) * 100;
  return (
    <View className="gap-1.5">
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
        aria-valuenow={Math.floor(percent)}
        className="h-2 overflow-hidden rounded bg-outlineVariant"
      >
        <View
          className="h-2 rounded"
          style={{ width: `${percent}%`, backgroundColor: colors[tone ?? 'primary'] }}
        />
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Footnote>{detail}</Footnote>
        {status && (
          <AppText variant={tone ? 'titleSmall' : 'bodySmall'} color={tone ?? 'onSurface'}>
            {status}
          </AppText>
        )}
      </View>
      {earlierExcess && <Banner tone="error" message={earlierExcess} />}
    </View>
  );
}
