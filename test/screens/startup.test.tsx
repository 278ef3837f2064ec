import { launchApp, restartApp } from '@test/app/appDriver';
import { getAirportCatalog } from '@/services/airports/getAirportCatalog';

jest.mock('@/services/airports/getAirportCatalog');

it('reads only the settings, the form choices and the roster', async () => {
  const adapters = await launchApp();
  const getItem = jest.spyOn(adapters.storage, 'getItem');
  const getAllKeys = jest.spyOn(adapters.storage, 'getAllKeys');
  await restartApp(adapters);

  expect({
    keys: new Set(getItem.mock.calls.flat()),
    listCount: getAllKeys.mock.calls.length,
  }).toEqual({
    keys: new Set(['settings', 'formChoices', 'flightChoices', 'migrations', 'rosterIndex']),
    listCount: 0,
  });
});

it('does not load the airport catalog', async () => {
  await launchApp();

  expect(getAirportCatalog).not.toHaveBeenCalled();
});
