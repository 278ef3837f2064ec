import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldLabel } from '@/components/forms/FieldLabel';
import { Footnote, Section, SectionTitle } from '@/components/layouts/Section';
import { ListRow } from '@/components/lists/ListRow';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { LEG_LOG_STRINGS } from '@/constants/strings/legLog';
import { CAREER_STRINGS as STRINGS } from '@/constants/strings/logbook';
import { type CareerGroup, type CareerPart, groupCareer } from '@/domain/logbook/careerTotals';
import type { LogTotals } from '@/domain/logbook/logTotals';
import { formatDuration } from '@/domain/time/typedTime';
import { useSettings } from '@/hooks/settings/useSettings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { OpeningBalance } from '@/models/logbook';
import type { CrewRole } from '@/models/settings';
import { describeAirTime, describeConditions } from './describeTotals';
import { joinFacts } from './joinFacts';

/** The career by aircraft type, by role and by year. */
export function CareerGroups({ parts }: { parts: readonly CareerPart[] }): ReactElement {
  const { crewRole } = useSettings();
  const years = groupCareer(parts, 'year').sort((a, b) => Number(b.key) - Number(a.key));
  return (
    <>
      <GroupSection
        title={STRINGS.byType}
        groups={groupCareer(parts, 'aircraftType')}
        getLabel={(aircraftType) => aircraftType || STRINGS.noType}
      />
      {crewRole === 'flight' && (
        <GroupSection
          title={STRINGS.byRole}
          groups={groupCareer(parts, 'role')}
          getLabel={(role) => (role ? LEG_LOG_STRINGS.roles[role] : STRINGS.noRole)}
        />
      )}
      <GroupSection
        title={STRINGS.byYear}
        groups={years}
        getLabel={(year) => year || STRINGS.openingBalance}
      />
    </>
  );
}

interface GroupSectionProps<Key> {
  title: string;
  groups: readonly CareerGroup<Key>[];
  getLabel(key: Key): string;
}

function GroupSection<Key extends string>(props: GroupSectionProps<Key>): ReactElement {
  const { title, groups, getLabel } = props;
  const { crewRole } = useSettings();
  return (
    <Section title={title}>
      {groups.map(({ key, totals }) => (
        <View key={key} accessible testID={`career-${getLabel(key)}`} className="flex-row gap-3">
          <FieldLabel label={getLabel(key)} hint={describeGroup(totals, crewRole)} />
          <AppText variant="titleMedium">{formatDuration(totals.blockMin)}</AppText>
        </View>
      ))}
    </Section>
  );
}

function describeGroup(totals: LogTotals, crewRole: CrewRole): string | undefined {
  const hasLandings = crewRole === 'flight' && totals.landingCount > 0;
  const parts = [
    describeAirTime(totals),
    ...describeConditions(totals, crewRole),
    hasLandings && LEG_LOG_STRINGS.formatLandingCount(totals.landingCount),
  ];
  return joinFacts(parts) || undefined;
}

export function OpeningBalanceList({ balances }: { balances: OpeningBalance[] }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View className="overflow-hidden rounded-xl bg-surface py-4">
      <View className="gap-1 px-4">
        <SectionTitle>{STRINGS.openingBalance}</SectionTitle>
        <Footnote>{STRINGS.openingBalanceHint}</Footnote>
      </View>
      {[...balances]
        .sort((a, b) => b.blockMin - a.blockMin)
        .map(({ id, aircraftType, role, blockMin }) => (
          <ListRow
            key={id}
            hasChevron
            title={aircraftType ?? STRINGS.noType}
            description={role && LEG_LOG_STRINGS.roles[role]}
            value={formatDuration(blockMin)}
            onPress={() => navigation.navigate('OpeningBalance', { balanceId: id })}
          />
        ))}
      <View className="px-4 pt-3">
        <AppButton
          mode="outlined"
          icon="plus"
          label={STRINGS.addBalance}
          onPress={() => navigation.navigate('OpeningBalance')}
        />
      </View>
    </View>
  );
}
