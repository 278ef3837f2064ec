import { toUtcIso } from '@/domain/time/instant';
import { createTodayEvaluator } from '@/domain/today/createTodayEvaluator';
import { AIRLINE_SETTINGS, toMin } from './dutyBuilders';

export function evaluateToday(entries, now: string, settings = AIRLINE_SETTINGS) {
  return createTodayEvaluator(entries, settings, toMin(now))(toMin(now));
}

export function getState(entries, now: string, settings = AIRLINE_SETTINGS) {
  return evaluateToday(entries, now, settings)?.state;
}

/** Formats epoch minutes as a time in Brasília. */
export function formatTime(epochMin: number | null) {
  return epochMin && toUtcIso(epochMin - 180).slice(11, 16);
}
