import type { CitationId } from '@/constants/citations';
import { toMinutes } from '@/domain/duty/limitTables';
import type { AircraftCategory, Regulation } from '@/models/settings';

/** A calendar month or year, or any run of `dayCount` consecutive days. */
export type LimitPeriod = { unit: 'month' } | { unit: 'year' } | { unit: 'days'; dayCount: number };

export interface CumulativeLimit {
  period: LimitPeriod;
  maxHours: Record<AircraftCategory, number>;
}

export interface CumulativeLimitSet {
  citationId: CitationId;
  limits: readonly CumulativeLimit[];
}

export interface CumulativeRules {
  flight: CumulativeLimitSet;
  duty: CumulativeLimitSet;
  earlyMorningCitationId: CitationId;
}

const MONTH: LimitPeriod = { unit: 'month' };
const YEAR: LimitPeriod = { unit: 'year' };

function createDayPeriod(dayCount: number): LimitPeriod {
  return { unit: 'days', dayCount };
}

function createUniformLimit(period: LimitPeriod, hours: number): CumulativeLimit {
  return { period, maxHours: { jet: hours, turboprop: hours, piston: hours, helicopter: hours } };
}

/** Lei 13.475, art. 33; RBAC 117, Table A.3 and D117.25. */
const STATUTORY_FLIGHT_LIMITS: CumulativeLimit[] = [
  { period: MONTH, maxHours: { jet: 80, turboprop: 85, piston: 100, helicopter: 90 } },
  { period: YEAR, maxHours: { jet: 800, turboprop: 850, piston: 960, helicopter: 930 } },
];

/** RBAC 117, B117.25 and C117.25. */
const APPENDIX_B_C_FLIGHT_LIMITS: CumulativeLimit[] = [
  { period: createDayPeriod(28), maxHours: { jet: 90, turboprop: 95, piston: 96, helicopter: 93 } },
  {
    period: createDayPeriod(365),
    maxHours: { jet: 900, turboprop: 950, piston: 960, helicopter: 930 },
  },
];

/** RBAC 117, E117.25. */
const APPENDIX_E_FLIGHT_LIMITS = [
  createUniformLimit(createDayPeriod(28), 90),
  createUniformLimit(createDayPeriod(365), 900),
];

/**
 * Lei 13.475, art. 41; RBAC 117, A117.15(h) and D117.27. None says on which day a week starts, so
 * the weekly limit applies to any 7 consecutive days, which covers every choice.
 */
const STATUTORY_DUTY_LIMITS = [
  createUniformLimit(createDayPeriod(7), 44),
  createUniformLimit(MONTH, 176),
];

/** RBAC 117, B117.27, C117.27 and E117.27. */
const APPENDIX_B_C_E_DUTY_LIMITS = [
  createUniformLimit(createDayPeriod(7), 60),
  createUniformLimit(createDayPeriod(14), 100),
  createUniformLimit(MONTH, 176),
];

const STATUTORY_RULES: CumulativeRules = {
  flight: { citationId: 'art33', limits: STATUTORY_FLIGHT_LIMITS },
  duty: { citationId: 'art41', limits: STATUTORY_DUTY_LIMITS },
  earlyMorningCitationId: 'art42',
};

export const CUMULATIVE_RULES: Record<Regulation, CumulativeRules> = {
  law: STATUTORY_RULES,
  A: STATUTORY_RULES,
  B: {
    flight: { citationId: 'B117.25', limits: APPENDIX_B_C_FLIGHT_LIMITS },
    duty: { citationId: 'B117.27', limits: APPENDIX_B_C_E_DUTY_LIMITS },
    earlyMorningCitationId: 'B117.29',
  },
  C: {
    flight: { citationId: 'C117.25', limits: APPENDIX_B_C_FLIGHT_LIMITS },
    duty: { citationId: 'C117.27', limits: APPENDIX_B_C_E_DUTY_LIMITS },
    earlyMorningCitationId: 'C117.29',
  },
  D: {
    flight: { citationId: 'D117.25', limits: STATUTORY_FLIGHT_LIMITS },
    duty: { citationId: 'D117.27', limits: STATUTORY_DUTY_LIMITS },
    earlyMorningCitationId: 'D117.29',
  },
  E: {
    flight: { citationId: 'E117.25', limits: APPENDIX_E_FLIGHT_LIMITS },
    duty: { citationId: 'E117.27', limits: APPENDIX_B_C_E_DUTY_LIMITS },
    earlyMorningCitationId: 'E117.29',
  },
};

/** Lei 13.475, art. 42, and section 117.29 of Appendices B to E. */
export const EARLY_MORNING_LIMITS = {
  maxConsecutiveCount: 2,
  maxCountInPeriod: 4,
  periodMin: toMinutes(168),
  /** Time free of any activity after which a new period may start. */
  resetMin: toMinutes(48),
};
