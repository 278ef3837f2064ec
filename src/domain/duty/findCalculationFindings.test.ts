import { AIRLINE_SETTINGS, createDuty, createLeg, toUtc } from '@test/today/dutyBuilders';
import { findCalculationFindings } from './findCalculationFindings';

/** Ends in Brasília at 22:30, so its 12 h of rest end at 10:30. */
const OUTBOUND_DUTY = createDuty('19:30', [createLeg('GRU-BSB', '20:15', '22:00')]);

function findFindingsAt(report: string, nextRoute: string) {
  const nextDuty = createDuty('03-11 11:00', [createLeg(nextRoute, '03-11 11:45', '03-11 13:30')]);
  const inputs = {
    reportUtc: toUtc(report),
    timeZone: 'America/Sao_Paulo',
    appendix: 'B',
    crewType: 'single',
    legCount: 1,
    international: false,
    acclimatised: true,
  };
  const query = { kind: 'rbac117', inputs, settings: AIRLINE_SETTINGS };
  return findCalculationFindings(query, [OUTBOUND_DUTY, nextDuty]);
}

it("accepts the stored report after a layover in the base's zone", () => {
  expect(findFindingsAt('03-11 11:00', 'BSB-GRU')).toEqual([]);
});

it('requires the usual 12 h of rest at a layover', () => {
  expect(findFindingsAt('03-11 08:00', 'BSB-GRU')).toMatchObject([
    { ruleCode: 'minimumRest', limit: 12 * 60 },
  ]);
});

it('requires 2 h more when the next stored duty starts at the base', () => {
  expect(findFindingsAt('03-11 11:00', 'GRU-BSB')).toMatchObject([{ limit: 14 * 60 }]);
});
