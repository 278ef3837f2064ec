import { useState } from 'react';
import { IMPORT_STRINGS as STRINGS } from '@/constants/strings/import';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import { identifyInput, type ImportInput } from '@/domain/import/importDraft';
import { findDateEvidence, listFormatGaps } from '@/domain/import/table/tableFormat';
import { useAdapters, useStores } from '@/hooks/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '@/models/importFormat';
import {
  IMPORT_MIME_TYPES,
  MAX_IMPORT_BYTE_COUNT,
  type ReadErrorCode,
  readImportText,
} from '@/services/import/readImportText';
import { runInSlices } from '@/services/runInSlices';
import { type CancellableJob, type JobOptions, useCancellableJob } from './useCancellableJob';

type OpenErrorCode = ReadErrorCode | 'notRecognised' | 'tooManyRows' | 'unbalancedQuotes';

export interface OpenImport extends Pick<CancellableJob, 'fraction' | 'cancel'> {
  error: string | null;
  openFile(): Promise<void>;
  openText(text: string): Promise<void>;
}

function describeError(errorCode: OpenErrorCode, lineNumber = 0): string | null {
  switch (errorCode) {
    case 'cancelled':
      return null;
    case 'tooLarge':
      return STRINGS.formatTooLarge(MAX_IMPORT_MEGABYTES);
    case 'tooManyRows':
      return STRINGS.formatTooManyRows(MAX_IMPORT_ROW_COUNT);
    case 'unbalancedQuotes':
      return STRINGS.formatUnbalancedQuotes(lineNumber);
    case 'workbook':
    case 'pdfWithoutText':
    case 'pdfNotReport':
    case 'notRecognised':
    case 'storageFailed':
      return STRINGS.errors[errorCode];
    default: {
      const { title, message } = LIBRARY_STRINGS.importErrors[errorCode];
      return `${title}. ${message}`;
    }
  }
}

/** A table goes straight to the review only if the user has confirmed its columns before. */
function needsColumnsStep(input: ImportInput): boolean {
  if (input.kind !== 'table') return false;
  const { table, format, isFormatKnown } = input;
  return (
    !isFormatKnown ||
    listFormatGaps(table, format, findDateEvidence(table, format.columns)).length > 0
  );
}

/** Reads a file or pasted text into the session's draft, and opens the next step. */
export function useOpenImport(): OpenImport {
  const adapters = useAdapters();
  const { importFormats, importSession, customAirports } = useStores();
  const navigation = useAppNavigation();
  const { fraction, runJob, cancel } = useCancellableJob();
  const [error, setError] = useState<string | null>(null);

  async function readText(text: string, options: JobOptions): Promise<void> {
    if (text.length > MAX_IMPORT_BYTE_COUNT) return setError(describeError('tooLarge'));
    await Promise.all([importFormats.getState().load(), customAirports.getState().load()]);
    const outcome = await runInSlices(identifyInput(text, importFormats.getState().value), options);
    if (!outcome) return;
    if (!outcome.ok) return setError(describeError(outcome.errorCode, outcome.lineNumber));
    importSession.getState().setDraft({ input: outcome.value, airportChoices: {} });
    navigation.navigate(needsColumnsStep(outcome.value) ? 'ImportColumns' : 'ImportReview');
  }

  async function pickText({ signal, onProgress }: JobOptions): Promise<string | null> {
    try {
      const file = await adapters.fileTransfer.pickFile(IMPORT_MIME_TYPES);
      if (!file) return null;
      onProgress(0);
      const text = await readImportText(adapters, file, {
        signal,
        onProgress: (progress) => onProgress(progress.fraction),
      });
      if (text.ok) return text.value;
      setError(describeError(text.errorCode));
    } catch {
      setError(describeError('storageFailed'));
    }
    return null;
  }

  return {
    fraction,
    cancel,
    error,
    openFile: () =>
      runJob(async (options) => {
        setError(null);
        const text = await pickText(options);
        if (text !== null) await readText(text, options);
      }),
    openText: (text) =>
      runJob((options) => {
        setError(null);
        return readText(text, options);
      }),
  };
}
