import { toMinutes } from '@/domain/time/duration';
import { getLengthMin } from '@/domain/time/interval';
import { type CheckRule, compareToMax, compareToMin, selectWorst } from './check';

/** Lei 13.475, art. 44 §§2 and 3. */
export const RESERVE_LENGTH = {
  minMin: toMinutes(3),
  airlineMaxMin: toMinutes(6),
  otherMaxMin: toMinutes(10),
};

export const checkReserveLength: CheckRule = (item) => {
  if (item.kind !== 'duty') return null;
  const { activities, unknownSpan } = item.duty;
  const maxMin = item.isAirline ? RESERVE_LENGTH.airlineMaxMin : RESERVE_LENGTH.otherMaxMin;
  const outcomes = activities
    .filter(({ kind }) => kind === 'reserve')
    .map((reserve) => {
      const figure = getLengthMin(reserve);
      const measured = {
        ruleCode: 'reserveLength',
        citationId: 'art44',
        unit: 'minutes',
        figure,
      } as const;
      const isUncalled = reserve === activities.at(-1) && !unknownSpan;
      return isUncalled && figure < RESERVE_LENGTH.minMin
        ? compareToMin({ ...measured, limit: RESERVE_LENGTH.minMin, variant: 'short' })
        : compareToMax({
            ...measured,
            limit: maxMin,
            fixMin: reserve.fromMin + maxMin,
            timeZone: reserve.origin.tz,
          });
    });
  return selectWorst(outcomes);
};
