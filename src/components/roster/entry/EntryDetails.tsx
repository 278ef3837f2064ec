import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Accordion } from '@/components/layouts/Accordion';
import { Footnote, Section, SectionTitle } from '@/components/layouts/Section';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { FindingList } from '@/components/roster/FindingList';
import { MissingSettingsBanner } from '@/components/roster/MissingSettingsBanner';
import { AgreementQuestion } from '@/components/settings/AgreementQuestion';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { DUTY_SUMMARY_STRINGS } from '@/constants/strings/dutySummary';
import { ROSTER_STRINGS as STRINGS } from '@/constants/strings/roster';
import { UNDECIDED_RULE_STRINGS } from '@/constants/strings/rosterChecks';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import type { DutyResult } from '@/domain/roster/results';
import { useCheckedEntry } from '@/hooks/roster/useCheckedEntry';
import { useSettings, useUpdateSettings } from '@/hooks/settings/useSettings';
import { useCopyDutySummary } from '@/hooks/today/useCopyDutySummary';
import type { RosterEntry } from '@/models/roster';
import { ActivityRows } from './ActivityRows';
import { DutyCard } from './DutyCard';
import { LimitDetails } from './LimitDetails';
import { PeriodCard } from './PeriodCard';

interface EntryDetailsProps {
  entry: RosterEntry;
  /** The roster around `entry`, which is one of them. */
  entries: readonly RosterEntry[];
  onDelete(): void;
}

/** One entry, checked against the roster around it. */
export function EntryDetails({ entry, entries, onDelete }: EntryDetailsProps): ReactElement {
  const { duty, standby, checks, regulation, missingSettings } = useCheckedEntry(entry, entries);
  const copySummary = useCopyDutySummary();
  const checkedDuty = entry.kind === 'duty' && duty ? { entry, duty } : null;
  return (
    <>
      {entry.kind !== 'duty' && <PeriodCard entry={entry} standby={standby} />}
      {checkedDuty && <DutyCard {...checkedDuty} />}
      {duty && <AgreementPrompt duty={duty} />}
      <MissingSettingsBanner missingSettings={missingSettings} />
      {checkedDuty && (
        <ActivityRows entry={checkedDuty.entry} startTimeZone={checkedDuty.duty.startTimeZone} />
      )}
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <SectionTitle>{STRINGS.checksTitle}</SectionTitle>
        <Footnote>{SETTINGS_STRINGS.regulations[regulation]}</Footnote>
      </View>
      {checks.length === 0 && <Footnote>{STRINGS.noChecks}</Footnote>}
      <FindingList checks={checks} entryId={entry.id} />
      {checkedDuty && <LimitDetails {...checkedDuty} />}
      <Accordion icon="help-circle-outline" title={STRINGS.notDecidedTitle}>
        {UNDECIDED_RULE_STRINGS.map((rule) => (
          <AppText key={rule} variant="bodyMedium">
            {rule}
          </AppText>
        ))}
      </Accordion>
      <View className="flex-row flex-wrap gap-2">
        {checkedDuty && (
          <AppButton
            isFlexible
            mode="outlined"
            icon="clipboard-text-outline"
            label={DUTY_SUMMARY_STRINGS.copy}
            onPress={() => copySummary(checkedDuty.entry, checkedDuty.duty)}
          />
        )}
        <AppButton
          isFlexible
          mode="outlined"
          icon="delete-outline"
          color="error"
          label={COMMON_STRINGS.delete}
          onPress={onDelete}
        />
      </View>
    </>
  );
}

/** Asks for the collective agreement while its unanswered question lowers this duty's limit. */
function AgreementPrompt({ duty }: { duty: DutyResult }): ReactElement | null {
  const { hasAgreementAbove12Hours } = useSettings();
  const updateSettings = useUpdateSettings();
  const lowersLimit = duty.limitSteps.some(({ code }) => code === 'agreement');
  if (!lowersLimit || hasAgreementAbove12Hours !== null) return null;
  return (
    <Section>
      <AgreementQuestion
        value={null}
        onChange={(hasAgreement) => updateSettings({ hasAgreementAbove12Hours: hasAgreement })}
      />
    </Section>
  );
}
