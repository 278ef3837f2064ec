import type { ReactElement } from 'react';
import { Accordion } from '@/components/layouts/Accordion';
import { Footnote } from '@/components/layouts/Section';
import { AppText } from '@/components/primitives/AppText';
import { Banner } from '@/components/primitives/Banner';
import { BaseZonePrompt } from '@/components/settings/BaseZonePrompt';
import { SettingChips } from '@/components/settings/SettingControls';
import { TOTALS_STRINGS } from '@/constants/strings/totals';
import type { TotalsMonth } from '@/hooks/totals/useTotals';
import { DayChart } from './DayChart';
import { DayList } from './DayList';
import { LimitSections } from './LimitSections';
import { MonthCard } from './MonthCard';

export function MonthTotals(props: TotalsMonth): ReactElement {
  const { days, unfinishedCount, isCurrentMonth } = props.totals;
  return (
    <>
      <MonthCard {...props} />
      <Footnote>{TOTALS_STRINGS.savedOnly}</Footnote>
      {isCurrentMonth && unfinishedCount > 0 && (
        <Banner tone="info" message={TOTALS_STRINGS.formatUnfinished(unfinishedCount)} />
      )}
      <BaseZonePrompt />
      <SettingChips names={['applicableRegulation', 'aircraftCategory', 'baseTimeZone']} />
      <LimitSections {...props} />
      <DayChart days={days} />
      <DayList days={days} />
      <Accordion title={TOTALS_STRINGS.methodSection} icon="information-outline">
        {TOTALS_STRINGS.methodNotes.map((note) => (
          <AppText key={note} variant="bodyMedium">
            {note}
          </AppText>
        ))}
      </Accordion>
    </>
  );
}
