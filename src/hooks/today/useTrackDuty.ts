import { useRef } from 'react';
import { STORAGE_STRINGS } from '@/constants/strings/storage';
import { TODAY_ACTION_STRINGS, TRACKING_STRINGS as STRINGS } from '@/constants/strings/today';
import { MAX_SPAN_MIN, MINUTES_PER_HOUR } from '@/constants/time';
import { type DutyQuery, toDutyEntry } from '@/domain/duty/toDutyEntry';
import { getEntryStartUtc } from '@/domain/roster/entries';
import { createClockDisplay } from '@/domain/time/clockDisplay';
import { shiftUtc, toEpochMin } from '@/domain/time/instant';
import { formatDuration } from '@/domain/time/typedTime';
import { listOverlappedDuties } from '@/domain/today/listOverlappedDuties';
import { useAdapters, useStores } from '@/hooks/appContext';
import { useSettings } from '@/hooks/settings/useSettings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useShowNotice } from '@/hooks/useShowNotice';
import type { RosterEntry } from '@/models/roster';
import { getNowMin } from '@/services/clock';
import { createId } from '@/services/createId';
import { readRosterPeriod } from '@/stores/roster/rosterSelection';
import { toEntryReference } from '@/stores/roster/storedChange';
import { useRosterAction } from './useRosterAction';

/** A report older than this may have been meant for the next day. */
const MAX_UNCONFIRMED_AGE_MIN = 6 * MINUTES_PER_HOUR;

/**
 * Returns a function that adds a calculation to the roster as a duty, and goes to Home. It asks
 * before it accepts an old report, and before it replaces the duties that the new one overlaps.
 */
export function useTrackDuty(): (query: DutyQuery) => Promise<void> {
  const { clock, confirm } = useAdapters();
  const { roster } = useStores();
  const settings = useSettings();
  const navigation = useAppNavigation();
  const runAction = useRosterAction();
  const showNotice = useShowNotice();
  const isTrackingRef = useRef(false);

  function formatDateTime(utc: string, { inputs }: DutyQuery): string {
    return createClockDisplay(inputs.timeZone, utc, settings.timeDisplay).formatDateTime(utc);
  }

  async function confirmDate(query: DutyQuery): Promise<boolean> {
    const { reportUtc } = query.inputs;
    const ageMin = getNowMin(clock) - toEpochMin(reportUtc);
    if (ageMin <= MAX_UNCONFIRMED_AGE_MIN) return true;
    const message = STRINGS.formatOldReport(
      formatDateTime(reportUtc, query),
      formatDuration(ageMin),
    );
    return confirm({ title: STRINGS.oldReportTitle, message, confirmLabel: STRINGS.track });
  }

  async function confirmReplacement(duties: RosterEntry[], query: DutyQuery): Promise<boolean> {
    if (duties.length === 0) return true;
    const reports = duties.map((duty) => formatDateTime(getEntryStartUtc(duty), query));
    return confirm({
      title: STRINGS.replaceTitle,
      message: STRINGS.formatReplace(reports),
      confirmLabel: STRINGS.replace,
      isDestructive: true,
    });
  }

  async function trackDuty(query: DutyQuery): Promise<void> {
    if (!(await confirmDate(query))) return;
    const duty = toDutyEntry(query, createId(clock));
    const period = {
      fromUtc: shiftUtc(duty.reportUtc, -MAX_SPAN_MIN),
      toUtc: shiftUtc(duty.reportUtc, MAX_SPAN_MIN),
    };
    const content = await readRosterPeriod(roster, period, settings);
    if (!content) return showNotice({ message: STORAGE_STRINGS.writeNeedsUnreadData });

    const replacedDuties = listOverlappedDuties(duty, content.entries, settings);
    if (!(await confirmReplacement(replacedDuties, query))) return;
    const { tracked, replaced } = TODAY_ACTION_STRINGS.notices;
    const isStored = await runAction(replacedDuties.length > 0 ? replaced : tracked, () => ({
      save: [duty],
      remove: replacedDuties.map(toEntryReference),
    }));
    if (isStored && navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Home' });
  }

  return async (query) => {
    if (isTrackingRef.current) return;
    isTrackingRef.current = true;
    await trackDuty(query).finally(() => (isTrackingRef.current = false));
  };
}
