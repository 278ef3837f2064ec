import { type ReactElement, useState } from 'react';
import { SegmentedChoice } from '@/components/forms/SegmentedChoice';
import { Screen } from '@/components/layouts/Screen';
import { Footnote, Section } from '@/components/layouts/Section';
import { AppButton } from '@/components/primitives/AppButton';
import { Banner } from '@/components/primitives/Banner';
import { ProgressCard } from '@/components/results/ProgressCard';
import { CardText, ResultCard, ResultHeadline } from '@/components/results/ResultCard';
import { MonthSwitcher } from '@/components/roster/MonthSwitcher';
import { RosterFailureBanner } from '@/components/storage/RosterFailureBanner';
import { DayRangeChips } from '@/components/transfer/DayRangeChips';
import { formatDayRange } from '@/components/transfer/formatDayRange';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { EXPORT_STRINGS as STRINGS, REVIEW_STRINGS } from '@/constants/strings/import';
import { listLegs } from '@/domain/roster/entries';
import { getMonthOfDay } from '@/domain/time/calendarMonth';
import { getMonthDays, parseMonthDays } from '@/domain/time/calendarRange';
import { useRosterToday } from '@/hooks/roster/useRosterToday';
import { useRosterExport } from '@/hooks/transfer/useRosterExport';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import type { RosterEntry } from '@/models/roster';

const SCOPES = ['month', 'days', 'all'] as const;

function describeEntries(entries: readonly RosterEntry[]): string {
  const legs = entries.flatMap((entry) => (entry.kind === 'duty' ? listLegs(entry) : []));
  return entries.length === 0 ? STRINGS.empty : STRINGS.formatLegCount(legs.length);
}

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const todayEpochDay = useRosterToday();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('month');
  const [chosenDays, setChosenDays] = useState(() =>
    parseMonthDays(route.params?.month ?? getMonthOfDay(todayEpochDay)),
  );
  const days = { month: getMonthDays(chosenDays.fromDay), days: chosenDays, all: null }[scope];
  const { roster, entries, outcome, fraction, save, cancel } = useRosterExport(days);

  if (fraction !== null) {
    return (
      <Screen
        title={STRINGS.title}
        footer={
          <AppButton isFlexible mode="outlined" label={COMMON_STRINGS.cancel} onPress={cancel} />
        }
      >
        <ProgressCard label={STRINGS.writing} fraction={fraction} />
      </Screen>
    );
  }

  const labels = {
    month: (
      <MonthSwitcher
        month={getMonthOfDay(chosenDays.fromDay)}
        onChange={(month) => setChosenDays(parseMonthDays(month))}
      />
    ),
    days: formatDayRange(chosenDays),
    all: STRINGS.wholeRoster,
  };
  return (
    <Screen
      title={STRINGS.title}
      footer={
        <AppButton
          isFlexible
          icon="tray-arrow-up"
          label={STRINGS.save}
          disabled={!entries?.length}
          onPress={save}
        />
      }
    >
      <ResultCard label={labels[scope]}>
        <ResultHeadline
          value={entries ? REVIEW_STRINGS.formatNumber(entries.length) : '–'}
          caption={REVIEW_STRINGS.formatEntryUnit(entries?.length ?? 0)}
        />
        {roster.status !== 'failed' && (
          <CardText>{entries ? describeEntries(entries) : COMMON_STRINGS.loading}</CardText>
        )}
      </ResultCard>
      {roster.status === 'failed' && <RosterFailureBanner roster={roster} />}
      {outcome && <Banner {...outcome} />}
      <Section title={STRINGS.scope}>
        <SegmentedChoice
          label={STRINGS.scope}
          values={SCOPES}
          valueLabels={STRINGS.scopes}
          value={scope}
          onChange={(value) => setScope(value)}
        />
        {scope === 'days' && <DayRangeChips days={chosenDays} onChange={setChosenDays} />}
        <Footnote>{STRINGS.note}</Footnote>
      </Section>
    </Screen>
  );
}
