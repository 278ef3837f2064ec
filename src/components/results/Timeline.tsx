import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import type { ColorToken } from '@/constants/colors';
import { toEpochMin } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/interval';
import { useNowMin } from '@/hooks/time/useNowMin';
import { useColors } from '@/hooks/useColors';
import type { Period } from '@/models/time';
import { CardText } from './ResultCard';

export interface TimelineSegment extends Period {
  color: ColorToken;
}

export interface TimelineTick {
  /** The position along the bar, from 0 to 1. */
  positionRatio: number;
  label: string;
}

interface LegendEntry {
  color: ColorToken;
  label: string;
}

export interface TimelineProps {
  /** Consecutive, and at least one. */
  segments: readonly TimelineSegment[];
  accessibilityLabel: string;
  startLabel?: string;
  endLabel?: string;
  /** A label under the bar. The caller checks that it clears startLabel and endLabel. */
  tick?: TimelineTick;
  legend?: readonly LegendEntry[];
  /** Drawn between the labels, so that it adds no line. */
  centerLegend?: LegendEntry;
  hasNowMarker?: boolean;
}

/** Draws duty, day and night, or rest as one bar on the result card. */
export function Timeline(props: TimelineProps): ReactElement {
  const { segments, accessibilityLabel, startLabel, endLabel, tick, legend = [] } = props;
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
          {props.centerLegend && <LegendItem {...props.centerLegend} />}
          {tick && (
            <View className="absolute -ml-10 w-20" style={{ left: toPercent(tick.positionRatio) }}>
              <CardText variant="bodySmall" className="text-center">
                {tick.label}
              </CardText>
            </View>
          )}
          <CardText variant="bodySmall" className="shrink text-right">
            {endLabel}
          </CardText>
        </View>
      )}
      {legend.length > 0 && (
        <View className="flex-row flex-wrap gap-x-3">
          {legend.map((entry) => (
            <LegendItem key={entry.label} {...entry} />
          ))}
        </View>
      )}
    </View>
  );
}

function LegendItem({ color, label }: LegendEntry): ReactElement {
  const colors = useColors();
  return (
    <View className="flex-row items-center gap-1">
      <View className="h-2.5 w-2.5 rounded-sm" style={{ backgroundColor: colors[color] }} />
      <CardText variant="bodySmall">{label}</CardText>
    </View>
  );
}

function NowMarker({ range }: { range: Interval }): ReactElement | null {
  const positionRatio = (useNowMin() - range.fromMin) / (range.toMin - range.fromMin);
  if (positionRatio < 0 || positionRatio > 1) return null;
  return (
    <View
      testID="now-marker"
      className="absolute -ml-1 h-5 w-1.5 rounded border border-resultCard bg-onResultCard"
      style={{ left: toPercent(positionRatio) }}
    />
  );
}

function toPercent(positionRatio: number): DimensionValue {
  return `${positionRatio * 100}%`;
}
