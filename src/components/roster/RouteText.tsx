import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, type AppTextProps } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { ROSTER_STRINGS } from '@/constants/strings/roster';
import { useFormatAirportCode } from '@/hooks/roster/useRosterChoices';
import type { Leg } from '@/models/roster';

interface RouteTextProps extends Pick<AppTextProps, 'variant' | 'color'> {
  leg: Pick<Leg, 'origin' | 'destination'>;
}

/** "GRU → BSB", in the kind of code that the user types. Nunito has no arrow. */
export function RouteText({ leg, variant = 'labelLarge', color }: RouteTextProps): ReactElement {
  const formatCode = useFormatAirportCode();
  const originCode = formatCode(leg.origin);
  const destinationCode = formatCode(leg.destination);
  return (
    <View
      accessible
      role="img"
      aria-label={ROSTER_STRINGS.formatRoute(originCode, destinationCode)}
      className="flex-row items-center gap-1"
    >
      <AppText variant={variant} color={color}>
        {originCode}
      </AppText>
      <Icon name="arrow-right" size={16} color={color} />
      <AppText variant={variant} color={color}>
        {destinationCode}
      </AppText>
    </View>
  );
}
