import { launchApp } from '@test/app/appDriver';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { getAirportCatalog } from '@/services/airports/getAirportCatalog';

jest.mock('@/services/airports/getAirportCatalog');

it('reads only the settings, the form choices and the active duty', async () => {
  const adapters = createFakeAdapters();
  const getItem = jest.spyOn(adapters.storage, 'getItem');
  const getAllKeys = jest.spyOn(adapters.storage, 'getAllKeys');
  await launchApp({ adapters });

  expect(new Set(getItem.mock.calls.flat())).toEqual(
    new Set(['settings', 'formChoices', 'flightChoices', 'activeDuty']),
  );
  expect(getAllKeys).not.toHaveBeenCalled();
});

it('does not load the airport catalog', async () => {
  await launchApp();

  expect(getAirportCatalog).not.toHaveBeenCalled();
});
