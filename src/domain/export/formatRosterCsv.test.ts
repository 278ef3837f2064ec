import fc from 'fast-check';
import Papa from 'papaparse';
import { entriesArbitrary } from '@test/import/entryArbitrary';
import {
  describeProblems,
  findAirport,
  IMPORT_SETTINGS,
  parseTable,
} from '@test/import/importFixtures';
import { createDuty, createLeg, toUtc } from '@test/roster/entryBuilders';
import { runToCompletion } from '@/domain/import/incrementalTask';
import { formatRosterCsv } from './formatRosterCsv';

const CONTEXT = { settings: IMPORT_SETTINGS, findBundledAirport: findAirport };
const ROUTE = { origin: findAirport('GRU'), destination: findAirport('SDU') };

const formatCsv = (entries) => runToCompletion(formatRosterCsv(entries, CONTEXT)).join('');

function createLoggedDuty(log) {
  return createDuty('a', '2027-03-10T22:30', [
    createLeg('2027-03-10T23:30', '2027-03-11T00:30', { ...ROUTE, log }),
    createLeg('2027-03-11T01:30', '2027-03-11T02:30', ROUTE),
  ]);
}

describe('the CSV export', () => {
  it('has a byte order mark, semicolons, Brazilian dates and CRLF', () => {
    const log = {
      flightNumber: 'LA1',
      takeoffUtc: toUtc('2027-03-10T23:40'),
      landingUtc: toUtc('2027-03-11T00:25'),
      role: 'copilot',
      landingCount: 1,
    };

    const [header, line] = formatCsv([createLoggedDuty(log)]).split('\r\n');

    expect(header).toMatch(
      /^\uFEFFData;Atividade;Voo ou código;Origem;Destino;Apresentação \(UTC\);/,
    );
    expect(line).toBe(
      '10/03/2027;Voo;LA1;SBGR;SBRJ;22:30;23:30;23:40;00:25;00:30;;1:00;0:45;1:00;;;;Copiloto;;1;;' +
        '"{""entry"":{""id"":""a"",""crewType"":""single""}}"',
    );
  });

  it('imports back without loss', () => {
    fc.assert(
      fc.property(entriesArbitrary, (entries) => {
        expect(parseTable(formatCsv(entries))).toMatchObject({ source: 'export', problems: [] });
        expect(parseTable(formatCsv(entries)).entries).toEqual(entries);
      }),
    );
  });

  it('starts no cell like a formula', () => {
    fc.assert(
      fc.property(entriesArbitrary, (entries) => {
        const cells = Papa.parse(formatCsv(entries), {
          delimiter: ';',
          newline: '\r\n',
        }).data.flat();

        expect(cells.filter((cell) => /^\s*[=+\-@]|^[\t\r]/.test(cell))).toEqual([]);
      }),
    );
  });

  it('imports the same after its rows were sorted in a spreadsheet', () => {
    const duty = createLoggedDuty(undefined);
    const [header, ...lines] = formatCsv([duty]).split('\r\n');

    expect(parseTable([header, ...lines.reverse()].join('\r\n')).entries).toEqual([duty]);
  });

  it('imports a cell that was corrected in a spreadsheet', () => {
    const text = formatCsv([createLoggedDuty({ remarks: 'antes' })]).replace('antes', 'depois');

    expect(parseTable(text).entries).toEqual([createLoggedDuty({ remarks: 'depois' })]);
  });

  it('gives a row that was copied to another day its own id', () => {
    const text = formatCsv([createLoggedDuty(undefined)]);
    const copiedLine = text.split('\r\n')[1].replace('10/03', '20/03');

    const { entries } = parseTable(text + copiedLine);

    expect(new Set(entries.map(({ id }) => id)).size).toBe(2);
  });

  it('leaves out the whole duty of a damaged row', () => {
    const text = formatCsv([createLoggedDuty(undefined)]).replace('01:30', '91:30');

    expect(describeProblems(parseTable(text))).toEqual([
      '2 incompleteDuty 3',
      '3 invalidTime 91:30',
    ]);
  });
});
