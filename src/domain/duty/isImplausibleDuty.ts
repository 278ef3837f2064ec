import { APPENDIX_E_LARGER_CREW } from '@/domain/rules/appendixE';
import { toMinutes } from '@/domain/time/duration';

/** Whether `dutyMin` exceeds the longest limit of any regulation, as a mistyped cut-off does. */
export function isImplausibleDuty(dutyMin: number): boolean {
  return dutyMin > toMinutes(APPENDIX_E_LARGER_CREW.dutyHours);
}
