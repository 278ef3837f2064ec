import { MAX_SPAN_MIN, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/constants/time';
import type { EpochMin } from '@/domain/time/instant';
import type { TimeOrder } from './resolveTime';

export const MAX_PERIOD_DAY_COUNT = 366;

/** Longer than any interruption. A departure 12 h after the last arrival is more likely mistyped. */
const MAX_WAIT_MIN = 12 * MINUTES_PER_HOUR;
/** The longest duty of any rule set, with its extension. */
const MAX_WORK_MIN = 21 * MINUTES_PER_HOUR;

const ORDER_RULES = {
  afterWait: { isEnd: false, maxRolloverMin: MAX_WAIT_MIN, maxGapMin: MAX_SPAN_MIN },
  withinDuty: { isEnd: false, maxRolloverMin: MAX_WORK_MIN, maxGapMin: MAX_SPAN_MIN },
  workEnd: { isEnd: true, maxRolloverMin: MAX_WORK_MIN, maxGapMin: MAX_SPAN_MIN },
  /** A leg is compared with its distance instead. */
  legEnd: { isEnd: true, maxRolloverMin: Infinity, maxGapMin: MAX_SPAN_MIN },
  absenceEnd: {
    isEnd: true,
    maxRolloverMin: Infinity,
    maxGapMin: MAX_PERIOD_DAY_COUNT * MINUTES_PER_DAY,
  },
};

/** Returns undefined while the preceding time is unknown. */
export function createTimeOrder(
  rule: keyof typeof ORDER_RULES,
  previousMin: EpochMin | null,
): TimeOrder | undefined {
  return previousMin === null ? undefined : { ...ORDER_RULES[rule], previousMin };
}
