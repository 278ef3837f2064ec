import type { CheckRule } from './check';
import { checkOverlap } from './overlap';
import { checkRegulationApplicable } from './regulationNotApplicable';
import { checkDutyLimit } from './dutyLimit';
import { checkFlightTimeLimit } from './flightTimeLimit';
import { checkLandingLimit } from './landingLimit';
import { checkMinimumRest } from './minimumRest';
import { checkTravelToOtherAirport } from './travelToOtherAirport';
import { checkReserveLength } from './reserveLength';
import { checkStandbyLength } from './standbyLength';
import { checkStandbyCount } from './standbyCount';
import { checkDayOffBeforeRestEnds } from './dayOffBeforeRestEnds';
import { checkWeeklyDayOff } from './weeklyDayOff';
import { checkDaysAwayFromBase } from './daysAwayFromBase';
import { checkConsecutiveEarlyMornings } from './consecutiveEarlyMornings';
import { checkEarlyMorningsIn168Hours } from './earlyMorningsIn168Hours';
import { checkCumulativeFlightTime, checkCumulativeWork } from './cumulativeLimits';
import { checkAgreementGroundTime } from './agreementGroundTime';
import { checkAgreementRest } from './agreementRest';
import { checkAgreementSingleDaysOff } from './agreementSingleDaysOff';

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
checkCumulativeFlightTime, checkCumulativeWork,
checkAgreementGroundTime,
checkAgreementRest,
checkAgreementSingleDaysOff];
