import type { CitationId } from '@/constants/citations';
import { MINUTES_PER_HOUR } from '@/constants/time';
import type { LimitCell } from '@/domain/rules/tableLimit';
import type { DailyWindow } from '@/domain/time/dailyWindow';
import { toMinutes } from '@/domain/time/duration';
import { formatClockTime, formatDuration } from '@/domain/time/typedTime';
import type { CrewType } from '@/models/dutyInput';

/** A line feed in a cell starts a secondary line. The first column holds the row's label. */
export interface GuideTable {
  header: string[];
  rows: string[][];
}

/** A paragraph or a table. */
export type GuideBlock = string | GuideTable;

export interface GuideRule {
  citationId: CitationId;
  title: string;
  blocks: GuideBlock[];
}

export interface GuidePart {
  title: string;
  audience: string;
  rules: GuideRule[];
}

const CREW_LABELS: Record<CrewType, string> = {
  single: 'Simples',
  augmented: 'Composta',
  double: 'Revezamento',
};

export function createRule(
  citationId: CitationId,
  title: string,
  ...blocks: GuideBlock[]
): GuideRule {
  return { citationId, title, blocks };
}

/** Formats a duration for running text: "45 min", "12 h" or "1 h 30 min". */
export function formatProseDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
  const minutes = durationMin % MINUTES_PER_HOUR;
  const parts = [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`];
  return parts.filter(Boolean).join(' ');
}

/** Formats a duration for a table cell: 9.5 gives "9:30". */
export function formatHours(hours: number | null): string {
  return hours === null ? 'Sem limite' : formatDuration(toMinutes(hours));
}

export function formatLimitCell([dutyHours, flightHours]: LimitCell): string {
  return `${formatHours(dutyHours)}\n${formatHours(flightHours)}`;
}

export function formatWindow({ startMin, endMin }: DailyWindow): string {
  return `das ${formatClockTime(startMin)} às ${formatClockTime(endMin)}`;
}

/** Formats a window by its last included minute, as the regulation names some. */
export function formatClosedWindow(dailyWindow: DailyWindow): string {
  return formatWindow({ ...dailyWindow, endMin: dailyWindow.endMin - 1 });
}

/** Returns one table row per crew type in `limits`, with `formatCells` after its label. */
export function createCrewRows<Limit>(
  limits: Partial<Record<CrewType, Limit>>,
  formatCells: (limit: Limit) => string[],
): string[][] {
  return (Object.entries(limits) as [CrewType, Limit][]).map(([crewType, limit]) => [
    CREW_LABELS[crewType],
    ...formatCells(limit),
  ]);
}
