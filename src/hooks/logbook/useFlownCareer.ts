import { useEffect, useState } from 'react';
import { type CareerPart, summarizeLegs } from '@/domain/logbook/careerTotals';
import { listFlownLegs } from '@/domain/logbook/flownLegs';
import { useAdapters } from '@/hooks/appContext';
import { type RosterView, useWholeRoster } from '@/hooks/roster/useRosterPeriod';
import { useSettings } from '@/hooks/settings/useSettings';
import type { RosterEntry } from '@/models/roster';
import { getNowMin } from '@/services/clock';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';

/** The entries summed between two frames. Each of their legs needs the sun's position. */
const BATCH_SIZE = 250;

/** Sums every flown leg of the roster, in batches. `parts` is null until that is done. */
export function useFlownCareer(): { roster: RosterView; parts: CareerPart[] | null } {
  const { clock } = useAdapters();
  const settings = useSettings();
  const roster = useWholeRoster();
  const entries = roster.status === 'loaded' ? roster.entries : null;
  const [summary, setSummary] = useState<{ entries: RosterEntry[]; parts: CareerPart[] }>();

  useEffect(() => {
    let isCancelled = false;
    async function summarizeEntries(allEntries: RosterEntry[]): Promise<void> {
      const nowMin = getNowMin(clock);
      const parts: CareerPart[] = [];
      for (let index = 0; index < allEntries.length; index += BATCH_SIZE) {
        if (index > 0) await yieldToEventLoop();
        if (isCancelled) return;
        const batch = allEntries.slice(index, index + BATCH_SIZE);
        parts.push(...summarizeLegs(listFlownLegs(batch, settings, nowMin)));
      }
      setSummary({ entries: allEntries, parts });
    }
    if (entries) void summarizeEntries(entries);
    return () => {
      isCancelled = true;
    };
  }, [entries, settings, clock]);

  return { roster, parts: summary?.entries === entries ? summary.parts : null };
}
