import type { DailyWindow } from '@/domain/time/dailyWindow';
import { toMinuteOfDay } from '@/domain/time/typedTime';
import type { Regulation } from '@/models/settings';

export function createDailyWindow(startTime: string, endTime: string): DailyWindow {
  return { startMin: toMinuteOfDay(startTime), endMin: toMinuteOfDay(endTime) };
}

/** Lei 13.475, art. 39, I: work on the ground, in local time. */
export const GROUND_NIGHT_WINDOW = createDailyWindow('22:00', '05:00');

/** Lei 13.475, art. 39, II: flight time, in the zone of the contractual base. */
export const FLIGHT_NIGHT_WINDOW = createDailyWindow('18:00', '06:00');

/** RBAC 117, 117.3(m)-III: 02:00 to 06:00, both included. */
export const WOCL_WINDOW = createDailyWindow('02:00', '06:01');

/**
 * Lei 13.475, art. 42 §4, and RBAC 117, 117.3(o)-I: the "madrugada". Appendices D and E include
 * 06:00, because their early start begins at 06:01 (117.3(m)-II).
 */
export function getEarlyMorningWindow(regulation: Regulation): DailyWindow {
  return createDailyWindow('00:00', regulation === 'D' || regulation === 'E' ? '06:01' : '06:00');
}
