import { parseDuration } from '@/domain/time/typedTime';

const DATE = String.raw`\d{1,2}- ?[A-Za-z]{3}- ?\d{4}`;
const WEEKDAY = '(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun|Seg|Ter|Qua|Qui|Sex|S[aá]b|Dom)';
const TIME = String.raw`\d{1,2}:\d\d(?:\([+-]\d+\))?`;
/** A long name wraps in its cell, after a slash or a hyphen. */
const PAIRING = String.raw`\S*/ ?(?<pairingDate>\d{6})/(?: ?[^\s:]*-(?= ))?(?: ?[^\s:]+)?`;

const LINE_START = new RegExp(
  `^(?<carryOver><== ?)?(?:(?<date>${DATE}) )?(?<repeatedCarryOver><== ?)?(?:(?<weekday>${WEEKDAY}) )?`,
);
const ACTIVITY = new RegExp(
  [
    `^(?:${PAIRING} )?`,
    `(?:(?<report>${TIME}) )?(?<code>[A-Z0-9][\\w-]*) (?:(?<reportAfterCode>${TIME}) )?`,
    '(?:(?<role>OP|PS) )?',
    `(?<origin>[A-Z]{3}) (?<start>${TIME}) (?<destination>[A-Z]{3}) (?<end>${TIME})`,
    `(?<trailingTimes>(?: ${TIME})*)(?: (?<aircraft>[0-9A-Z]{3,4}))?(?<updateCells> .*)?$`,
  ].join(''),
);
const ROUTE = new RegExp(`[A-Z]{3} ${TIME} [A-Z]{3} ${TIME}`);
const PERIOD = new RegExp(`(${DATE}) (?:to|a|-) (${DATE})`);

const HEADER = /Roster Report|\b[FD]H ?:|\|/i;
const PAGE_NUMBER = /^(?:(?:Page|P[aá]gina) )?\d+(?: ?(?:of|de|\/) ?\d+)?$/i;
const TITLE_WORDS = new Set(
  `date day weekday pairing activity duty report item flight code rank work type act pos dep arr
   stn station time origin destination from to debrief release fh dh flying hrs hours ac a/c
   aircraft eq equipment fleet updated by`.split(/\s+/),
);

/** The cells of a row, as printed. */
export interface ActivityCells {
  pairingDate?: string;
  report?: string;
  code: string;
  role?: string;
  origin: string;
  start: string;
  destination: string;
  end: string;
  /** The release and the printed hours, whichever the row has. */
  trailingTimes: string[];
  aircraft?: string;
}

export interface ReportLine {
  isCarryOver: boolean;
  date?: string;
  hasWeekday: boolean;
  /** Null when what follows the date is no activity. */
  cells: ActivityCells | null;
}

export function normalizeLine(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/ (?=\([+-]\d+\))/g, '')
    .trim();
}

export function splitReportLine(text: string): ReportLine {
  const lineStart = LINE_START.exec(text);
  const { carryOver, repeatedCarryOver, date, weekday } = lineStart?.groups ?? {};
  return {
    isCarryOver: Boolean(carryOver ?? repeatedCarryOver),
    date,
    hasWeekday: weekday !== undefined,
    cells: splitActivity(text.slice(lineStart?.[0].length)),
  };
}

function splitActivity(text: string): ActivityCells | null {
  const groups = ACTIVITY.exec(text)?.groups;
  // A second route among the last cells is another row, whose line break was lost.
  if (!groups || ROUTE.test(groups.updateCells ?? '')) return null;
  const {
    pairingDate,
    code = '',
    role,
    origin = '',
    start = '',
    destination = '',
    end = '',
  } = groups;
  return {
    pairingDate,
    report: groups.report ?? groups.reportAfterCode,
    code,
    role,
    origin,
    start,
    destination,
    end,
    trailingTimes: groups.trailingTimes?.split(' ').filter(Boolean) ?? [],
    aircraft: /\d/.test(groups.aircraft ?? '') ? groups.aircraft : undefined,
  };
}

export function countTimes(text: string): number {
  return text.match(/\d:\d\d/g)?.length ?? 0;
}

/** Whether `text` is part of the header, the column titles or a page number. */
export function isBoilerplate(text: string): boolean {
  if (ROUTE.test(text)) return false;
  const words = text.toLowerCase().split(/[ /.]+/);
  const titleCount = words.filter((word) => TITLE_WORDS.has(word)).length;
  const isTitleLine = countTimes(text) === 0 && titleCount > words.length / 2;
  return isTitleLine || HEADER.test(text) || PAGE_NUMBER.test(text);
}

export function isLegendTitle(text: string): boolean {
  return /^LEGENDA?\b/i.test(text);
}

export function findPeriodTexts(text: string): string[] {
  return PERIOD.exec(text)?.slice(1) ?? [];
}

export function findPrintedTotal(text: string, label: 'FH' | 'DH'): number | undefined {
  const [, duration = ''] = new RegExp(`\\b${label} ?: ?(\\d+:\\d\\d)`).exec(text) ?? [];
  return parseDuration(duration) ?? undefined;
}
