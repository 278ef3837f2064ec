import { checkAgreementGroundTime } from './agreementGroundTime';
import { checkAgreementRest } from './agreementRest';
import { checkAgreementSingleDaysOff } from './agreementSingleDaysOff';
import type { CheckRule } from './check';
import { checkConsecutiveEarlyMornings } from './consecutiveEarlyMornings';
import { checkCumulativeFlightTime, checkCumulativeWork } from './cumulativeLimits';
import { checkDayOffBeforeRestEnds } from './dayOffBeforeRestEnds';
import { checkDaysAwayFromBase } from './daysAwayFromBase';
import { checkDutyLimit } from './dutyLimit';
import { checkEarlyMorningsIn168Hours } from './earlyMorningsIn168Hours';
import { checkFlightTimeLimit } from './flightTimeLimit';
import { checkLandingLimit } from './landingLimit';
import { checkMinimumRest } from './minimumRest';
import { checkOverlap } from './overlap';
import { checkRegulationApplicable } from './regulationNotApplicable';
import { checkReserveLength } from './reserveLength';
import { checkStandbyCount } from './standbyCount';
import { checkStandbyLength } from './standbyLength';
import { checkTravelToOtherAirport } from './travelToOtherAirport';
import { checkWeeklyDayOff } from './weeklyDayOff';

/** The checks of every rule set, in the order that screens list them. An appendix adds its own. */
export const STATUTORY_CHECKS: readonly CheckRule[] = [
  checkOverlap,
  checkRegulationApplicable,
  checkDutyLimit,
  checkFlightTimeLimit,
  checkLandingLimit,
  checkMinimumRest,
  checkTravelToOtherAirport,
  checkReserveLength,
  checkStandbyLength,
  checkStandbyCount,
  checkDayOffBeforeRestEnds,
  checkWeeklyDayOff,
  checkDaysAwayFromBase,
  checkConsecutiveEarlyMornings,
  checkEarlyMorningsIn168Hours,
  checkCumulativeFlightTime,
  checkCumulativeWork,
  checkAgreementGroundTime,
  checkAgreementRest,
  checkAgreementSingleDaysOff,
];
