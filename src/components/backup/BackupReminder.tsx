import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppButton } from '@/components/primitives/AppButton';
import { AppText } from '@/components/primitives/AppText';
import { BACKUP_STRINGS } from '@/constants/strings/backup';
import { useIsBackupDue } from '@/hooks/backup/useLastBackup';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** One quiet line, shown only while a backup is due. */
export function BackupReminder(): ReactElement | null {
  const navigation = useAppNavigation();
  if (!useIsBackupDue()) return null;
  return (
    <View className="flex-row items-center gap-1 pl-1">
      <AppText variant="bodyMedium" color="onSurfaceVariant" className="flex-1">
        {BACKUP_STRINGS.reminder}
      </AppText>
      <AppButton
        mode="text"
        label={BACKUP_STRINGS.backUp}
        onPress={() => navigation.navigate('Backup')}
      />
    </View>
  );
}
