import { expect, type Page } from '@playwright/test';
import type { RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';
import { CAREER_SETTINGS } from '../roster/generateCareer';
import { getControl, pressControl } from './appFixture';
import { openAppWith } from './openAppWith';

/** Opens Escala under Appendix B with base GRU, unless `settings` differ. */
export async function openRosterWith(
  page: Page,
  entries: RosterEntry[],
  settings: Partial<AppSettings> = {},
) {
  await openAppWith(page, { entries, settings: { ...CAREER_SETTINGS, ...settings } });
  await pressControl(page, 'Escala');
  await expect(page.getByTestId('month-calendar')).toBeVisible();
}

export function getDayCell(page: Page, day: number, suffix = '') {
  return getControl(page, new RegExp(`, ${day} de março, .*${suffix}`)).and(
    page.getByTestId('month-calendar').locator('*'),
  );
}

/** Types into whichever field has the focus. Spaces in `keys` are only for reading. */
export async function typeKeys(page: Page, keys: string) {
  await expect(page.locator('input:focus')).toBeVisible();
  await page.keyboard.type(keys.replaceAll(' ', ''), { delay: 30 });
}

export async function saveEntry(page: Page) {
  await pressControl(page, 'Salvar');
  await expect(page.getByTestId('draft-status')).toBeHidden();
}
