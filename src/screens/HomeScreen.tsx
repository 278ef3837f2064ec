import type { ReactElement } from 'react';
import { CalculatorGrid } from '@/components/home/CalculatorGrid';
import { HeaderClock } from '@/components/home/HeaderClock';
import { TodayCard } from '@/components/home/TodayCard';
import { Screen } from '@/components/layouts/Screen';
import { ProfilePrompt } from '@/components/settings/ProfilePrompt';
import { COMMON_STRINGS } from '@/constants/strings/common';

export function HomeScreen(): ReactElement {
  return (
    <Screen title={COMMON_STRINGS.appName} accessory={<HeaderClock />}>
      <TodayCard>
        <ProfilePrompt />
        <CalculatorGrid />
      </TodayCard>
    </Screen>
  );
}
