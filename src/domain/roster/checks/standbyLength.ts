import { toMinutes } from '@/domain/time/duration';
import { getLengthMin } from '@/domain/time/interval';
import { type CheckRule, compareToMax, compareToMin } from './check';

/** Lei 13.475, art. 43. */
export const STANDBY_LENGTH = { minMin: toMinutes(3), maxMin: toMinutes(12) };

export const checkStandbyLength: CheckRule = (item) => {
  if (item.kind !== 'standby') return null;
  const { minMin, maxMin } = STANDBY_LENGTH;
  const figure = getLengthMin(item);
  const measured = {
    ruleCode: 'standbyLength',
    citationId: 'art43',
    unit: 'minutes',
    figure,
  } as const;
  return !item.isCalled && figure < minMin
    ? compareToMin({ ...measured, limit: minMin, variant: 'short' })
    : compareToMax({ ...measured, limit: maxMin, fixMin: item.fromMin + maxMin });
};
