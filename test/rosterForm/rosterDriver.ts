import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, launchApp, pressControl, typeInto } from '@test/app/appDriver';
import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { CAREER_SETTINGS } from '@test/roster/generateCareer';
import { storeRoster } from '@test/roster/storeRoster';
import type { RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';

/** Launches the app with `entries` under Appendix B with base GRU, and opens Escala. */
export async function openRoster(
  entries: RosterEntry[],
  settings: Partial<AppSettings> = {},
  adapters = createFakeAdapters(),
) {
  await storeRoster(adapters.storage, entries);
  await launchApp({ adapters, settings: { ...CAREER_SETTINGS, ...settings } });
  await pressControl('Escala');
  await screen.findByTestId('month-calendar');
  return adapters;
}

/** Matches the calendar cell of a day of March, optionally by what follows its date. */
export function matchDay(day: number, description = '') {
  return new RegExp(`, ${day} de março, .*${description}`);
}

/** Opens the form of the stored entry on a day of March. */
export async function editDay(day: number) {
  await pressControl(matchDay(day));
  await pressControl('Editar');
}

/** Types "09:45 BSB 11:30" into the leg at `position`, counted from 1. */
export async function typeLeg(position: number, line: string) {
  const [start, destination, end] = line.split(' ');
  await typeInto(`Saída, Etapa ${position}`, start);
  await typeInto(`Destino, Etapa ${position}`, destination);
  await typeInto(`Corte, Etapa ${position}`, end);
}

/** Picks `date` ("2027-04-02") with the date chip of the field `label`. */
export async function pickDate(label: string, date: string) {
  await pressControl(new RegExp(`^Data de ${label}:`));
  const epochDay = Date.parse(date) / 86_400_000;
  fireEvent(screen.getByTestId('date-time-picker'), 'pick', { epochDay, minuteOfDay: 0 });
  await flushUpdates();
}

export async function saveEntry() {
  await pressControl('Salvar');
}
