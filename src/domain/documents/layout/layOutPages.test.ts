import { createPages } from '@test/documents/createTextFile';
import {
  createLineAt,
  createPage,
  createProsePage,
  createRule,
  createRuleOver,
  LEFT,
  setParagraphs,
  setTable,
} from '@test/documents/pageBuilder';
import { readFlow } from '@test/documents/readFlow';

const FULL_LINE = 'O operador deve garantir que cada tripulante tenha';
const readPages = (...pages) => readFlow(createPages(pages));
const readLines = (page) => createPages([page])[0].lines.map((line) => line.text);

describe('paragraphs', () => {
  it('joins the lines of a paragraph and separates paragraphs', () => {
    const page = createProsePage(`${FULL_LINE}\nrepouso.`, 'Outro parágrafo.');

    expect(readPages(page)).toEqual([`${FULL_LINE} repouso.`, 'Outro parágrafo.']);
  });

  it('separates items that no gap separates', () => {
    const page = createProsePage('Art. 37. São limites:\nI - 11 horas;\nII - 14 horas.');

    expect(readPages(page)).toEqual(['Art. 37. São limites:', 'I - 11 horas;', 'II - 14 horas.']);
  });

  it('keeps a reference that wraps to the start of a line in its sentence', () => {
    const page = createProsePage(`${FULL_LINE}\n(b) desta seção.`);

    expect(readPages(page)).toEqual([`${FULL_LINE} (b) desta seção.`]);
  });

  it('joins a paragraph across a page break', () => {
    expect(readPages(createProsePage(FULL_LINE), createProsePage('repouso.'))).toEqual([
      `${FULL_LINE} repouso.`,
    ]);
  });

  it("joins a division's number to its title", () => {
    expect(readPages(createProsePage('Seção VI', 'Dos Limites'))).toEqual([
      'Seção VI · Dos Limites',
    ]);
  });

  it.each([
    [
      ['Art. 5º Texto:', 'I - inciso:', 'a) alínea.'],
      [0, 1, 2],
    ],
    [
      ['(a) Texto:', '(1) item:', '(ii) subitem:', '(A) letra.'],
      [0, 1, 2, 3],
    ],
    [
      ['(h) Texto:', '(1) item.', '(i) Texto.'],
      [0, 1, 0],
    ],
  ])('indents %j by %j', (paragraphs, expected) => {
    const [page] = createPages([createProsePage(...paragraphs)]);

    expect(page.blocks.map((block) => block.depth)).toEqual(expected);
  });

  it('reads "(i)" as a numeral when it is indented under an item', () => {
    const lines = [createLineAt(80, 200, '(1) item:'), createLineAt(110, 220, '(i) subitem.')];

    expect(createPages([createPage(lines)])[0].blocks[1].depth).toBe(2);
  });
});

describe('reading order', () => {
  it('puts back a line that was drawn early because it ends in a link', () => {
    const [first, second, third] = setParagraphs([`${FULL_LINE}\numa segunda linha e\nseu link.`]);

    expect(readLines(createPage([first, third, second]))).toEqual(
      [first, second, third].map((l) => l.text),
    );
  });

  it('reads the left column before the right one', () => {
    const createColumn = (name, x) =>
      setParagraphs(Array(9).fill(`Uma frase inteira da coluna ${name}.`), 200, x);
    const lines = [...createColumn('esquerda', LEFT), ...createColumn('direita', 320)];

    expect(readLines(createPage(lines))).toEqual(lines.map((line) => line.text));
  });

  it('joins a justified line with wide gaps', () => {
    const words = [
      [50, 'repouso'],
      [160, 'mínimo'],
      [265, 'regular'],
    ].map(([x, text]) => createLineAt(x, 212, text));

    const lines = readLines(createPage([createLineAt(LEFT, 200, FULL_LINE), ...words]));

    expect(lines).toEqual([FULL_LINE, 'repouso mínimo regular']);
  });

  it('joins hanging markers to their text instead of making a table', () => {
    const lines = ['a)', 'b)'].flatMap((marker, i) => [
      createLineAt(LEFT, 200 + 20 * i, marker),
      createLineAt(100, 200 + 20 * i, 'item;'),
    ]);

    expect(readPages(createPage(lines))).toEqual(['a) item;', 'b) item;']);
  });
});

describe('running lines and addresses', () => {
  it('leaves out a repeated header and a numbered footer', () => {
    const pages = ['Um.', 'Dois.', 'Três.'].map((text, i) =>
      createPage([
        createLineAt(LEFT, 20, 'Manual geral, revisão 12'),
        createLineAt(LEFT, 200, text),
        createLineAt(LEFT, 770, `Capítulo de ${text}`),
        createLineAt(500, 770, `${i + 31}/90`),
      ]),
    );

    expect(readPages(...pages)).toEqual(['Um.', 'Dois.', 'Três.']);
  });

  it('keeps articles that start at the same height on every page', () => {
    const texts = [1, 2, 3].map((number) => `Art. ${number}. Revogado.`);

    expect(readPages(...texts.map((text) => createPage([createLineAt(LEFT, 30, text)])))).toEqual(
      texts,
    );
  });

  it('leaves out the address that a print adds after a link', () => {
    const page = createProsePage(
      'Pela Resolução nº 494 (../../resolucoes/2018/\nresolucao-494) apenas.',
    );

    expect(readPages(page)).toEqual(['Pela Resolução nº 494 apenas.']);
  });

  it('keeps an address that the author wrote', () => {
    const text = 'Consulte o portal (https://exemplo.com.br/escala) antes.';

    expect(readPages(createProsePage(text))).toEqual([text]);
  });
});

describe('revoked wording', () => {
  it.each([
    ['a strike', 0.5, [0, 1]],
    ['an underline', 0.9, undefined],
  ])('flags the words under %s as %j', (_name, depth, expected) => {
    const line = createLineAt(LEFT, 200, 'texto antigo (Revogado)');
    const rule = createRuleOver(createLineAt(LEFT, 200, 'texto antigo'), depth);

    const [page] = createPages([createPage([line], { rules: [rule] })]);

    expect(page.lines[0].revokedWords).toEqual(expected);
  });
});

describe('tables', () => {
  const ROWS = [
    ['Tripulação', 'Jornada', 'Voo'],
    ['Simples', '11', '9,5'],
    ['Composta', '14', '12'],
  ];
  const createTablePage = (rows) => {
    const { lines, rules } = setTable(rows);
    return createPage(lines, { rules });
  };

  it('reads the cells that rules draw', () => {
    expect(readPages(createTablePage(ROWS))).toEqual([ROWS]);
  });

  it('reads the cells that only alignment shows', () => {
    expect(readPages(createPage(setTable(ROWS).lines))).toEqual([ROWS]);
  });

  it('keeps a value in its column after an empty cell', () => {
    const rows = [...ROWS, ['Mínima', '', '8']];

    expect(readPages(createPage(setTable(rows).lines))).toEqual([rows]);
  });

  it('splits a line that runs across tight cells', () => {
    const { lines, rules } = setTable([
      ['', ''],
      ['1', '2'],
    ]);
    const header = createLineAt(105, 304, 'Composta Revezamento');

    expect(readPages(createPage([header, ...lines], { rules }))).toEqual([
      [
        ['Composta', 'Revezamento'],
        ['1', '2'],
      ],
    ]);
  });

  it('keeps rows aligned beside a cell that spans them', () => {
    const { lines, rules } = setTable([
      ['Simples', 'Avião', '8'],
      ['Composta', '', '11'],
    ]);
    const brokenRules = [
      ...rules.filter((_rule, i) => i !== 1),
      createRule(50, 320, 150, 320),
      createRule(250, 320, 350, 320),
    ];

    expect(readPages(createPage(lines, { rules: brokenRules }))).toEqual([
      [
        ['Simples', 'Avião', '8'],
        ['Composta', '', '11'],
      ],
    ]);
  });

  it('joins a table across pages, with its repeated header once', () => {
    const [header, first, second] = ROWS;

    expect(readPages(createTablePage([header, first]), createTablePage([header, second]))).toEqual([
      ROWS,
    ]);
  });

  it('links to the page of a table whose cells cannot be told apart', () => {
    const lines = [
      ...setTable(ROWS.slice(1)).lines,
      createLineAt(110, 344, 'x'),
      createLineAt(220, 344, 'y'),
    ];

    expect(readPages(createPage(lines))).toEqual([{ tableOnPage: 1 }]);
  });

  it('does not take a page frame with a boxed header for a table', () => {
    const rules = [
      ...[30, 80, 770].map((y) => createRule(30, y, 570, y)),
      ...[30, 570].map((x) => createRule(x, 30, x, 770)),
      createRule(300, 30, 300, 80),
    ];
    const lines = [
      createLineAt(40, 40, 'Manual'),
      createLineAt(310, 60, 'Revisão'),
      ...setParagraphs(['Um.', 'Dois.']),
    ];

    expect(readPages(createPage(lines, { rules })).slice(-2)).toEqual(['Um.', 'Dois.']);
  });
});
