import { readFile } from 'node:fs/promises';
import fontkit from '@pdf-lib/fontkit';
import { PDFDocument, type PDFFont, type PDFPage } from 'pdf-lib';
import { formatCitation, RULE_EDITION } from '@/constants/citations';
import { APPENDIX_A_PART } from './appendixAPart';
import { APPENDIX_B_PART, APPENDIX_C_PART } from './appendixBCParts';
import { APPENDIX_D_PART, APPENDIX_E_PART } from './appendixDEParts';
import type { GuidePart, GuideRule } from './guideContent';
import {
  type Box,
  createGap,
  createLine,
  createParagraph,
  createTable,
  fillBox,
  type GuideFonts,
  measureText,
  overlayBoxes,
  PAGE,
  stackBoxes,
  type TextStyle,
} from './guideLayout';
import { LAW_PART } from './lawPart';

const GUIDE_TITLE = 'Guia de limites';
const PARTS = [
  LAW_PART,
  APPENDIX_A_PART,
  APPENDIX_B_PART,
  APPENDIX_C_PART,
  APPENDIX_D_PART,
  APPENDIX_E_PART,
];
const RULE_GAP = 13;
const BLOCK_GAP = 5;

interface ContentsEntry {
  part: GuidePart;
  pageNumber: number;
}

/** Returns the PDF. Every rule is headed by one line that equals its `formatCitation` label. */
export async function buildLimitsGuide(): Promise<Uint8Array> {
  // Without creation dates, the same tables give the same bytes.
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(GUIDE_TITLE);
  pdf.setAuthor('Calço');
  pdf.setLanguage('pt-BR');
  pdf.registerFontkit(fontkit);
  const fonts = {
    regular: await embedNunito(pdf, '400Regular'),
    bold: await embedNunito(pdf, '700Bold'),
  };

  const coverPage = addPage(pdf);
  const contents = PARTS.map((part) => {
    const pageNumber = pdf.getPageCount() + 1;
    drawPart(pdf, part, fonts);
    return { part, pageNumber };
  });
  createCover(contents, fonts).draw(coverPage, PAGE.height);
  return pdf.save();
}

async function embedNunito(pdf: PDFDocument, weight: string): Promise<PDFFont> {
  const fontPath = require.resolve(`@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`);
  // pdf-lib gives a ligature glyph the wrong advance width.
  return pdf.embedFont(await readFile(fontPath), { subset: true, features: { liga: false } });
}

function addPage(pdf: PDFDocument): PDFPage {
  return pdf.addPage([PAGE.width, PAGE.height]);
}

/** Starts `part` on a new page. A rule is never split between pages. */
function drawPart(pdf: PDFDocument, part: GuidePart, fonts: GuideFonts): void {
  const startPage = (): PDFPage => {
    const newPage = addPage(pdf);
    createFooter(part, pdf.getPageCount(), fonts).draw(newPage, PAGE.footerHeight - 8);
    return newPage;
  };
  const banner = createBanner(part.title, part.audience, 18, fonts);
  let page = startPage();
  banner.draw(page, PAGE.height);
  let top = PAGE.height - banner.height - RULE_GAP;
  for (const rule of part.rules) {
    const box = createRuleBox(rule, fonts);
    if (top - box.height < PAGE.footerHeight) {
      page = startPage();
      top = PAGE.height - PAGE.margin;
    }
    box.draw(page, top);
    top -= box.height + RULE_GAP;
  }
}

function createBanner(title: string, subtitle: string, titleSize: number, fonts: GuideFonts): Box {
  const lines = stackBoxes([
    createLine(title, { font: fonts.bold, size: titleSize, color: 'onAppBar' }),
    createLine(subtitle, { font: fonts.regular, size: 11, color: 'onAppBar' }),
  ]);
  return fillBox(lines, 'appBar', titleSize * 0.75, 0);
}

function createRuleBox(rule: GuideRule, fonts: GuideFonts): Box {
  const bodyStyle: TextStyle = { font: fonts.regular, size: 11, color: 'onSurface' };
  return stackBoxes([
    createLine(formatCitation(rule.citationId), { font: fonts.bold, size: 10, color: 'primary' }),
    createLine(rule.title, { font: fonts.bold, size: 13.5, color: 'onSurface' }),
    ...rule.blocks.flatMap((block, blockIndex) => [
      createGap(blockIndex === 0 ? 2 : BLOCK_GAP),
      typeof block === 'string' ? createParagraph(block, bodyStyle) : createTable(block, fonts),
    ]),
  ]);
}

function createNumberedLine(text: string, pageNumber: number, style: TextStyle): Box {
  const numberText = String(pageNumber);
  return overlayBoxes([
    createLine(text, style),
    createLine(numberText, style, PAGE.width - PAGE.margin - measureText(numberText, style)),
  ]);
}

function createFooter(part: GuidePart, pageNumber: number, fonts: GuideFonts): Box {
  const style: TextStyle = { font: fonts.regular, size: 8.5, color: 'onSurfaceVariant' };
  return createNumberedLine(`${part.title} · Resumo não oficial do Calço`, pageNumber, style);
}

function createCover(contents: readonly ContentsEntry[], fonts: GuideFonts): Box {
  const noteStyle: TextStyle = { font: fonts.regular, size: 10.5, color: 'onSurfaceVariant' };
  const entryStyle: TextStyle = { font: fonts.bold, size: 13, color: 'primary' };
  const warning = stackBoxes([
    createParagraph(
      'Este guia não é oficial',
      { font: fonts.bold, size: 12, color: 'warning' },
      10,
    ),
    createParagraph(
      'É um resumo, com as tabelas que o Calço usa nos cálculos. Vale o texto oficial, e o manual do operador ou o acordo coletivo podem ser mais restritivos.',
      { ...noteStyle, color: 'warning' },
      10,
    ),
  ]);
  return stackBoxes([
    createBanner(GUIDE_TITLE, 'Calço · Jornada, tempo de voo e repouso', 30, fonts),
    createGap(18),
    fillBox(warning, 'warningContainer', 10),
    createGap(18),
    ...contents.flatMap(({ part, pageNumber }) => [
      createNumberedLine(part.title, pageNumber, entryStyle),
      createLine(part.audience, noteStyle),
      createGap(12),
    ]),
    createGap(6),
    createParagraph(
      `Baseado em: ${RULE_EDITION}. Não cobre acomodação, refeições, operações agrícolas nem limites alterados por um SGRF.`,
      noteStyle,
    ),
  ]);
}
