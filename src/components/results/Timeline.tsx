import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import type { ColorToken } from '@/constants/colors';
import { toEpochMin } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/interval';
import { useNowMin } from '@/hooks/time/useNowMin';
import { useColors } from '@/hooks/useColors';
import type { Period } from '@/models/time';
import { CardText } from './ResultCard';

/** A tick's label needs this share of the width between itself and any other label. */
const MIN_TICK_SPACING = 0.26;

export interface TimelineSegment extends Period {
  color: ColorToken;
}

export interface TimelineTick {
  utc: string;
  label: string;
}

export interface TimelineProps {
  /** Consecutive, and at least one. */
  segments: readonly TimelineSegment[];
  accessibilityLabel: string;
  startLabel?: string;
  endLabel?: string;
  /** Labels under the bar. One that would overlap another is left out. */
  ticks?: readonly TimelineTick[];
  legend?: readonly { color: ColorToken; label: string }[];
  hasNowMarker?: boolean;
}

/** Draws duty, day and night, or rest as one bar on the result card. */
export function Timeline(props: TimelineProps): ReactElement {
  const { segments, accessibilityLabel, startLabel, endLabel, ticks = [], legend = [] } = props;
  const colors = useColors();
  const range = {
    fromMin: Math.min(...segments.map((segment) => toEpochMin(segment.fromUtc))),
    toMin: Math.max(...segments.map((segment) => toEpochMin(segment.toUtc))),
  };
  return (
    <View className="gap-0.5">
      <View accessible role="img" aria-label={accessibilityLabel} className="h-5 justify-center">
        <View className="h-3 flex-row gap-0.5 overflow-hidden rounded-md">
          {segments.map(({ fromUtc, toUtc, color }) => (
            <View
              key={fromUtc}
              style={{
                flex: toEpochMin(toUtc) - toEpochMin(fromUtc),
                backgroundColor: colors[color],
              }}
            />
          ))}
        </View>
        {props.hasNowMarker && <NowMarker range={range} />}
      </View>
      {startLabel && (
        <View className="flex-row justify-between gap-3">
          <CardText variant="bodySmall" className="shrink">
            {startLabel}
          </CardText>
          {selectTicks(ticks, range).map(({ label, share }) => (
            <View key={share} className="absolute -ml-10 w-20" style={{ left: toPercent(share) }}>
              <CardText variant="bodySmall" className="text-center">
                {label}
              </CardText>
            </View>
          ))}
          <CardText variant="bodySmall" className="shrink text-right">
            {endLabel}
          </CardText>
        </View>
      )}
      {legend.length > 0 && (
        <View className="flex-row flex-wrap gap-x-3">
          {legend.map(({ color, label }) => (
            <View key={label} className="flex-row items-center gap-1">
              <View className="h-2.5 w-2.5 rounded-sm" style={{ backgroundColor: colors[color] }} />
              <CardText variant="bodySmall">{label}</CardText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

function NowMarker({ range }: { range: Interval }): ReactElement | null {
  const share = getShare(useNowMin(), range);
  if (share < 0 || share > 1) return null;
  return (
    <View
      testID="now-marker"
      className="absolute -ml-1 h-5 w-1.5 rounded border border-resultCard bg-onResultCard"
      style={{ left: toPercent(share) }}
    />
  );
}

function selectTicks(
  ticks: readonly TimelineTick[],
  range: Interval,
): { label: string; share: number }[] {
  const selectedTicks = [];
  let previousShare = 0;
  for (const { utc, label } of ticks) {
    const share = getShare(toEpochMin(utc), range);
    if (share - previousShare < MIN_TICK_SPACING || 1 - share < MIN_TICK_SPACING) continue;
    selectedTicks.push({ label, share });
    previousShare = share;
  }
  return selectedTicks;
}

function getShare(epochMin: number, range: Interval): number {
  return (epochMin - range.fromMin) / (range.toMin - range.fromMin);
}

function toPercent(share: number): DimensionValue {
  return `${share * 100}%`;
}
