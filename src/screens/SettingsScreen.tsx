import type { ReactElement } from 'react';
import { BackupRow } from '@/components/backup/BackupRow';
import { Screen } from '@/components/layouts/Screen';
import { ListRow } from '@/components/lists/ListRow';
import { ProfileRow } from '@/components/settings/ProfileRow';
import { SettingRow } from '@/components/settings/SettingControls';
import { SettingGroup } from '@/components/settings/SettingGroup';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { OWN_AGREEMENT_STRINGS } from '@/constants/strings/profile';
import { SETTINGS_STRINGS as STRINGS } from '@/constants/strings/settings';
import { useRestoreDefaults } from '@/hooks/settings/useRestoreDefaults';
import { useSettings } from '@/hooks/settings/useSettings';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const restoreDefaults = useRestoreDefaults();
  const { ownAgreement } = useSettings();
  const ruleCount = Object.values(ownAgreement).filter((rule) => rule !== undefined).length;
  return (
    <Screen title={COMMON_STRINGS.tabs.Settings}>
      <SettingGroup title={STRINGS.groups.operation}>
        <ProfileRow />
        <ListRow
          hasChevron
          title={OWN_AGREEMENT_STRINGS.title}
          description={OWN_AGREEMENT_STRINGS.rowHint}
          value={
            ruleCount > 0
              ? OWN_AGREEMENT_STRINGS.formatRuleCount(ruleCount)
              : OWN_AGREEMENT_STRINGS.off
          }
          onPress={() => navigation.navigate('OwnAgreement')}
        />
        <SettingRow name="ruleProfile" />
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
        <BackupRow />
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
