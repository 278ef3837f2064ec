import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SectionTitle } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { IconCircle, type IconName } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { HOME_STRINGS } from '@/constants/strings/home';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { CalculatorRoutes } from '@/models/routes/calculatorRoutes';

/** Below this width, at the user's font scale, three titles do not fit side by side. */
const MIN_GRID_WIDTH = 355;

interface Tile {
  route: keyof CalculatorRoutes;
  icon: IconName;
}

const TILE_GROUPS: { title: string; tiles: Tile[] }[] = [
  {
    title: HOME_STRINGS.groups.beforeFlight,
    tiles: [
      { route: 'Rbac117', icon: 'airplane-clock' },
      { route: 'AppendixE', icon: 'airplane-check' },
      { route: 'AirTaxi', icon: 'airplane-takeoff' },
    ],
  },
  {
    title: HOME_STRINGS.groups.duringDuty,
    tiles: [
      { route: 'SplitDuty', icon: 'pause-circle-outline' },
      { route: 'CrewRest', icon: 'bed-outline' },
      { route: 'CrewDuty', icon: 'timer-outline' },
    ],
  },
  {
    title: HOME_STRINGS.groups.logbook,
    tiles: [
      { route: 'FlightTime', icon: 'theme-light-dark' },
      { route: 'Converter', icon: 'swap-horizontal' },
      { route: 'HourCalculator', icon: 'plus-minus-variant' },
    ],
  },
];

export function CalculatorGrid(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isGrid = width / fontScale >= MIN_GRID_WIDTH;
  return (
    <>
      {TILE_GROUPS.map(({ title, tiles }) => (
        <View key={title} className="gap-2">
          <SectionTitle>{title}</SectionTitle>
          <View className={`gap-2 ${isGrid ? 'flex-row' : 'flex-col'}`}>
            {tiles.map((tile) => (
              <CalculatorTile key={tile.route} {...tile} isGrid={isGrid} />
            ))}
          </View>
        </View>
      ))}
    </>
  );
}

function CalculatorTile({ route, icon, isGrid }: Tile & { isGrid: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { title, subtitle } = HOME_STRINGS.tiles[route];
  return (
    <View className={`overflow-hidden rounded-xl bg-surface ${isGrid ? 'flex-1' : ''}`}>
      <Touchable
        isFlexible
        accessibilityLabel={`${title} ${subtitle}`}
        onPress={() => navigation.navigate(route)}
        className={isGrid ? 'min-h-28 gap-2 py-3 pl-2.5' : 'flex-row items-center gap-3 p-3'}
      >
        <IconCircle name={icon} />
        <View className="shrink">
          <AppText variant="titleSmall">{title}</AppText>
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}
