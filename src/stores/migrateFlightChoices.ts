import type { RegisteredStores } from './registry';

/** Moves Flight Time's version 1 choices into `formChoices`. It runs again after a failure. */
export async function migrateFlightChoices(stores: RegisteredStores): Promise<void> {
  const { flightChoicesV1, formChoices, settings } = stores;
  await flightChoicesV1.getState().load();
  const choices = flightChoicesV1.getState().value;
  if (!choices || settings.getState().status !== 'loaded') return;

  // A choice yields to a setting that was changed after it.
  const { defaultSpeedKt, defaultSunType } = settings.getState().value;
  const flight = {
    basis: choices.basis,
    mode: choices.mode,
    ...(choices.defaultSpeedKt === defaultSpeedKt && { speedKt: choices.speedKt }),
    ...(choices.defaultSunType === defaultSunType && { sunType: choices.sunType }),
  };
  const isMoved = await formChoices.getState().update((current) => ({ flight, ...current }));
  if (isMoved) await flightChoicesV1.getState().update(() => null);
}
