import {
  CONDITION_STRINGS,
  RULE_LABEL_STRINGS,
  type RuleFigures,
} from '@/constants/strings/ruleTexts';
import { TIME_STRINGS } from '@/constants/strings/time';
import { MINUTES_PER_HOUR } from '@/constants/time';
import type { DailyWindow } from '@/domain/time/dailyWindow';
import { formatClockTime, formatDuration } from '@/domain/time/typedTime';
import type { ConditionCode } from '@/models/dutyOutput';
import { STATUTORY_POST_FLIGHT_INTL_MIN } from '@/models/settings';
import { EXTRA_LEG_REST_MIN } from './appendixA';
import { THREE_LEG_CAP } from './appendixB';
import { APPENDIX_D_LONG_DUTY } from './appendixD';
import { APPENDIX_E_LARGER_CREW, APPENDIX_E_LONG_DUTY } from './appendixE';
import {
  COLLECTIVE_AGREEMENT_THRESHOLD_MIN,
  FAR_ZONE_COUNT,
  FLIGHT_NIGHT_WINDOW,
  GROUND_NIGHT_WINDOW,
  LOCAL_BODY_CLOCK_AFTER_MIN,
  MONTHLY_DAYS_OFF,
  NIGHT_HOUR_MIN,
  PRE_FLIGHT_MIN,
  PRIVATE_ROOM_THRESHOLD_MIN,
  ROLLING_WEEK_MIN,
  WOCL_WINDOW,
} from './figures';
import { STATUTORY_INTERRUPTION } from './law';

const SECONDS_PER_MINUTE = 60;

/** "12 h", or "14:30". */
function formatHours(minutes: number): string {
  return minutes % MINUTES_PER_HOUR === 0
    ? `${minutes / MINUTES_PER_HOUR} h`
    : formatDuration(minutes);
}

function formatWindow({ startMin, endMin }: DailyWindow): string {
  return TIME_STRINGS.formatPeriod(formatClockTime(startMin), formatClockTime(endMin));
}

function formatInclusiveWindow({ startMin, endMin }: DailyWindow): string {
  return formatWindow({ startMin, endMin: endMin - 1 });
}

const FIGURES: RuleFigures = {
  agreementThreshold: formatHours(COLLECTIVE_AGREEMENT_THRESHOLD_MIN),
  extraLegRest: formatHours(EXTRA_LEG_REST_MIN),
  threeLegDuty: formatHours(THREE_LEG_CAP.dutyMin),
  threeLegFlight: formatHours(THREE_LEG_CAP.flightMin),
  farZoneCount: String(FAR_ZONE_COUNT),
  rollingWeek: formatHours(ROLLING_WEEK_MIN),
  localBodyClockAfter: formatHours(LOCAL_BODY_CLOCK_AFTER_MIN),
  aeromedicalLongDuty: formatHours(APPENDIX_D_LONG_DUTY.thresholdMin),
  maxAeromedicalLongDutyCount: String(APPENDIX_D_LONG_DUTY.maxCountIn168Hours),
  restBeforeLongDuty: formatHours(APPENDIX_E_LONG_DUTY.freeTimeBefore.lengthMin),
  restAfterLongDuty: formatHours(APPENDIX_E_LONG_DUTY.restAfterMin),
  maxLongDutyCount: String(APPENDIX_E_LONG_DUTY.maxCountIn168Hours),
  maxCockpit: formatHours(APPENDIX_E_LARGER_CREW.maxCockpitMin),
  woclWindow: formatInclusiveWindow(WOCL_WINDOW),
  // The text excludes both bounds of an interruption.
  breakAbove: formatHours(STATUTORY_INTERRUPTION.lengthRangeMin.min - 1),
  breakBelow: formatHours(STATUTORY_INTERRUPTION.lengthRangeMin.max + 1),
  privateRoomThreshold: formatHours(PRIVATE_ROOM_THRESHOLD_MIN),
  nightHour: `${Math.floor(NIGHT_HOUR_MIN)} min ${(NIGHT_HOUR_MIN % 1) * SECONDS_PER_MINUTE} s`,
  preFlight: `${PRE_FLIGHT_MIN} min`,
  internationalPostFlight: `${STATUTORY_POST_FLIGHT_INTL_MIN} min`,
  airlineDayOffCount: String(MONTHLY_DAYS_OFF.airline),
  agreedDayOffCount: String(MONTHLY_DAYS_OFF.airlineByAgreement),
  agreementNightWindow: formatInclusiveWindow(GROUND_NIGHT_WINDOW),
  groundNightWindow: formatWindow(GROUND_NIGHT_WINDOW),
  flightNightWindow: formatWindow(FLIGHT_NIGHT_WINDOW),
};

export function describeCondition(code: ConditionCode): string {
  return CONDITION_STRINGS[code](FIGURES);
}

export function getRuleLabel(name: keyof typeof RULE_LABEL_STRINGS): string {
  return RULE_LABEL_STRINGS[name](FIGURES);
}
