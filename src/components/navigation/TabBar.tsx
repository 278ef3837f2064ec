import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { Touchable } from '@/components/primitives/Touchable';
import { COMMON_STRINGS } from '@/constants/strings/common';
import type { TabRoutes } from '@/models/routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'calculator-variant',
  Roster: 'calendar-month',
  History: 'history',
  Library: 'bookshelf',
  Settings: 'cog-outline',
};

/** At this size and scale "Biblioteca" fits a fifth of 320 dp. */
const LABEL_STYLE = { fontSize: 12 };
const MAX_LABEL_SCALE = 1.1;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      className="border-t border-outlineVariant bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {state.routes.map((route, routeIndex) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = routeIndex === state.index;
          return (
            <View key={route.key} className="flex-1">
              <Touchable
                role="tab"
                aria-selected={isSelected}
                accessibilityLabel={COMMON_STRINGS.tabs[name]}
                // A tab keeps its parameters, and a tap on the selected one clears them.
                onPress={() => navigation.navigate(name, isSelected ? undefined : route.params)}
                className="items-center gap-1 py-2.5"
              >
                <View
                  className={`h-8 w-14 items-center justify-center overflow-hidden rounded-2xl ${isSelected ? 'bg-primaryContainer' : 'bg-transparent'}`}
                >
                  <Icon
                    name={TAB_ICONS[name]}
                    color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
                  />
                </View>
                <AppText
                  variant="bodySmall"
                  color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                  style={LABEL_STYLE}
                >
                  {COMMON_STRINGS.tabs[name]}
                </AppText>
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  );
}
