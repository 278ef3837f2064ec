import { type CheckRule, compareToMin } from './check';

export const checkDayOffBeforeRestEnds: CheckRule = (item) => {
  const { previous } = item;
  if (item.entry.kind !== 'dayOff' || previous?.kind !== 'duty') return null;
  return compareToMin({
    ruleCode: 'dayOffBeforeRestEnds',
    citationId: 'art53',
    unit: 'minutes',
    figure: Math.max(0, item.fromMin - previous.toMin),
    limit: previous.restEndMin - previous.toMin,
    fixMin: previous.restEndMin,
    isWarning: previous.isEndAssumed,
  });
};
