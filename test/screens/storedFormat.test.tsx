import { screen } from '@testing-library/react-native';
import { getHeadline, launchApp, pressControl } from '@test/app/appDriver';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { createMemoryStorage } from '@test/fakes/createMemoryStorage';
import storedEntries from '@test/fixtures/calculations-v1.json';

/** The fixture is what a released version wrote. It is never regenerated. */
describe('data stored at format version 1', () => {
  beforeEach(async () => {
    await launchApp({
      adapters: { ...createFakeAdapters(), storage: createMemoryStorage(storedEntries) },
    });
  });

  it.each([
    ['RBAC 117 · Apêndice B', '20:30'],
    ['Apêndice E', '01:29'],
    ['Táxi aéreo', '20:11'],
    ['Interrupção de jornada', '13:26'],
    ['Jornada realizada', '10:40'],
    ['Descanso a bordo', '3:15'],
    ['SBBE – SBMQ', '1:00'],
  ])('opens the record "%s"', async (title, expectedHeadline) => {
    await pressControl('Histórico');
    await pressControl(new RegExp(`^${title}, `));

    expect(getHeadline()).toHaveTextContent(expectedHeadline);
  });

  it('opens the settings', async () => {
    await pressControl('Ajustes');

    expect(screen.getByLabelText('Voo internacional: 50 min')).toBeVisible();
    expect(screen.getByText(/· Turboélice$/)).toBeVisible();
  });

  it('opens the form choices', async () => {
    await pressControl('RBAC 117 Jornada máx.');

    expect(screen.getByRole('heading', { name: 'RBAC 117 · Apêndice B' })).toBeVisible();
  });
});

// The fixture's saved duties overlap its tracked one, and the roster would join them.
it('carries on a duty that was tracked at format version 1', async () => {
  const { settings, activeDuty } = storedEntries;
  const storage = createMemoryStorage({ settings, activeDuty });

  await launchApp({ adapters: { ...createFakeAdapters(), storage } });

  expect(await screen.findByText('faltam 3:42')).toBeVisible();
});
