import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { createOneLegDuty } from '@test/roster/entryBuilders';
import { storeRoster } from '@test/roster/storeRoster';
import { AppContext } from '@/hooks/appContext';
import { createStores } from '@/stores/createStores';
import { toEntryReference } from '@/stores/roster/storedChange';
import { useRosterEntry } from './useRosterEntry';

const DUTY = createOneLegDuty('duty', '2027-03-10');
const YEAR_BEFORE = createOneLegDuty('yearBefore', '2026-03-01');

async function renderEntry(expectedStatus, shouldFail = () => false) {
  const adapters = createFakeAdapters();
  await storeRoster(adapters.storage, [createOneLegDuty('old', '2025-01-10'), YEAR_BEFORE, DUTY]);
  adapters.storage.shouldFail = shouldFail;
  const context = { adapters, stores: createStores(adapters) };
  const { result } = renderHook(() => useRosterEntry(toEntryReference(DUTY)), {
    wrapper: ({ children }) => <AppContext value={context}>{children}</AppContext>,
  });
  await waitFor(() => expect(result.current.roster.status).toBe(expectedStatus));
  return { result, storage: adapters.storage, write: context.stores.roster.getState().write };
}

it('gives the entry with the 365 days before its month', async () => {
  const { result } = await renderEntry('loaded');

  expect(result.current).toMatchObject({ entry: DUTY, roster: { entries: [YEAR_BEFORE, DUTY] } });
});

it('follows an entry that an edit moves to another year', async () => {
  const { result, write } = await renderEntry('loaded');
  const movedDuty = createOneLegDuty(DUTY.id, '2029-07-01');
  await act(() => write({ save: [movedDuty] }));

  expect(result.current.entry).toEqual(movedDuty);
});

it('keeps the same array after a write outside its period', async () => {
  const { result, write } = await renderEntry('loaded');
  const { entries } = result.current.roster;
  await act(() => write({ save: [createOneLegDuty('later', '2030-01-01')] }));

  expect(result.current.roster.entries).toBe(entries);
});

it('loads after a retry', async () => {
  const { result, storage } = await renderEntry('failed', (_method, key) =>
    key?.startsWith('roster:2026-03'),
  );
  storage.shouldFail = () => false;
  await act(async () => result.current.roster.retry());

  expect(result.current.roster.status).toBe('loaded');
});
