import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Footnote, Section } from '@/components/layouts/Section';
import { Banner } from '@/components/primitives/Banner';
import { CitationLinks } from '@/components/results/CitationLinks';
import type { CitationId } from '@/constants/citations';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { TOTALS_STRINGS } from '@/constants/strings/totals';
import { convertsNightTime } from '@/domain/duty/dutyNight';
import { CUMULATIVE_RULES } from '@/domain/totals/cumulativeLimits';
import type { LimitUsage } from '@/domain/totals/limitUsage';
import { useSettings } from '@/hooks/settings/useSettings';
import type { TotalsMonth } from '@/hooks/totals/useTotals';
import { describeEarlyMornings, describeLimitUsage, selectShownPeriod } from './describeUsage';
import { UsageBar, type UsageBarProps } from './UsageBar';

/** Flight time, duty and madrugadas against their limits, each with its citation. */
export function LimitSections({ totals, regulation }: TotalsMonth): ReactElement {
  const { flightLimits, dutyLimits, earlyMornings, isCurrentMonth, airBasisFlightCount } = totals;
  const { aircraftCategory } = useSettings();
  const rules = CUMULATIVE_RULES[regulation];
  const describeLimit = (usage: LimitUsage): UsageBarProps =>
    describeLimitUsage(usage, isCurrentMonth);
  const stricterCategory = flightLimits
    .map((usage) => selectShownPeriod(usage, isCurrentMonth).aircraftCategory)
    .find((category) => category !== aircraftCategory);

  return (
    <>
      <Section title={TOTALS_STRINGS.flightSection}>
        <UsageBars name="flight" bars={flightLimits.map(describeLimit)} />
        {airBasisFlightCount > 0 && (
          <Banner tone="info" message={TOTALS_STRINGS.formatAirBasis(airBasisFlightCount)} />
        )}
        {stricterCategory && (
          <Footnote>
            {TOTALS_STRINGS.formatMixedCategory(
              SETTINGS_STRINGS.aircraftCategories[stricterCategory],
            )}
          </Footnote>
        )}
        <SourceLink citationId={rules.flight.citationId} />
      </Section>
      <Section title={TOTALS_STRINGS.dutySection}>
        <UsageBars name="duty" bars={dutyLimits.map(describeLimit)} />
        <Footnote>{TOTALS_STRINGS.otherWorkNote}</Footnote>
        {convertsNightTime(regulation) && <Footnote>{TOTALS_STRINGS.statutoryDutyNote}</Footnote>}
        <SourceLink citationId={rules.duty.citationId} />
      </Section>
      <Section title={TOTALS_STRINGS.earlyMornings}>
        <UsageBars
          name="earlyMorning"
          bars={describeEarlyMornings(earlyMornings, isCurrentMonth)}
        />
        <SourceLink citationId={rules.earlyMorningCitationId} />
      </Section>
    </>
  );
}

function UsageBars({ name, bars }: { name: string; bars: UsageBarProps[] }): ReactElement {
  return (
    <View className="gap-4">
      {bars.map((bar) => (
        <View key={bar.label} testID={`usage-${name}-${bar.label}`}>
          <UsageBar {...bar} />
        </View>
      ))}
    </View>
  );
}

/** The negative margin absorbs the chip's touch padding. */
function SourceLink({ citationId }: { citationId: CitationId }): ReactElement {
  return (
    <View className="-my-2">
      <CitationLinks citationIds={[citationId]} />
    </View>
  );
}
