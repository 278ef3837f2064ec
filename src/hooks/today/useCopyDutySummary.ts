import { DUTY_SUMMARY_STRINGS } from '@/constants/strings/dutySummary';
import type { DutyResult } from '@/domain/roster/results';
import { formatDutySummary } from '@/domain/today/formatDutySummary';
import { useAdapters } from '@/hooks/appContext';
import { useFormatAirportCode } from '@/hooks/roster/useRosterChoices';
import { useSettings } from '@/hooks/settings/useSettings';
import { useShowNotice } from '@/hooks/useShowNotice';
import type { DutyEntry } from '@/models/roster';

/** Returns a function that copies a duty as plain text, and says whether the clipboard took it. */
export function useCopyDutySummary(): (duty: DutyEntry, result: DutyResult) => Promise<void> {
  const { clipboard } = useAdapters();
  const { timeDisplay } = useSettings();
  const formatAirportCode = useFormatAirportCode();
  const showNotice = useShowNotice();
  return async (duty, result) => {
    const text = formatDutySummary(duty, result, { timeDisplay, formatAirportCode });
    try {
      await clipboard.copyText(text);
      showNotice({ message: DUTY_SUMMARY_STRINGS.copied });
    } catch {
      showNotice({ message: DUTY_SUMMARY_STRINGS.copyFailed });
    }
  };
}
