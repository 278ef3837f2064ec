import { ROSTER_CASES } from '@test/roster/rosterCases';
import { createBaseDuty, createSettings, getLastCheck } from '@test/roster/ruleFixtures';
import { checkRoster } from './checkRoster';
import { describeCheck } from './describeCheck';

const SHORT_REST = [createBaseDuty('1 17:45', '5:00'), createBaseDuty('2 05:00', '5:00')];

function describeLast(ruleCode, entries, timeDisplay = 'local', settings = createSettings('B')) {
  return describeCheck(getLastCheck(ruleCode, entries, settings), timeDisplay);
}

it('gives a short rest its figures and the earliest report', () => {
  expect(describeLast('minimumRest', SHORT_REST)).toEqual({
    title: 'Repouso anterior',
    figureText: '6:15 de 12:00; faltam 5:45',
    fixText: 'Apresente-se a partir de 10:45 Brasília.',
    note: null,
  });
});

it('follows the UTC display', () => {
  expect(describeLast('minimumRest', SHORT_REST, 'utc').fixText).toBe(
    'Apresente-se a partir de 13:45 UTC.',
  );
});

it('gives a long duty its cut-off on the next day, and the exemption after the last takeoff', () => {
  expect(describeLast('dutyLimit', [createBaseDuty('1 20:00', '9:20')])).toMatchObject({
    figureText: '9:20 · máximo de 9:00 · 0:20 a mais',
    fixText: 'Corte os motores até 04:30 +1 Brasília.',
    note: expect.stringContaining('última decolagem'),
  });
});

it('says that the last leg does not fit instead of giving a cut-off', () => {
  expect(describeLast('dutyLimit', [createBaseDuty('1 20:00', '11:00')]).fixText).toBe(
    'A última etapa não cabe: retire-a da jornada.',
  );
});

it('gives a passed check its period and no fix', () => {
  expect(describeLast('cumulativeFlightTime', SHORT_REST)).toMatchObject({
    figureText: '2:00 em 28 dias · máximo de 90:00',
    fixText: null,
  });
});

it('leaves no value out of a fix, and never says "legal"', () => {
  const fixTexts = ROSTER_CASES.flatMap(
    ({ entries, settings }) => checkRoster(entries, settings).findings,
  ).map((finding) => describeCheck(finding, 'local').fixText);

  expect(
    fixTexts.filter((text) => !/^\S.+[^ ]\.$/.test(text) || /legal|undefined|NaN/i.test(text)),
  ).toEqual([]);
});
