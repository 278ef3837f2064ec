import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppDialog } from '@/components/layouts/AppDialog';
import { ListRow, type ListRowProps } from '@/components/lists/ListRow';
import { IconAction } from '@/components/primitives/IconAction';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import type { CalendarMonth } from '@/domain/time/calendarMonth';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** The app bar's ways to the screens that read or fill the roster. */
export function RosterActions({ month }: { month: CalendarMonth }): ReactElement {
  const { navigate } = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuRows: ListRowProps[] = [
    {
      icon: 'tray-arrow-down',
      title: STRINGS.import,
      description: STRINGS.importHint,
      onPress: () => navigate('Import'),
    },
    {
      icon: 'tray-arrow-up',
      title: STRINGS.export,
      description: STRINGS.exportHint,
      onPress: () => navigate('Export', { month }),
    },
    {
      icon: 'account-cog-outline',
      title: STRINGS.profile,
      description: STRINGS.profileHint,
      onPress: () => navigate('Profile'),
    },
  ];
  return (
    <>
      <IconAction
        icon="chart-bar"
        color="onAppBar"
        label={STRINGS.totals}
        onPress={() => navigate('Totals', { month })}
      />
      <IconAction
        icon="notebook-outline"
        color="onAppBar"
        label={STRINGS.logbook}
        onPress={() => navigate('Logbook', { month })}
      />
      <IconAction
        icon="dots-vertical"
        color="onAppBar"
        label={STRINGS.moreActions}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <AppDialog
          title={STRINGS.moreActions}
          dismissLabel={COMMON_STRINGS.close}
          onDismiss={() => setIsMenuOpen(false)}
        >
          <View className="px-2">
            {menuRows.map((row) => (
              <ListRow
                {...row}
                key={row.title}
                onPress={() => {
                  setIsMenuOpen(false);
                  row.onPress();
                }}
              />
            ))}
          </View>
        </AppDialog>
      )}
    </>
  );
}
