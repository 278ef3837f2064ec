import { useMemo, useState } from 'react';
import { PRIOR_HOURS_STRINGS } from '@/constants/strings/totals';
import { findUnknownTimeZone } from '@/domain/roster/findUnknownTimeZone';
import { createLedger } from '@/domain/roster/ledger';
import { getMonthOfDay, getUtcMonthStart } from '@/domain/time/calendarMonth';
import { parseMonthDays } from '@/domain/time/calendarRange';
import { formatDuration } from '@/domain/time/typedTime';
import {
  listPriorHoursFields,
  parsePriorMinutes,
  type PriorHoursField,
  setPriorMinutes,
} from '@/domain/totals/priorHours';
import { useRosterForMonth } from '@/hooks/roster/useRosterPeriod';
import { useRosterToday } from '@/hooks/roster/useRosterToday';
import { useSettings, useUpdateSettings } from '@/hooks/settings/useSettings';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirmLeave } from '@/hooks/useConfirmLeave';
import { useShowNotice } from '@/hooks/useShowNotice';

export interface PriorHoursInput extends PriorHoursField {
  text: string;
  /** Null for valid text. The screen shows it once the field is left. */
  error: string | null;
  /** What the roster already holds for the same month and measure. */
  rosterMin: number;
  setText(text: string): void;
}

export interface PriorHoursForm {
  inputs: PriorHoursInput[];
  /** Whether a save was refused, after which every error shows. */
  hasSaveFailed: boolean;
  fillEmptyWithZero(): void;
  saveHours(): Promise<void>;
}

export function usePriorHoursForm(): PriorHoursForm {
  const navigation = useAppNavigation();
  const showNotice = useShowNotice();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  // The fields keep their months when the month changes while the form is open.
  const [currentMonth] = useState(getMonthOfDay(useRosterToday()));
  const fields = listPriorHoursFields(currentMonth);
  const [initialTexts] = useState(() =>
    fields.map(({ month, name }) => {
      const minutes = settings.priorHours[month]?.[name];
      return minutes === undefined ? '' : formatDuration(minutes);
    }),
  );
  const [texts, setTexts] = useState(initialTexts);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const allowLeave = useConfirmLeave(texts.some((text, index) => text !== initialTexts[index]));

  const roster = useRosterForMonth(currentMonth);
  const entries = roster.status === 'loaded' ? roster.entries : null;
  const ledger = useMemo(
    () =>
      entries && !findUnknownTimeZone(entries, settings)
        ? createLedger(entries, settings, { fromUtc: getUtcMonthStart(currentMonth) })
        : null,
    [entries, settings, currentMonth],
  );

  const inputs = fields.map((field, index): PriorHoursInput => {
    const text = texts[index] ?? '';
    const value = parsePriorMinutes(text, field.month);
    const measure = field.name === 'workMin' ? 'work' : 'flight';
    return {
      ...field,
      text,
      error: typeof value === 'string' ? PRIOR_HOURS_STRINGS.errors[value] : null,
      rosterMin: ledger?.countMinutes(measure, parseMonthDays(field.month)) ?? 0,
      setText: (nextText) =>
        setTexts((current) =>
          current.map((other, otherIndex) => (otherIndex === index ? nextText : other)),
        ),
    };
  });

  async function saveHours(): Promise<void> {
    let { priorHours } = settings;
    for (const input of inputs) {
      const value = parsePriorMinutes(input.text, input.month);
      if (typeof value === 'string') return setHasSaveFailed(true);
      priorHours = setPriorMinutes(priorHours, input, value);
    }
    if (!(await updateSettings({ priorHours }))) return;
    showNotice({ message: PRIOR_HOURS_STRINGS.saved });
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    inputs,
    hasSaveFailed,
    fillEmptyWithZero: () => setTexts(texts.map((text) => text.trim() || formatDuration(0))),
    saveHours,
  };
}
