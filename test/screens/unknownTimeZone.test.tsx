import { screen } from '@testing-library/react-native';
import { launchApp, pressControl } from '@test/app/appDriver';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { CAREER_SETTINGS } from '@test/roster/generateCareer';
import { storeRoster } from '@test/roster/storeRoster';
import { matchDay, openRoster } from '@test/rosterForm/rosterDriver';
import { LONG_DUTY } from '@test/rosterForm/sampleMonth';

const UNKNOWN_ZONE = 'Mars/Olympus';

it("shows an error on Escala when the device lacks the base's zone", async () => {
  const adapters = createFakeAdapters();
  await storeRoster(adapters.storage, [LONG_DUTY]);
  await launchApp({ adapters, settings: { ...CAREER_SETTINGS, baseTimeZone: UNKNOWN_ZONE } });

  await pressControl('Escala');

  expect(screen.getByText(/não reconhece o fuso escolhido/)).toBeVisible();
});

it("gives a duty no limit when the device lacks an airport's zone", async () => {
  const activities = LONG_DUTY.activities.map((leg) => ({
    ...leg,
    origin: { ...leg.origin, tz: UNKNOWN_ZONE },
  }));
  await openRoster([{ ...LONG_DUTY, activities }]);

  await pressControl(matchDay(10));

  expect(screen.getByText('Este aparelho não reconhece um fuso desta jornada')).toBeVisible();
});
