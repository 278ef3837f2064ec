import { countOtherBaseAirports } from '@/domain/roster/restDue';
import { type DutyItem, getReportMin, type WorkItem } from '@/domain/roster/rosterItem';
import type { AppSettings } from '@/models/settings';
import { type CheckRule, compareToMin } from './check';

/** Applies only where the member's agreement asks for more rest than the regulation. */
export const checkAgreementRest: CheckRule = (item, { settings }) => {
  const { previous } = item;
  if (item.kind === 'free' || !previous) return null;
  const restEndMin = getAgreedRestEndMin(previous, settings);
  if (restEndMin <= previous.restEndMin) return null;
  return compareToMin({
    ruleCode: 'agreementRest',
    citationId: null,
    unit: 'minutes',
    figure: Math.max(0, getReportMin(item) - previous.toMin),
    limit: restEndMin - previous.toMin,
    fixMin: restEndMin,
    isWarning: true,
  });
};

function getAgreedRestEndMin(item: WorkItem, settings: AppSettings): number {
  const { restAfterStandbyMin = 0, longDutyRest } = settings.ownAgreement;
  if (item.kind === 'standby') return item.toMin + (item.isCalled ? 0 : restAfterStandbyMin);

  const isLong =
    item.entry.crewType === 'single' &&
    item.lengthMin > (longDutyRest?.dutyThresholdMin ?? Infinity);
  const longDutyRestMin = isLong ? (longDutyRest?.extraRestMin ?? 0) : 0;
  return item.restEndMin + longDutyRestMin + getOtherAirportRestMin(item, settings);
}

/** The agreement's supplement replaces the regulation's. Returns what it adds to that. */
function getOtherAirportRestMin({ duty, nextEntry }: DutyItem, settings: AppSettings): number {
  const agreedMin = settings.ownAgreement.otherBaseAirportExtraRestMin ?? 0;
  const additionMin = agreedMin - (duty.ruleSet.otherBaseAirportRest?.durationMin ?? 0);
  return additionMin > 0 ? additionMin * countOtherBaseAirports(duty, nextEntry, settings) : 0;
}
