import { useMemo, useState } from 'react';
import { EXPORT_STRINGS as STRINGS } from '@/constants/strings/import';
import { findCatalogAirport } from '@/domain/airports/airportCatalog';
import { formatRosterCsv } from '@/domain/export/formatRosterCsv';
import { getEntryStartMin } from '@/domain/roster/entries';
import { formatDay } from '@/domain/time/calendarDay';
import { type DayRange, resolveDays } from '@/domain/time/calendarRange';
import { toEpochMin } from '@/domain/time/instant';
import { toPeriod } from '@/domain/time/interval';
import { useAdapters } from '@/hooks/appContext';
import { type RosterView, useRosterPeriod } from '@/hooks/roster/useRosterPeriod';
import { useSettings } from '@/hooks/settings/useSettings';
import type { RosterEntry } from '@/models/roster';
import { getAirportCatalog } from '@/services/airports/getAirportCatalog';
import { saveFile } from '@/services/files/stagedTransfer';
import { runInSlices } from '@/services/runInSlices';
import { type CancellableJob, type JobOptions, useCancellableJob } from './useCancellableJob';

const ENTRIES_PER_WRITE = 500;

export interface RosterExport extends Pick<CancellableJob, 'fraction' | 'cancel'> {
  roster: RosterView;
  /** The entries that start in the period. Null until all of it has been read. */
  entries: RosterEntry[] | null;
  outcome: { tone: 'success' | 'error'; message: string } | null;
  save(): Promise<void>;
}

function createFileName(days: DayRange | null): string {
  if (!days) return STRINGS.formatFileName(STRINGS.wholeRosterFileName);
  const dates = [days.fromDay, days.toDay].map((epochDay) => formatDay(epochDay, 'y-MM-dd'));
  return STRINGS.formatFileName(dates.join('-a-'));
}

/** Exports `days` at the base, or the whole roster for null. */
export function useRosterExport(days: DayRange | null): RosterExport {
  const adapters = useAdapters();
  const settings = useSettings();
  const { fraction, runJob, cancel } = useCancellableJob();
  const [outcome, setOutcome] = useState<RosterExport['outcome']>(null);
  const period = days && toPeriod(resolveDays(days, settings.baseTimeZone));
  const roster = useRosterPeriod(period);
  const fromMin = period ? toEpochMin(period.fromUtc) : -Infinity;
  const entries = useMemo(
    () =>
      roster.status === 'loaded'
        ? roster.entries.filter((entry) => getEntryStartMin(entry) >= fromMin)
        : null,
    [roster, fromMin],
  );

  async function writeFile(options: JobOptions): Promise<string | null> {
    const directory = await adapters.fileTransfer.pickDirectory();
    if (!directory || !entries) return null;
    options.onProgress(0);
    const catalog = getAirportCatalog();
    const context = {
      settings,
      findBundledAirport: (code: string) => findCatalogAirport(catalog, code),
    };
    const parts = await runInSlices(formatRosterCsv(entries, context), options);
    if (!parts) return null;
    return saveFile(adapters, directory, createFileName(days), async (write) => {
      for (let index = 0; index < parts.length; index += ENTRIES_PER_WRITE) {
        await write(
          new TextEncoder().encode(parts.slice(index, index + ENTRIES_PER_WRITE).join('')),
        );
      }
    });
  }

  async function exportEntries(options: JobOptions): Promise<void> {
    setOutcome(null);
    try {
      const fileName = await writeFile(options);
      if (fileName) setOutcome({ tone: 'success', message: STRINGS.formatSaved(fileName) });
    } catch {
      setOutcome({ tone: 'error', message: STRINGS.failed });
    }
  }

  return { roster, entries, outcome, fraction, cancel, save: () => runJob(exportEntries) };
}
