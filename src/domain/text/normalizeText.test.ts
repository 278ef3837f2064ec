import { normalizeText } from './normalizeText';

it.each([
  ['São Paulo', 'sao paulo'],
  ['Sa\u0303o Paulo', 'sao paulo'],
  ['FOZ DO IGUAÇU', 'foz do iguacu'],
  ['  Belém \u00a0 do\tPará ', 'belem do para'],
  ['Tromsø', 'tromso'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['1º de Maio', '1o de maio'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
