import logbookFixture from '@test/fixtures/logbook-v1.json';
import { createDataAdapters, createTestApp } from '@test/storage/createTestApp';
import { migrateFlightChoices } from './migrateFlightChoices';

/** The stored choices are 140 kt and exact sun times, made under defaults of 400 kt and civil. */
async function createApp(settings = {}) {
  const flightChoices = JSON.stringify(logbookFixture.flightChoices);
  const app = createTestApp(createDataAdapters({ flightChoices }));
  await app.stores.settings.getState().update((defaults) => ({ ...defaults, ...settings }));
  return app;
}

it('drops a choice whose setting was changed after it', async () => {
  const { stores } = await createApp({ defaultSpeedKt: 250 });

  await migrateFlightChoices(stores);

  expect(stores.formChoices.getState().value.flight).toEqual({
    basis: 'air',
    mode: 'auto',
    sunType: 'exact',
  });
});

it('keeps the stored choices for the next launch when the move fails', async () => {
  const { adapters, stores } = await createApp();
  adapters.storage.shouldFail = (method, key) => method === 'setItem' && key === 'formChoices';
  await migrateFlightChoices(stores);
  adapters.storage.shouldFail = () => false;

  await migrateFlightChoices(stores);

  expect(stores.formChoices.getState().value.flight.speedKt).toBe(140);
});
