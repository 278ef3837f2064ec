import { useEffect, useRef, useState } from 'react';
import { BACKUP_STRINGS as STRINGS } from '@/constants/strings/backup';
import { useStores } from '@/hooks/appContext';
import type { BackupFailure, RestoreOptions } from '@/stores/backup/backupActions';
import { MAX_BACKUP_GIGABYTES } from '@/stores/backup/backupFormat';
import type { BackupContent } from '@/stores/backup/readBackup';

export interface BackupOutcome {
  tone: 'success' | 'warning' | 'error';
  message: string;
}

export interface ProgressStep {
  kind: keyof typeof STRINGS.progressLabels;
  fraction: number;
}

export interface ReviewStep {
  kind: 'review';
  content: BackupContent;
  isAppEmpty: boolean;
  accept(choice: { replacesSettings: boolean }): void;
}

export type BackupStep =
  { kind: 'idle'; outcome: BackupOutcome | null } | ProgressStep | ReviewStep;

export interface BackupTask {
  step: BackupStep;
  backUp(): Promise<void>;
  restore(): Promise<void>;
  /** Also runs when the screen closes. A restore that is already writing goes on to its end. */
  cancel(): void;
}

export function useBackupTask(): BackupTask {
  const { backupActions, notices } = useStores();
  const [step, setStep] = useState<BackupStep>({ kind: 'idle', outcome: null });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(
    task: (signal: AbortSignal) => Promise<BackupOutcome | null>,
  ): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    const outcome = await task(controller.signal);
    controllerRef.current = null;
    setStep({ kind: 'idle', outcome });
    // A task that ends after its screen has closed still reports how.
    if (outcome && controller.signal.aborted) {
      notices.getState().showNotice({ message: outcome.message });
    }
  }

  async function backUp(signal: AbortSignal): Promise<BackupOutcome | null> {
    const onProgress = (fraction: number): void => setStep({ kind: 'backingUp', fraction });
    const result = await backupActions.backUp({ signal, onProgress });
    if (!result.ok) {
      return result.errorCode === 'failed'
        ? { tone: 'error', message: STRINGS.backUpFailed }
        : describeFailure(result.errorCode);
    }
    const { fileName, damagedCount } = result.value;
    return damagedCount > 0
      ? { tone: 'warning', message: STRINGS.formatSavedPartly(fileName, damagedCount) }
      : { tone: 'success', message: STRINGS.formatSaved(fileName) };
  }

  async function restoreBackup(signal: AbortSignal): Promise<BackupOutcome | null> {
    let kind: ProgressStep['kind'] = 'checking';
    const onProgress = (fraction: number): void => setStep({ kind, fraction });
    const review: RestoreOptions['review'] = (content, isAppEmpty) =>
      new Promise((resolve) => {
        if (signal.aborted) return resolve(null);
        signal.addEventListener('abort', () => resolve(null));
        const accept: ReviewStep['accept'] = (choice) => {
          kind = 'restoring';
          onProgress(0);
          resolve(choice);
        };
        setStep({ kind: 'review', content, isAppEmpty, accept });
      });
    const result = await backupActions.restore({ signal, onProgress, review });
    return result.ok
      ? { tone: 'success', message: STRINGS.restored }
      : describeFailure(result.errorCode);
  }

  return {
    step,
    backUp: () => runTask(backUp),
    restore: () => runTask(restoreBackup),
    cancel: () => controllerRef.current?.abort(),
  };
}

function describeFailure(failure: BackupFailure): BackupOutcome | null {
  if (failure === 'cancelled') return null;
  const message =
    failure === 'tooLarge' ? STRINGS.formatTooLarge(MAX_BACKUP_GIGABYTES) : STRINGS.errors[failure];
  return { tone: 'error', message };
}
