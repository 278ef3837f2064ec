import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { Banner } from '@/components/primitives/Banner';
import { SettingGroup } from '@/components/settings/SettingGroup';
import { SETTINGS_STRINGS as STRINGS } from '@/constants/strings/settings';

export function OperatorProfileScreen(): ReactElement {
  return (
    <Screen title={STRINGS.operatorProfile}>
      <Banner tone="info" message={STRINGS.operatorProfileNotice} />
      <SettingGroup
        title={STRINGS.groups.operatorDuty}
        names={['operatorSingleDuty', 'operatorAugmentedDuty', 'operatorDoubleDuty']}
      />
      <SettingGroup title={STRINGS.groups.operatorNight} names={['nightStart', 'nightEnd']} />
      <SettingGroup
        title={STRINGS.groups.operatorBreak}
        names={['breakMinMin', 'breakMaxMin', 'breakCreditRatio']}
      />
    </Screen>
  );
}
