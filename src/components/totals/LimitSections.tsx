import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Footnote, Section } from '@/components/layouts/Section';
import { Banner } from '@/components/primitives/Banner';
import { CitationLinks } from '@/components/results/CitationLinks';
import type { CitationId } from '@/constants/citations';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { TOTALS_STRINGS as STRINGS } from '@/constants/strings/totals';
import { getRosterRuleSet } from '@/domain/rules/ruleSets';
import { formatDuration } from '@/domain/time/typedTime';
import { MEASURES, type Totals } from '@/domain/totals/calculateTotals';
import { useSettings } from '@/hooks/settings/useSettings';
import { describeEarlyMorningCount, describeLimit } from './describeUsage';
import { UsageBar, type UsageBarProps } from './UsageBar';

/** Flight time, work and madrugadas against their limits, each with its citation. */
export function LimitSections({ totals }: { totals: Totals }): ReactElement {
  const { today, earlyMornings } = totals;
  const ruleSet = getRosterRuleSet(useSettings());
  return (
    <>
      {MEASURES.map((measure) => (
        <LimitSection
          key={measure}
          name={measure}
          title={STRINGS.sections[measure]}
          bars={totals[measure].limits.map((projection) => describeLimit(projection, today))}
          citationIds={totals[measure].limits.map(({ limit }) => limit.citationId)}
        >
          {measure === 'flight' && <FlightNotes totals={totals} />}
        </LimitSection>
      ))}
      <LimitSection
        name="earlyMorning"
        title={STRINGS.formatEarlyMornings(earlyMornings.epochDays.length)}
        bars={earlyMornings.counts.map((count) => describeEarlyMorningCount(count, today))}
        citationIds={[ruleSet.earlyMornings.citationId]}
      />
    </>
  );
}

interface LimitSectionProps {
  name: string;
  title: string;
  bars: UsageBarProps[];
  citationIds: CitationId[];
  children?: ReactNode;
}

function LimitSection({
  name,
  title,
  bars,
  citationIds,
  children,
}: LimitSectionProps): ReactElement {
  return (
    <Section title={title}>
      {bars.map((bar) => (
        <View key={bar.label} testID={`usage-${name}-${bar.label}`}>
          <UsageBar {...bar} />
        </View>
      ))}
      {children}
      {/* The negative margin absorbs the chip's touch padding. */}
      <View className="-my-2">
        <CitationLinks citationIds={[...new Set(citationIds)]} />
      </View>
    </Section>
  );
}

function FlightNotes({ totals }: { totals: Totals }): ReactElement {
  const { flight, incompleteFlightCount, nightFlightMin } = totals;
  const { aircraftCategory, crewRole } = useSettings();
  const stricterCategory = flight.limits
    .map(({ period }) => period.aircraftCategory)
    .find((category) => category !== aircraftCategory);
  return (
    <>
      {incompleteFlightCount > 0 && (
        <Banner tone="info" message={STRINGS.formatIncompleteFlights(incompleteFlightCount)} />
      )}
      {stricterCategory && (
        <Footnote>
          {STRINGS.formatMixedCategory(SETTINGS_STRINGS.aircraftCategories[stricterCategory])}
        </Footnote>
      )}
      {crewRole === 'flight' && nightFlightMin > 0 && (
        <Footnote>{STRINGS.formatNightFlight(formatDuration(nightFlightMin))}</Footnote>
      )}
    </>
  );
}
