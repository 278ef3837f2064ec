import { createDuty, createLeg, toUtc } from '@test/logbook/legFixtures';
import { AIRPORTS } from '@test/roster/generatorAirports';
import { createBackupFile, readAllData, restoreBackupFile } from '@test/storage/backupDriver';
import { createTestApp } from '@test/storage/createTestApp';
import { legLogSchema } from '@/models/legLog';

const AIRCRAFT = {
  registration: 'PR-ZZA',
  aircraftType: 'C208',
  aircraftCategory: 'turboprop',
  role: 'copilot',
};
const FULL_LOG = legLogSchema.required().parse({
  ...AIRCRAFT,
  flightNumber: 'LA3000',
  takeoffUtc: toUtc('2027-03-09 13:10'),
  landingUtc: toUtc('2027-03-09 14:40'),
  ifrMin: 40,
  takeoffCount: 2,
  landingCount: 3,
  nightMin: 0,
  nightTakeoffCount: 0,
  nightLandingCount: 1,
  remarks: '=Chuva; "forte"',
});
const DUTY = createDuty(createLeg('GRU-BSB', '2027-03-09 13:00', '2027-03-09 14:45', FULL_LOG));
const BALANCE = { id: 'a', blockMin: 180_000, nightMin: 600, ifrMin: 0, landingCount: 900 };

async function createApp(aircraft, aircraftClass) {
  const app = createTestApp();
  const { rememberedAircraft, aircraftClasses } = app.stores;
  await rememberedAircraft.getState().update(() => [aircraft]);
  await aircraftClasses.getState().update(() => ({ [aircraft.aircraftType]: aircraftClass }));
  return app;
}

it("restores every logbook field and store from a backup, beside the phone's own", async () => {
  const oldPhone = await createApp(AIRCRAFT, 'MNTE');
  await oldPhone.stores.roster.getState().write({ save: [DUTY] });
  await oldPhone.stores.openingBalances.getState().save(BALANCE);
  const newPhone = await createApp({ aircraftType: 'BE58' }, 'MLTE');

  await restoreBackupFile(newPhone, await createBackupFile(oldPhone));

  expect(await readAllData(newPhone.adapters)).toMatchObject({
    entries: [DUTY],
    openingBalances: [BALANCE],
    rememberedAircraft: [{ aircraftType: 'BE58' }, AIRCRAFT],
    aircraftClasses: { BE58: 'MLTE', C208: 'MNTE' },
  });
});

it.each([
  ['an opening balance of the same type and role', 'openingBalances', BALANCE, {}, ['new']],
  ['a balance of another role', 'openingBalances', BALANCE, { role: 'copilot' }, ['new', 'old']],
  ['an airport of the same code', 'customAirports', { ...AIRPORTS.GRU, custom: true }, {}, ['new']],
])('counts once what was typed on both phones: %s', async (_, name, item, changes, expectedIds) => {
  const [oldPhone, newPhone] = [createTestApp(), createTestApp()];
  await oldPhone.stores[name].getState().save({ ...item, id: 'old' });
  await newPhone.stores[name].getState().save({ ...item, ...changes, id: 'new' });

  await restoreBackupFile(newPhone, await createBackupFile(oldPhone));

  expect((await readAllData(newPhone.adapters))[name].map(({ id }) => id)).toEqual(expectedIds);
});
