import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { ListRow } from '@/components/lists/ListRow';
import { SettingGroup } from '@/components/settings/SettingGroup';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { SETTINGS_STRINGS as STRINGS } from '@/constants/strings/settings';
import { useRestoreDefaults } from '@/hooks/settings/useRestoreDefaults';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const restoreDefaults = useRestoreDefaults();
  return (
    <Screen title={COMMON_STRINGS.tabs.Settings}>
      <SettingGroup
        title={STRINGS.groups.operation}
        names={['baseTimeZone', 'applicableRegulation', 'aircraftCategory', 'ruleProfile']}
      >
        <ListRow
          hasChevron
          title={STRINGS.operatorProfile}
          description={STRINGS.operatorProfileHint}
          onPress={() => navigation.navigate('OperatorProfile')}
        />
      </SettingGroup>
      <SettingGroup
        title={STRINGS.groups.postFlight}
        names={['postFlightDomesticMin', 'postFlightIntlMin']}
      />
      <SettingGroup
        title={STRINGS.groups.logbook}
        names={['defaultSunType', 'defaultSpeedKt', 'decimalPlaces']}
      >
        <ListRow
          hasChevron
          title={STRINGS.airports}
          description={STRINGS.airportsHint}
          onPress={() => navigation.navigate('Airports')}
        />
      </SettingGroup>
      <SettingGroup title={STRINGS.groups.display} names={['timeDisplay', 'theme']} />
      <SettingGroup title={STRINGS.groups.app}>
        <ListRow
          hasChevron
          title={STRINGS.about}
          description={STRINGS.aboutHint}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          title={STRINGS.restoreDefaults}
          description={STRINGS.restoreHint}
          onPress={restoreDefaults}
        />
      </SettingGroup>
    </Screen>
  );
}
