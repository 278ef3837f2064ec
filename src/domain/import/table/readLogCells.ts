import type { ProblemCode } from '@/domain/import/lineProblem';
import { normalizeText } from '@/domain/text/normalizeText';
import { parseDecimalHours } from '@/domain/time/decimalHours';
import { parseDuration } from '@/domain/time/typedTime';
import type { TableField } from '@/models/importFormat';
import { type LegLog, MAX_REMARKS_LENGTH, type PilotRole } from '@/models/legLog';

const ROLE_PATTERNS: readonly (readonly [PilotRole, RegExp])[] = [
  ['instructor', /^(instrutor|instructor|inva$|invh$|c?fi$)/],
  ['student', /^(alun[oa]|student|dual|duplo comando|(piloto )?em instrucao)/],
  [
    'copilot',
    /^(co-? ?pil|cop$|sic$|f\/?o$|p2$|first officer|primeiro oficial|segundo em comando)/,
  ],
  [
    'pilotInCommand',
    /^(comandante|cmte?$|cmd$|pic$|p1$|capt|(piloto )?em comando|pilot in command)/,
  ],
];
const POSITIONING_ROLE = /^(extra|ps|dh|deadhead)$/i;

export type GetCell = (field: TableField) => string;
export type AddNote = (code: ProblemCode, value: string) => void;

export function isPositioningRole(text: string): boolean {
  return POSITIONING_ROLE.test(text);
}

function parseRole(text: string): PilotRole | null {
  const normalizedText = normalizeText(text);
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(normalizedText))?.[0] ?? null;
}

function parseCount(text: string): number | null {
  return /^\d{1,4}([.,]0+)?$/.test(text) ? parseInt(text, 10) : null;
}

/** "1:30", "130", "1,5" and "1:30:00" are all 90 minutes. A single digit is hours. */
function parseHours(text: string): number | null {
  return /[.,]|^\d$/.test(text)
    ? parseDecimalHours(text)
    : parseDuration(text.replace(/(:\d\d):00$/, '$1'));
}

/** Reads a leg's logbook cells, but not its times. A cell that cannot be read becomes a note. */
export function readLogCells(getCell: GetCell, addNote: AddNote, blockMin: number): LegLog {
  function readCell<Value>(
    field: TableField,
    parse: (text: string) => Value | null,
  ): Value | undefined {
    const text = getCell(field);
    const value = text === '' ? undefined : parse(text);
    if (value === null && !isPositioningRole(text)) addNote('ignoredCell', text);
    return value ?? undefined;
  }

  function parsePartOfBlock(text: string): number | null {
    const minutes = parseHours(text);
    // Rounding to a tenth of an hour adds up to 3 minutes.
    return minutes !== null && minutes <= blockMin + 3 ? Math.min(minutes, blockMin) : null;
  }

  const remarks = getCell('remarks');
  if (remarks.length > MAX_REMARKS_LENGTH) addNote('shortenedRemarks', String(MAX_REMARKS_LENGTH));
  return {
    flightNumber: getCell('flightNumber') || undefined,
    registration: getCell('registration') || undefined,
    aircraftType: getCell('aircraftType') || undefined,
    role: readCell('role', parseRole),
    ifrMin: readCell('ifrTime', parsePartOfBlock),
    nightMin: readCell('nightTime', parsePartOfBlock),
    takeoffCount: readCell('takeoffCount', parseCount),
    landingCount: readCell('landingCount', parseCount),
    nightTakeoffCount: readCell('nightTakeoffCount', parseCount),
    nightLandingCount: readCell('nightLandingCount', parseCount),
    remarks: remarks.slice(0, MAX_REMARKS_LENGTH) || undefined,
  };
}
