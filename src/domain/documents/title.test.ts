import { getTitleFromFileName } from './title';

it.each([
  ['MGO rev. 12.PDF', 'MGO rev. 12'],
  ['Operações.pdf'.normalize('NFD'), 'Operações'],
  ['  manual \n de voo.pdf', 'manual de voo'],
  ['.pdf', 'PDF'],
])('titles the file %j as %j', (fileName, expected) => {
  expect(getTitleFromFileName(fileName)).toBe(expected);
});
