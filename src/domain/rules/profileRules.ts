import type { Regulation } from '@/models/settings';

/** The regulations that an airline, or any other operator, can follow. */
export function listRegulations(isAirline: boolean): Regulation[] {
  return isAirline ? ['A', 'B', 'C'] : ['law', 'B', 'C', 'D', 'E'];
}

/** Whether Lei 13.475, art. 19 §4 can lower a limit of `regulation`. */
export function dependsOnAgreement(regulation: Regulation): boolean {
  return regulation !== 'law' && regulation !== 'A';
}
