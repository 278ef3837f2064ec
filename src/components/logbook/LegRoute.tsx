import type { ReactElement } from 'react';
import { AppText } from '@/components/primitives/AppText';
import { RouteText } from '@/components/roster/RouteText';
import type { ColorToken } from '@/constants/colors';
import { LEG_LOG_STRINGS } from '@/constants/strings/legLog';
import { isPlaceholderAirport } from '@/domain/roster/airports';
import type { Leg } from '@/models/roster';

/** The route of `leg`. A flight saved in manual mode may have none. */
export function LegRoute({ leg, color }: { leg: Leg; color?: ColorToken }): ReactElement {
  if (!isPlaceholderAirport(leg.origin) || !isPlaceholderAirport(leg.destination)) {
    return <RouteText leg={leg} color={color} />;
  }
  return (
    <AppText variant="labelLarge" color={color}>
      {LEG_LOG_STRINGS.noRoute}
    </AppText>
  );
}
