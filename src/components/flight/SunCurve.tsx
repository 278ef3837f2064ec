import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { CardText } from '@/components/results/ResultCard';
import { FLIGHT_STRINGS } from '@/constants/strings/flight';
import { NIGHT_THRESHOLDS_DEG } from '@/domain/flight/elevationProfile';
import { useColors } from '@/hooks/useColors';
import type { SunType } from '@/models/settings';

const HEIGHT = 48;
const MARKER_RADIUS = 5;

interface SunCurveProps {
  /** Equally spaced over the flight. */
  elevationsDeg: readonly number[];
  sunType: SunType;
  /** Where day and night change, from 0 to 1. */
  transitionRatios: readonly number[];
}

/** The sun's elevation over the flight, against the dashed night threshold. */
export function SunCurve({
  elevationsDeg,
  sunType,
  transitionRatios,
}: SunCurveProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const thresholdDeg = NIGHT_THRESHOLDS_DEG[sunType];
  const maxDeg = Math.max(...elevationsDeg, thresholdDeg + 1);
  const minDeg = Math.min(...elevationsDeg, thresholdDeg - 1);
  const getY = (elevationDeg: number): number =>
    MARKER_RADIUS + ((maxDeg - elevationDeg) / (maxDeg - minDeg)) * (HEIGHT - 2 * MARKER_RADIUS);
  const thresholdY = getY(thresholdDeg);
  const points = elevationsDeg.map(
    (elevationDeg, index) =>
      `${(index / (elevationsDeg.length - 1)) * width},${getY(elevationDeg)}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={FLIGHT_STRINGS.formatCurveDescription(
        elevationsDeg[0] ?? 0,
        elevationsDeg.at(-1) ?? 0,
      )}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      className="-mb-1 -mt-3"
    >
      <CardText variant="bodySmall" className="text-right">
        {FLIGHT_STRINGS.formatCurveLabel(FLIGHT_STRINGS.thresholdLabels[sunType])}
      </CardText>
      <Svg width="100%" height={HEIGHT}>
        <Line
          x1={0}
          x2={width}
          y1={thresholdY}
          y2={thresholdY}
          stroke={colors.resultCardLine}
          strokeDasharray="3 4"
        />
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={colors.onResultCard}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {transitionRatios.map((positionRatio) => (
          <Circle
            key={positionRatio}
            cx={positionRatio * width}
            cy={thresholdY}
            r={MARKER_RADIUS}
            fill={colors.day}
          />
        ))}
      </Svg>
    </View>
  );
}
