import { type ReactElement, useMemo, useState } from 'react';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { Screen } from '@/components/layouts/Screen';
import { Footnote, Section } from '@/components/layouts/Section';
import { AppButton } from '@/components/primitives/AppButton';
import { type FigureRow, FigureRows } from '@/components/results/FigureRows';
import { ResultBadge, ResultCard, ResultHeadline } from '@/components/results/ResultCard';
import { BACKUP_STRINGS as STRINGS } from '@/constants/strings/backup';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { listLegs } from '@/domain/roster/entries';
import { mergeSavedWork } from '@/domain/savedWork/mergeSavedWork';
import type { ReviewStep } from '@/hooks/backup/useBackupTask';
import { useBackupDate } from '@/hooks/backup/useLastBackup';
import type { BackupContent } from '@/stores/backup/readBackup';

interface RestoreReviewProps {
  step: ReviewStep;
  onCancel(): void;
}

/** What a valid backup holds, before anything is stored. */
export function RestoreReview({ step, onCancel }: RestoreReviewProps): ReactElement {
  const { content, isAppEmpty, accept } = step;
  const [replacesSettings, setReplacesSettings] = useState(isAppEmpty);
  const date = useBackupDate(content.createdAt);
  const rows = useMemo(() => createContentRows(content), [content]);
  return (
    <Screen
      title={STRINGS.restore}
      footer={
        <>
          <AppButton isFlexible mode="outlined" label={COMMON_STRINGS.cancel} onPress={onCancel} />
          <AppButton
            isFlexible
            icon="backup-restore"
            label={STRINGS.restore}
            onPress={() => accept({ replacesSettings })}
          />
        </>
      }
    >
      <ResultCard
        label={STRINGS.reviewLabel}
        aside={<ResultBadge tone="success" text={STRINGS.reviewBadge} />}
      >
        {date && <ResultHeadline value={date.text} caption={STRINGS.formatAge(date.ageInDays)} />}
      </ResultCard>
      <Section>
        <SwitchRow
          label={STRINGS.replacesSettings}
          hint={STRINGS.replacesSettingsHint}
          value={replacesSettings}
          onChange={setReplacesSettings}
        />
      </Section>
      <Section title={STRINGS.contentTitle}>
        <FigureRows rows={rows} />
        <Footnote>{STRINGS.mergeNote}</Footnote>
      </Section>
    </Screen>
  );
}

function createContentRows({ values, rosterEntries, documents }: BackupContent): FigureRow[] {
  const { entries } = mergeSavedWork(rosterEntries);
  const { contents } = STRINGS;
  const itemsByLabel: [string, unknown[] | undefined][] = [
    [contents.rosterEntries, entries],
    [contents.legs, entries.flatMap((entry) => (entry.kind === 'duty' ? listLegs(entry) : []))],
    [contents.records, values.history],
    [contents.airports, values.customAirports],
    [contents.hourOperations, values.hourOperations?.flat()],
    [contents.documents, documents],
    [contents.highlights, values.highlights?.flatMap(({ highlights }) => highlights)],
  ];
  return itemsByLabel.map(([label, items = []]) => ({
    label,
    value: items.length.toLocaleString('pt-BR'),
  }));
}
