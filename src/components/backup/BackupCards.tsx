import type { ReactElement } from 'react';
import { NoteSection } from '@/components/layouts/NoteSection';
import { CardText, ResultCard, ResultHeadline } from '@/components/results/ResultCard';
import { BACKUP_STRINGS as STRINGS } from '@/constants/strings/backup';
import { TIME_STRINGS } from '@/constants/strings/time';
import { useLastBackupDate } from '@/hooks/backup/useLastBackup';

const NOTES = [
  { icon: 'archive-outline', ...STRINGS.notes.content },
  { icon: 'folder-outline', ...STRINGS.notes.location },
  { icon: 'backup-restore', ...STRINGS.notes.merge },
] as const;

export function LastBackupCard(): ReactElement {
  const date = useLastBackupDate();
  const value = date === null ? STRINGS.never : (date?.text ?? TIME_STRINGS.emptyFigure);
  return (
    <ResultCard label={STRINGS.lastBackup}>
      <ResultHeadline
        value={value}
        caption={date ? STRINGS.formatAge(date.ageInDays) : undefined}
      />
      {date === null && <CardText>{STRINGS.neverCaption}</CardText>}
    </ResultCard>
  );
}

export function BackupNotes(): ReactElement {
  return <NoteSection notes={NOTES} />;
}
