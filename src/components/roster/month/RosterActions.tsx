import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';
import { guardPress } from '@/components/primitives/guardPress';
import { IconAction } from '@/components/primitives/IconAction';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import type { CalendarMonth } from '@/domain/time/calendarMonth';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useColors } from '@/hooks/useColors';

/** The app bar's ways to the screens that read or fill the roster. */
export function RosterActions({ month }: { month: CalendarMonth }): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuItems = [
    { icon: 'tray-arrow-down', title: STRINGS.import, open: () => navigation.navigate('Import') },
    {
      icon: 'tray-arrow-up',
      title: STRINGS.export,
      open: () => navigation.navigate('Export', { month }),
    },
    {
      icon: 'account-cog-outline',
      title: STRINGS.profile,
      open: () => navigation.navigate('Profile'),
    },
  ];
  return (
    <>
      <IconAction
        icon="chart-bar"
        color="onAppBar"
        label={STRINGS.totals}
        onPress={() => navigation.navigate('Totals', { month })}
      />
      <IconAction
        icon="notebook-outline"
        color="onAppBar"
        label={STRINGS.logbook}
        onPress={() => navigation.navigate('Logbook', { month })}
      />
      <Menu
        visible={isMenuOpen}
        anchorPosition="bottom"
        overlayAccessibilityLabel={STRINGS.closeMenu}
        contentStyle={{ backgroundColor: colors.surface, borderRadius: 12 }}
        onDismiss={() => setIsMenuOpen(false)}
        anchor={
          <IconAction
            icon="dots-vertical"
            color="onAppBar"
            label={STRINGS.moreActions}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      >
        <View role="menu">
          {menuItems.map(({ icon, title, open }) => (
            <Menu.Item
              key={title}
              leadingIcon={icon}
              title={title}
              accessibilityLabel={title}
              onPress={guardPress(() => {
                setIsMenuOpen(false);
                open();
              })}
            />
          ))}
        </View>
      </Menu>
    </>
  );
}
