import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { flushUpdates, launchApp } from '@test/app/appDriver';
import { createFakeAdapters, type FakeAdapters } from '@test/fakes/createFakeAdapters';
import { storeRoster } from '@test/roster/storeRoster';
import { AIRLINE_SETTINGS, toUtc } from './dutyBuilders';

export async function createAdaptersWith(entries, now = '16:29') {
  const adapters = createFakeAdapters();
  adapters.clock.nowUtc = toUtc(now);
  await storeRoster(adapters.storage, entries);
  return adapters;
}

export async function launchWithRoster(entries, now = '16:29', settings = AIRLINE_SETTINGS) {
  return launchApp({ adapters: await createAdaptersWith(entries, now), settings });
}

/** Moves the clock, and brings the app to the foreground so that it reads the new time. */
export async function moveClockTo(adapters: FakeAdapters, now: string) {
  adapters.clock.nowUtc = toUtc(now);
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('active')));
  await flushUpdates();
}
