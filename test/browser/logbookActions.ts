import type { Page } from '@playwright/test';
import { getControl, openApp, pressControl, typeInto } from './appFixture';

const KEY_LABELS = { '+': 'Somar', '-': 'Subtrair', '=': 'Igual', C: 'Zerar' };

export async function openTool(page: Page, tileLabel: string | RegExp) {
  await openApp(page);
  await pressControl(page, tileLabel);
}

export async function openAirports(page: Page) {
  await openTool(page, 'Ajustes');
  await pressControl(page, 'Aeródromos');
}

export async function searchAirports(page: Page, query: string) {
  await getControl(page, 'Código, nome ou cidade').fill(query);
}

export async function chooseAirport(page: Page, fieldLabel: string, code: string) {
  await pressControl(page, new RegExp(`^${fieldLabel}: `));
  await searchAirports(page, code);
  await pressControl(page, new RegExp(`^${code}, `));
}

export async function enterLeg(page: Page, start: string, end: string, codes: string[] = []) {
  await typeInto(page, 'Partida', start);
  await typeInto(page, 'Corte', end);
  for (const [index, code] of codes.entries()) {
    await chooseAirport(page, ['Origem', 'Destino'][index], code);
  }
}

export async function fillAirportForm(page: Page, code: string) {
  await typeInto(page, 'Código', code);
  await typeInto(page, 'Nome', 'Fazenda Três Ipês');
  await typeInto(page, 'Latitude', '15 30 00S');
  await typeInto(page, 'Longitude', '-56,25');
  await pressControl(page, /^Fuso horário: /);
  await getControl(page, 'Cidade, estado ou aeródromo').fill('SBCY');
  await pressControl(page, /^SBCY · Cuiabá/);
}

export async function pressKeys(page: Page, keys: string) {
  for (const key of keys) await pressControl(page, KEY_LABELS[key] ?? key);
}
