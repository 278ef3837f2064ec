const AIRPORT_CODES = ['SBGR', 'SBBR', 'SBRF', 'SBSV', 'SBCF', 'SBPA', 'SBRJ'];
const LEG_TIMES = ['11:00;11:10;12:20;12:30', '13:20;13:30;14:40;14:50', '15:40;15:50;17:00;17:10'];
const LAST_DAY_MS = Date.UTC(2027, 2, 1);
const MS_PER_DAY = 86_400_000;

/** Each leg of a generated logbook lasts this long. */
export const GENERATED_LEG_MIN = 90;

/** Returns a logbook in UTC with three legs on four days of every six, ending before March 2027. */
export function generateLogbookCsv(legCount: number): string {
  const rows = Array.from({ length: legCount }, (_leg, index) => {
    const dutyCount = Math.floor((legCount - 1) / 3) - Math.floor(index / 3) + 1;
    const dayCount = dutyCount + 2 * Math.floor(dutyCount / 4);
    const [date = ''] = new Date(LAST_DAY_MS - dayCount * MS_PER_DAY).toISOString().split('T');
    const route = [index, index + 1].map((stop) => AIRPORT_CODES[stop % AIRPORT_CODES.length]);
    return [
      date.split('-').reverse().join('/'),
      'PR-ZZA',
      ...route,
      LEG_TIMES[index % 3],
      'Comandante',
      1,
    ].join(';');
  });
  return ['Data;Matrícula;De;Para;Partida (UTC);Decolagem;Pouso;Corte;Função;Pousos', ...rows].join(
    '\r\n',
  );
}
