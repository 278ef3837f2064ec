import { MINUTES_PER_HOUR } from '@/constants/time';
import { parseInteger } from '@/domain/text/parseInteger';
import { formatDuration } from '@/domain/time/typedTime';
import type { PilotRole } from '@/models/legLog';
import type { OpeningBalance } from '@/models/logbook';
import { normalizeAircraftType } from './flownLegs';

export interface BalanceDraft {
  aircraftType: string;
  role: PilotRole | undefined;
  block: string;
  night: string;
  ifr: string;
  landings: string;
}

export type BalanceErrorCode = 'required' | 'invalidHours' | 'aboveTotal' | 'invalidCount';
export type BalanceErrors = Partial<Record<keyof BalanceDraft, BalanceErrorCode>>;

const LANDING_COUNT_RANGE = { min: 0, max: 999_999 };

/** Hours with an optional thousands point, then minutes or a fraction of one or two digits. */
const CAREER_HOURS = /^(\d{1,5}|\d{1,2}\.\d{3})(?: ?[:h] ?([0-5]\d)|[.,](\d{1,2}))? ?h?$/i;

/**
 * Returns the minutes of "3000", "3.000:30", "3000h30" or "3000,5", or null. Unlike a leg's
 * duration, a bare number is hours.
 */
export function parseCareerHours(text: string): number | null {
  const match = CAREER_HOURS.exec(text.trim());
  if (!match) return null;
  const [, hours = '', minutes = '0', fraction = '0'] = match;
  const wholeHours = Number(hours.replace('.', ''));
  const fractionMin = Math.round(Number(`0.${fraction}`) * MINUTES_PER_HOUR);
  return wholeHours * MINUTES_PER_HOUR + Number(minutes) + fractionMin;
}

export function createBalanceDraft(balance: OpeningBalance | undefined): BalanceDraft {
  const formatHours = (minutes = 0): string => (minutes > 0 ? formatDuration(minutes) : '');
  return {
    aircraftType: balance?.aircraftType ?? '',
    role: balance?.role,
    block: formatHours(balance?.blockMin),
    night: formatHours(balance?.nightMin),
    ifr: formatHours(balance?.ifrMin),
    landings: balance?.landingCount ? String(balance.landingCount) : '',
  };
}

/** `balance` is meaningful only when `errors` is empty. */
export function parseBalanceDraft(draft: BalanceDraft): {
  balance: Omit<OpeningBalance, 'id'>;
  errors: BalanceErrors;
} {
  const errors: BalanceErrors = {};
  function readHours(field: 'block' | 'night' | 'ifr', maxMin: number): number {
    const minutes = parseCareerHours(draft[field].trim() || '0');
    if (minutes === null) errors[field] = 'invalidHours';
    else if (minutes > maxMin) errors[field] = 'aboveTotal';
    return minutes ?? 0;
  }

  const blockMin = readHours('block', Infinity);
  if (blockMin === 0) errors.block ??= 'required';
  const landingCount = parseInteger(draft.landings.trim() || '0', LANDING_COUNT_RANGE);
  if (landingCount === null) errors.landings = 'invalidCount';
  const balance = {
    aircraftType: normalizeAircraftType(draft.aircraftType) || undefined,
    role: draft.role,
    blockMin,
    nightMin: readHours('night', blockMin || Infinity),
    ifrMin: readHours('ifr', blockMin || Infinity),
    landingCount: landingCount ?? 0,
  };
  return { balance, errors };
}
