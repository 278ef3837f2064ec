import { type Regulation, regulationSchema } from '@/models/settings';
import { getRuleSet } from './ruleSets';

/** Returns the regulations that an airline, or any other operator, can follow. */
export function listRegulations(isAirline: boolean): Regulation[] {
  return regulationSchema.options.filter(
    (regulation) => (getRuleSet(regulation).isAirline ?? isAirline) === isAirline,
  );
}
