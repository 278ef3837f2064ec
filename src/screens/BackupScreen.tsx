import type { ReactElement } from 'react';
import { BackupNotes, LastBackupCard } from '@/components/backup/BackupCards';
import { RestoreReview } from '@/components/backup/RestoreReview';
import { Screen } from '@/components/layouts/Screen';
import { AppButton } from '@/components/primitives/AppButton';
import { Banner } from '@/components/primitives/Banner';
import { ProgressCard } from '@/components/results/ProgressCard';
import { BACKUP_STRINGS as STRINGS } from '@/constants/strings/backup';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { useBackupTask } from '@/hooks/backup/useBackupTask';

export function BackupScreen(): ReactElement {
  const { step, backUp, restore, cancel } = useBackupTask();
  if (step.kind === 'review') return <RestoreReview step={step} onCancel={cancel} />;

  if (step.kind !== 'idle') {
    const cancelButton = (
      <AppButton
        isFlexible
        mode="outlined"
        label={COMMON_STRINGS.cancel}
        disabled={step.kind === 'restoring'}
        onPress={cancel}
      />
    );
    return (
      <Screen title={STRINGS.title} footer={cancelButton}>
        <ProgressCard label={STRINGS.progressLabels[step.kind]} fraction={step.fraction} />
        <BackupNotes />
      </Screen>
    );
  }

  return (
    <Screen
      title={STRINGS.title}
      footer={
        <>
          <AppButton isFlexible mode="outlined" label={STRINGS.restore} onPress={restore} />
          <AppButton
            isFlexible
            icon="content-save-outline"
            label={STRINGS.backUp}
            onPress={backUp}
          />
        </>
      }
    >
      <LastBackupCard />
      {step.outcome && <Banner {...step.outcome} />}
      <BackupNotes />
    </Screen>
  );
}
