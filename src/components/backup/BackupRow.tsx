import type { ReactElement } from 'react';
import { ListRow } from '@/components/lists/ListRow';
import { BACKUP_STRINGS as STRINGS } from '@/constants/strings/backup';
import { useLastBackupDate } from '@/hooks/backup/useLastBackup';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** The row of Ajustes, with the date of the last backup. */
export function BackupRow(): ReactElement {
  const navigation = useAppNavigation();
  const date = useLastBackupDate();
  return (
    <ListRow
      hasChevron
      title={STRINGS.rowTitle}
      description={STRINGS.rowHint}
      value={date === null ? STRINGS.never : date?.text}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
