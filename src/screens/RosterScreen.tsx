import type { ReactElement } from 'react';
import { LoadingState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { COMMON_STRINGS } from '@/constants/strings/common';

export function RosterScreen(): ReactElement {
  return (
    <Screen title={COMMON_STRINGS.tabs.Roster}>
      <LoadingState />
    </Screen>
  );
}
