import { toEpochMin, toUtcIso } from '@/domain/time/instant';
import type { Activity, DutyEntry, PeriodEntry, RosterEntry } from '@/models/roster';
import { AIRPORTS } from '../roster/generatorAirports';

/** Takes a day of March 2027 and a time in Brasília. Hours above 23 reach the next day. */
function toUtc(day: number, time: string) {
  const [hours, minutes] = time.split(':').map(Number);
  return toUtcIso(toEpochMin('2027-02-28T03:00:00Z') + (day * 24 + hours) * 60 + minutes);
}

/** Each activity is "GRU 09:45 BSB 11:30", "ground GRU 08:00 17:00" or "reserve GRU 15:00 21:00". */
export function createMarchDuty(day: number, report: string, ...lines: string[]): DutyEntry {
  const activities = lines.map((line): Activity => {
    const [first, second, third, end] = line.split(' ');
    const endUtc = toUtc(day, end);
    if (first === 'ground' || first === 'reserve') {
      return { kind: first, airport: AIRPORTS[second], startUtc: toUtc(day, third), endUtc };
    }
    const route = { origin: AIRPORTS[first], destination: AIRPORTS[third] };
    return { kind: 'leg', ...route, startUtc: toUtc(day, second), endUtc, isPositioning: false };
  });
  return {
    kind: 'duty',
    id: `day-${day}`,
    reportUtc: toUtc(day, report),
    crewType: 'single',
    activities,
  };
}

export function createMarchPeriod(
  kind: PeriodEntry['kind'],
  day: number,
  start: string,
  end: string,
): PeriodEntry {
  return { kind, id: `${kind}-${day}`, startUtc: toUtc(day, start), endUtc: toUtc(day, end) };
}

/** 12:35 of duty. Appendix B allows 13:00, and asks for 13:10 of rest after it. */
export const LONG_DUTY = createMarchDuty(
  10,
  '09:00',
  'GRU 09:45 BSB 11:30',
  'BSB 12:40 REC 15:20',
  'REC 17:45 GRU 21:05',
);
/** Reports 12:40 after LONG_DUTY ends. */
export const EARLY_DUTY = createMarchDuty(
  11,
  '10:15',
  'GRU 11:00 CNF 12:15',
  'CNF 13:55 GRU 15:10',
);

/** A month with every kind of entry, whose only violation is the rest before EARLY_DUTY. */
export const SAMPLE_MONTH: RosterEntry[] = [
  createMarchDuty(1, '08:10', 'GRU 09:00 SSA 11:20', 'SSA 12:10 GRU 14:40'),
  createMarchPeriod('dayOff', 2, '03:10', '51:10'),
  createMarchDuty(4, '16:40', 'GRU 17:30 BSB 19:15', 'BSB 21:20 MAO 24:20'),
  createMarchDuty(5, '15:05', 'MAO 15:35 GRU 19:30'),
  createMarchPeriod('dayOff', 6, '08:00', '56:00'),
  createMarchPeriod('standby', 8, '10:00', '22:00'),
  createMarchDuty(9, '12:00', 'reserve GRU 12:00 18:00'),
  LONG_DUTY,
  EARLY_DUTY,
  createMarchPeriod('dayOff', 12, '09:36', '57:36'),
  createMarchDuty(15, '07:40', 'GRU 08:30 POA 10:15', 'POA 10:55 GRU 12:35', 'GRU 13:45 EZE 16:40'),
  createMarchDuty(17, '09:10', 'EZE 10:10 GRU 12:55', 'GRU 14:50 REC 18:00'),
  createMarchDuty(18, '13:00', 'REC 13:30 BSB 16:05', 'BSB 17:20 GRU 19:10'),
  createMarchPeriod('dayOff', 19, '08:00', '56:00'),
  createMarchDuty(21, '14:00', 'GRU 14:45 POA 16:30'),
  createMarchDuty(22, '08:00', 'POA 08:30 GRU 10:10'),
  createMarchDuty(23, '08:00', 'ground GRU 08:00 17:00'),
  createMarchPeriod('standby', 24, '06:00', '16:00'),
  createMarchPeriod('dayOff', 25, '06:00', '54:00'),
  createMarchPeriod('leave', 29, '00:00', '240:00'),
];
