import type { ReactElement } from 'react';
import { EmptyState, LoadFailedState, LoadingState } from '@/components/layouts/EmptyState';
import { Screen } from '@/components/layouts/Screen';
import { Banner } from '@/components/primitives/Banner';
import { SettingChips, useSettingEditor } from '@/components/settings/SettingControls';
import { MonthTotals } from '@/components/totals/MonthTotals';
import { DUTY_ERROR_STRINGS } from '@/constants/strings/duty';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { TOTALS_STRINGS } from '@/constants/strings/totals';
import { useTotals } from '@/hooks/totals/useTotals';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function TotalsScreen(): ReactElement {
  return (
    <Screen title={TOTALS_STRINGS.title}>
      <TotalsContent />
    </Screen>
  );
}

function TotalsContent(): ReactElement {
  const state = useTotals();
  switch (state.status) {
    case 'ready':
      return <MonthTotals {...state} />;
    case 'loading':
      return <LoadingState />;
    case 'failed':
      return <LoadFailedState onRetry={state.retryLoad} />;
    case 'needsRegulation':
      return <RegulationPrompt />;
    case 'empty':
      return <NoWorkState unfinishedCount={state.unfinishedCount} />;
    case 'unknownTimeZone':
      return (
        <>
          <Banner tone="error" message={DUTY_ERROR_STRINGS.unknownTimeZone} />
          <SettingChips names={['baseTimeZone']} />
        </>
      );
  }
}

function RegulationPrompt(): ReactElement {
  const [editor, openEditor] = useSettingEditor('applicableRegulation');
  return (
    <>
      <EmptyState
        icon="scale-balance"
        title={TOTALS_STRINGS.regulationTitle}
        message={TOTALS_STRINGS.regulationMessage}
        action={{ label: SETTINGS_STRINGS.chooseRegulation, onPress: openEditor }}
      />
      {editor}
    </>
  );
}

function NoWorkState({ unfinishedCount }: { unfinishedCount: number }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="chart-bar"
      title={TOTALS_STRINGS.emptyTitle}
      message={
        unfinishedCount > 0
          ? TOTALS_STRINGS.formatUnfinished(unfinishedCount)
          : TOTALS_STRINGS.emptyMessage
      }
      action={{ label: TOTALS_STRINGS.emptyAction, onPress: () => navigation.navigate('CrewDuty') }}
    />
  );
}
