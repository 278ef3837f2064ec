import { decodeText } from './decodeText';

const TEXT = `Data;Função\n${'9/3/27;Comandante\n'.repeat(20)}`;

describe('decodeText', () => {
  it.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${TEXT}`)],
    ['Windows-1252', Buffer.from(TEXT, 'latin1')],
    ['UTF-16LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
  ])('reads %s', (_name, bytes) => {
    expect(decodeText(bytes)).toBe(TEXT);
  });

  it("reads Windows-1252's punctuation after a long ASCII start", () => {
    const start = '9/3/27;SBGO;SBBR;10:05;10:46;\n'.repeat(5000);

    const text = decodeText(Buffer.from(`${start}\x93Voo de instru\xe7\xe3o\x94`, 'latin1'));

    expect(text.slice(start.length)).toBe('“Voo de instrução”');
  });
});
