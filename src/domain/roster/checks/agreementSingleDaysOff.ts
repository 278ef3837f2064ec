import { MINUTES_PER_DAY } from '@/constants/time';
import { listWorkSince } from '@/domain/roster/rosterItem';
import { type CheckRule, compareToMax } from './check';
import { isSingleDayOff } from './singleDayOffReport';

const SINGLE_DAYS_OFF_PERIOD_DAY_COUNT = 30;

export const checkAgreementSingleDaysOff: CheckRule = (item, { settings }) => {
  const limit = settings.ownAgreement.maxSingleDayOffCountIn30Days;
  if (limit === undefined || item.kind !== 'free' || item.entry.kind !== 'dayOff') return null;
  if (item.fromMin !== item.dayOffBlock.fromMin || !isSingleDayOff(item.dayOffBlock)) return null;

  const afterMin = item.fromMin - SINGLE_DAYS_OFF_PERIOD_DAY_COUNT * MINUTES_PER_DAY;
  const earlier = listWorkSince(item.previous, afterMin).filter(
    ({ dayOffBlock }) =>
      dayOffBlock && dayOffBlock.fromMin > afterMin && isSingleDayOff(dayOffBlock),
  );
  return compareToMax({
    ruleCode: 'agreementSingleDaysOff',
    citationId: null,
    unit: 'count',
    figure: earlier.length + 1,
    limit,
    isWarning: true,
  });
};
