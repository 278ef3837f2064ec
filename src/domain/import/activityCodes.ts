import { normalizeText } from '@/domain/text/normalizeText';
import type { ActivityKind } from '@/models/importFormat';

type CodePatterns = readonly (readonly [ActivityKind, RegExp])[];

const ROSTER_REPORT_CODES: CodePatterns = [
  ['standby', /^hsb/],
  ['reserve', /^asb/],
  ['leave', /^vc$/],
  ['dayOff', /^(do[fpab]?|drc?|d[bcw])$/],
];

/** Azul's FR, FP and SB codes, and the words that people type. */
const TABLE_CODES: CodePatterns = [
  ...ROSTER_REPORT_CODES,
  ['standby', /^(sb ?\d+$|sobreaviso|stand ?-?by$|sby$)/],
  ['reserve', /^reserv[ae]\b/],
  ['leave', /^(ferias|licenca|leave|vacation)\b/],
  ['dayOff', /^(f[rp]$|folga|off$|day ?off)/],
  ['positioning', /^(ps|dh|extra|deslocamento|deadhead|positioning)\b/],
  ['leg', /^(op|voo|etapa|flight|flt|leg)$/],
  ['ground', /^(solo|ground|curso|treinamento|simulador|training|simulator)\b/],
];

/** An airline's two- or three-character designator, if any, and its number. */
const FLIGHT_NUMBER = /^([A-Z]{2,3}|[A-Z]\d|\d[A-Z])?[ -]?\d{1,4}[A-Z]?$/i;

/** How the activity code of one or more rows was read. */
export interface CodeReading {
  code: string;
  kind: ActivityKind;
  /** True when the code is unknown and the user has not said what it is. */
  isAssumed: boolean;
}

function findKind(patterns: CodePatterns, code: string): ActivityKind | undefined {
  const normalizedCode = normalizeText(code);
  return patterns.find(([, pattern]) => pattern.test(normalizedCode))?.[0];
}

export function findReportCodeKind(code: string): ActivityKind | undefined {
  return findKind(ROSTER_REPORT_CODES, code);
}

export function findTableCodeKind(code: string): ActivityKind | undefined {
  return findKind(TABLE_CODES, code);
}

export function isFlightNumber(code: string): boolean {
  return FLIGHT_NUMBER.test(code);
}

export function isPeriodKind(kind: ActivityKind): kind is 'standby' | 'dayOff' | 'leave' {
  return kind === 'standby' || kind === 'dayOff' || kind === 'leave';
}
