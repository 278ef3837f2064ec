import { maskTime } from './maskTime';

function typeKeys(keys: string) {
  let text = '';
  return [...keys].map((key) => (text = maskTime(text + key)));
}

it.each([
  ['0630', ['0', '06', '0:63', '06:30']],
  ['145', ['1', '14', '1:45']],
  ['1:45', ['1', '1:', '1:4', '1:45']],
  ['1h45', ['1', '1h', '1h4', '1h45']],
  ['999959', ['9', '99', '9:99', '99:99', '999:95', '9999:59']],
  ['9999:59', ['9', '99', '9:99', '99:99', '9999:', '9999:5', '9999:59']],
  ['1.5', ['1', '1.', '1.5']],
])('masks "%s" key by key', (keys, expectedTexts) => {
  expect(typeKeys(keys)).toEqual(expectedTexts);
});

it.each(['06:3', '06:', '06', ''])('leaves "%s" as it is after a backspace', (text) => {
  expect(maskTime(text)).toBe(text);
});
