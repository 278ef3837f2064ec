import { execFileSync } from 'node:child_process';
import { CITATIONS, formatCitation } from '@/constants/citations';
import { buildLimitsGuide } from './buildLimitsGuide';

let guideBytes;
let pages;

beforeAll(async () => {
  guideBytes = await buildLimitsGuide();
  const scriptPath = require.resolve('@test/guide/printTextLines.mjs');
  pages = JSON.parse(execFileSync(process.execPath, [scriptPath], { input: guideBytes }));
});

/** Returns the text from the citation's heading to the next heading or the end of the page. */
function getRuleText(citationId) {
  const heading = formatCitation(citationId);
  const lines = pages.find((pageLines) => pageLines.includes(heading));
  const text = lines.slice(lines.indexOf(heading) + 1).join(' ');
  return text.split(/(?:Lei 13\.475|RBAC 117), /)[0];
}

it.each(Object.keys(CITATIONS))(
  'has exactly one line that equals the label of %s',
  (citationId) => {
    expect(pages.flat().filter((line) => line === formatCitation(citationId))).toHaveLength(1);
  },
);

it.each([
  ['art37', 'Simples 11:00 Composta 14:00 Revezamento 18:00'],
  ['art38', 'mais de 3 h e menos de 10 h'],
  ['art39', '52 min 30 s'],
  ['art33', 'Jato 80 h 800 h'],
  ['art48', 'Mais de 12 h, até 15 h 16:00'],
  ['tableC1', '18:00–06:00'],
  ['tableE2', 'das 02:00 às 06:00'],
  ['B117.27', '14 dias seguidos 100 h'],
  ['art43', 'Dura de 3 h a 12 h'],
  ['117.5', 'Até 3 36 h 45 h Até 6 48 h 60 h Até 9 72 h 90 h Até 12 96 h 120 h'],
  ['B117.11', 'só fora da base, até 14 h de jornada'],
  ['E117.11', 'mais de 3 h e até 8 h'],
  ['E117.13', 'até 20 h, com no máximo 14 h de cabine'],
])('states under %s "%s"', (citationId, expectedText) => {
  expect(getRuleText(citationId)).toContain(expectedText);
});

it('says on every page that it is not official', () => {
  const unmarkedPages = pages.filter((lines) => !/não (é )?oficial/.test(lines.join(' ')));

  expect(unmarkedPages).toEqual([]);
});

it('lists each appendix on the cover with the page where it starts', () => {
  const pageNumber = pages.findIndex((lines) => lines.includes('Apêndice E')) + 1;

  expect(pages[0]).toContain(`Apêndice E ${pageNumber}`);
});

it('returns the same bytes on every build', async () => {
  expect(Buffer.compare(await buildLimitsGuide(), guideBytes)).toBe(0);
});
