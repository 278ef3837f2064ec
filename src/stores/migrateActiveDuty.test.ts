import { createMemoryStorage } from '@test/fakes/createMemoryStorage';
import storedEntries from '@test/fixtures/calculations-v1.json';
import { migrateActiveDuty } from './migrateActiveDuty';

function createContext(activeDutyText = storedEntries.activeDuty) {
  const storage = createMemoryStorage({ activeDuty: activeDutyText });
  return { storage, database: { commit: jest.fn().mockResolvedValue(undefined) } };
}

it('adds a tracked duty to the roster with its rule set and profile', async () => {
  const context = createContext();

  await migrateActiveDuty(context);

  expect(context.database.commit.mock.calls[0][0].save).toMatchObject([
    { reportUtc: '2027-03-10T13:00:00.000Z', regulation: 'law', ruleProfile: 'statutory' },
  ]);
});

it('adds nothing for an ended duty, whose History record is in the roster', async () => {
  const performedDuty = Object.values(storedEntries)
    .map((text) => JSON.parse(text).value)
    .find(({ kind }) => kind === 'duty');
  const { value } = JSON.parse(storedEntries.activeDuty);
  const context = createContext(JSON.stringify({ version: 1, value: { ...value, performedDuty } }));

  await migrateActiveDuty(context);

  expect([context.database.commit.mock.calls, [...context.storage.entries]]).toEqual([[], []]);
});

it('keeps the old value when the roster rejects the duty', async () => {
  const context = createContext();
  context.database.commit.mockRejectedValue(new Error('Storage is full'));

  await migrateActiveDuty(context).catch(() => undefined);

  expect(context.storage.entries.get('activeDuty')).toBe(storedEntries.activeDuty);
});

it('reports a damaged value instead of dropping it', async () => {
  await expect(migrateActiveDuty(createContext('{'))).rejects.toMatchObject({
    damagedKeys: ['activeDuty'],
  });
});
