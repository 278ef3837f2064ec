import { useCallback, useMemo } from 'react';
import { type ImportDraft, parseDraft } from '@/domain/import/importDraft';
import type { ParsedImport } from '@/domain/import/parsedImport';
import { getReviewPeriod, type ImportReview, reviewImport } from '@/domain/import/reviewImport';
import { toEpochMin } from '@/domain/time/instant';
import { useAdapters } from '@/hooks/appContext';
import { useFindAirport } from '@/hooks/logbook/useFindAirport';
import { type FailedRosterView, useRosterPeriod } from '@/hooks/roster/useRosterPeriod';
import { useSettings } from '@/hooks/settings/useSettings';
import type { Period } from '@/models/time';
import { createId } from '@/services/createId';
import { useIncrementalTask } from './useIncrementalTask';

/** Holds no stored month, for the time before the file's period is known. */
const EMPTY_PERIOD: Period = {
  fromUtc: '1900-01-01T00:00:00.000Z',
  toUtc: '1900-01-01T00:00:00.000Z',
};

export interface ReviewedImport extends ImportReview {
  parsed: ParsedImport;
}

export type ReviewState =
  | { status: 'working'; fraction: number }
  | { status: 'failed'; roster: FailedRosterView }
  /** While `isCurrent` is false, `review` is from before the user's last answer. */
  | { status: 'ready'; review: ReviewedImport; isCurrent: boolean };

/** Parses `draft`, and compares it with the stored roster. */
export function useImportReview(draft: ImportDraft, keepsMissing: boolean): ReviewState {
  const { clock } = useAdapters();
  const settings = useSettings();
  const findAirport = useFindAirport();
  const { baseAirport, baseTimeZone } = settings;

  const parsing = useIncrementalTask(
    useCallback(
      () => parseDraft(draft, { baseAirport, baseTimeZone }, findAirport),
      [draft, baseAirport, baseTimeZone, findAirport],
    ),
  );
  const parsed = parsing.value;
  const roster = useRosterPeriod(parsed ? getReviewPeriod(parsed, baseTimeZone) : EMPTY_PERIOD);

  const reviewing = useIncrementalTask(
    useMemo(() => {
      if (!parsed || roster.status !== 'loaded') return null;
      return function* () {
        const nowMin = toEpochMin(clock.getNowMs());
        const options = { settings, nowMin, keepsMissing, createId: () => createId(clock) };
        return { ...(yield* reviewImport(parsed, roster, options)), parsed };
      };
    }, [parsed, roster, settings, keepsMissing, clock]),
  );

  if (parsed && roster.status === 'failed') return { status: 'failed', roster };
  if (!reviewing.value) {
    return {
      status: 'working',
      fraction: parsed ? (1 + reviewing.fraction) / 2 : parsing.fraction / 2,
    };
  }
  return {
    status: 'ready',
    review: reviewing.value,
    isCurrent: parsing.isCurrent && reviewing.isCurrent,
  };
}
