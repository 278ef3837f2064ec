import libraryFixture from '@test/fixtures/library-v1.json';
import logbookFixture from '@test/fixtures/logbook-v1.json';
import { createOneLegDuty, toUtc } from '@test/roster/entryBuilders';
import { AIRPORTS } from '@test/roster/generatorAirports';
import { addDocument } from './backupDriver';
import { createDataAdapters, createTestApp } from './createTestApp';
import { SAMPLE_RECORDS } from './sampleRecords';

const DAY_OFF_SPAN = { startUtc: toUtc('2027-02-11T03:00'), endUtc: toUtc('2027-02-12T03:00') };

/** An app with a little of each kind of data. */
export async function createUsedApp() {
  const logbookTexts = Object.entries(logbookFixture)
    .filter(([key]) => !key.startsWith('calculation:'))
    .map(([key, entry]) => [key, JSON.stringify(entry)]);
  const app = createTestApp(createDataAdapters(Object.fromEntries(logbookTexts)));
  const { settings, roster, historyActions, highlights } = app.stores;
  await settings.getState().update((defaults) => ({
    ...defaults,
    applicableRegulation: 'B',
    baseAirport: AIRPORTS.GRU,
    isBaseTimeZoneConfirmed: true,
    postFlightDomesticMin: 40,
    priorHours: { '2026-12': { flightMin: 4200 } },
  }));
  await roster.getState().write({
    save: [
      createOneLegDuty('january', '2027-01-10'),
      createOneLegDuty('february', '2027-02-10'),
      { kind: 'dayOff', id: 'dayOff', ...DAY_OFF_SPAN },
    ],
  });
  await historyActions.saveRecord(SAMPLE_RECORDS.flight);
  await historyActions.saveRecord(SAMPLE_RECORDS.taxi);
  await addDocument(app, 'm1-mgo', 'Conteúdo do manual');
  await highlights.getState().save(libraryFixture.entries['highlights:m1-mgo'].value);
  return app;
}
