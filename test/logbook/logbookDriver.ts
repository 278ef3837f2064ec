import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, launchApp, pressControl, typeInto } from '@test/app/appDriver';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { storeRoster } from '@test/roster/storeRoster';

const KEY_LABELS = {
  '+': 'Somar',
  '-': 'Subtrair',
  '=': 'Igual',
  '<': 'Apagar dígito',
  C: 'Zerar',
};

/** Launches the app and presses the Home tile or tab with this label. */
export async function openTool(label: string | RegExp, options?: Parameters<typeof launchApp>[0]) {
  const adapters = await launchApp(options);
  await pressControl(label);
  return adapters;
}

export async function openAirports(options?: Parameters<typeof launchApp>[0]) {
  const adapters = await openTool('Ajustes', options);
  await pressControl('Aeródromos');
  return adapters;
}

export async function searchAirports(query: string) {
  fireEvent.changeText(await screen.findByLabelText('Código, nome ou cidade'), query);
  await flushUpdates();
}

export async function chooseAirport(fieldLabel: string, code: string) {
  await pressControl(new RegExp(`^${fieldLabel}: `));
  await searchAirports(code);
  await pressControl(new RegExp(`^${code}, `));
}

export async function enterLeg(start: string, end: string, codes: string[] = []) {
  await typeInto('Partida', start);
  await typeInto('Corte', end);
  for (const [index, code] of codes.entries())
    await chooseAirport(['Origem', 'Destino'][index], code);
}

/** Chooses the zone of the airport `code` in the picker that the control `label` opens. */
export async function chooseZoneByAirport(label: RegExp, code: string) {
  await pressControl(label);
  fireEvent.changeText(screen.getByLabelText('Cidade, estado ou aeródromo'), code);
  await pressControl(new RegExp(`^${code} · `));
}

export async function pressKeys(keys: string) {
  for (const key of keys) fireEvent.press(screen.getByLabelText(KEY_LABELS[key] ?? key));
  await flushUpdates();
}

export async function pressUndo() {
  fireEvent.press(await screen.findByText('Desfazer'));
  await flushUpdates();
}

/** Opens the Diário from Escala, with `entries` stored. Today is 10 March 2027. */
export async function openLogbook(entries, settings = {}, adapters = createFakeAdapters()) {
  await storeRoster(adapters.storage, entries);
  await openTool('Escala', { adapters, settings });
  await pressControl('Diário');
  return adapters;
}
