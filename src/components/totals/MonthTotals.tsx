import type { ReactElement } from 'react';
import { Accordion } from '@/components/layouts/Accordion';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { Banner } from '@/components/primitives/Banner';
import { BaseZonePrompt } from '@/components/settings/BaseZonePrompt';
import { SettingChips } from '@/components/settings/SettingControls';
import { PRIOR_HOURS_STRINGS, TOTALS_STRINGS as STRINGS } from '@/constants/strings/totals';
import type { Totals } from '@/domain/totals/calculateTotals';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { DayChart } from './DayChart';
import { DayList } from './DayList';
import { LimitSections } from './LimitSections';

export function MonthTotals({ totals }: { totals: Totals }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <DayChart days={totals.days} />
      {totals.needsPriorHours && (
        <Banner tone="info" message={STRINGS.incompleteMessage}>
          <AppButton
            mode="text"
            color="onPrimaryContainer"
            label={PRIOR_HOURS_STRINGS.open}
            onPress={() => navigation.navigate('PriorHours')}
          />
        </Banner>
      )}
      <BaseZonePrompt />
      <LimitSections totals={totals} />
      <DayList days={totals.days} />
      <Accordion title={STRINGS.methodSection} icon="information-outline">
        {STRINGS.methodNotes.map((note) => (
          <AppText key={note} variant="bodyMedium">
            {note}
          </AppText>
        ))}
      </Accordion>
      <SettingChips names={['applicableRegulation', 'aircraftCategory', 'baseTimeZone']} />
    </>
  );
}
