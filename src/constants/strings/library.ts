import {
  MAX_FILE_MEGABYTES,
  MAX_HIGHLIGHTED_LINE_COUNT,
  MAX_PAGE_COUNT,
  MAX_STREAM_MEGABYTES,
} from '@/constants/documents';
import { COMMON_STRINGS } from './common';

const { formatCount } = COMMON_STRINGS;
const CANNOT_OPEN_FILE = 'Não foi possível abrir o arquivo';

const MAX_LISTED_RANGE_COUNT = 4;

function formatPageRanges(ranges: string[]): string {
  const isOnePage = ranges.length === 1 && /^\d+$/.test(ranges.join());
  const others = ranges.length > MAX_LISTED_RANGE_COUNT ? ' e outras' : '';
  return `${isOnePage ? 'página' : 'páginas'} ${ranges.slice(0, MAX_LISTED_RANGE_COUNT).join(', ')}${others}`;
}

export const LIBRARY_STRINGS = {
  searchLabel: 'Buscar nos documentos',
  bundledSection: 'Legislação',
  importedSection: 'Meus documentos',
  emptyTitle: 'Nenhum PDF importado',
  emptyMessage: 'Traga o MGO ou o acordo coletivo para ler e marcar sem internet.',
  unknownEdition: 'Edição não conferida',
  noTextLabel: 'sem texto pesquisável',
  importAction: 'Importar PDF',
  importTitle: 'Importando',
  importReading: 'Lendo o arquivo',
  imported: 'Documento importado',
  open: 'Abrir',
  deleted: 'Documento excluído',
  deletedForGood: 'Documento excluído e espaço liberado',
  duplicateTitle: 'Este PDF já está na Biblioteca',
  duplicateAction: 'Importar de novo',
  titleMatch: 'Encontrado no título',
  bundledCannotChange: 'Os documentos do app não podem ser renomeados nem excluídos.',
  noResultsTitle: 'Nada encontrado',
  noResultsMessage: 'Confira a grafia ou busque menos palavras.',
  tooManyHighlights: `Este documento chegou ao limite de ${MAX_HIGHLIGHTED_LINE_COUNT} linhas marcadas.`,
  importErrors: {
    notPdf: { title: CANNOT_OPEN_FILE, message: 'Ele não é um PDF. Escolha outro arquivo.' },
    unreadable: {
      title: CANNOT_OPEN_FILE,
      message: 'Ele está danificado ou incompleto. Baixe o PDF de novo.',
    },
    passwordProtected: {
      title: CANNOT_OPEN_FILE,
      message: 'Ele é protegido por senha. Importe uma cópia sem senha.',
    },
    extractorStopped: {
      title: CANNOT_OPEN_FILE,
      message: 'A leitura parou no meio. Feche outros apps e tente de novo.',
    },
    tooLarge: {
      title: 'Arquivo grande demais',
      message: `O limite é de ${MAX_FILE_MEGABYTES} MB. Divida o PDF em partes menores.`,
    },
    tooManyPages: {
      title: 'Arquivo grande demais',
      message: `O limite é de ${MAX_PAGE_COUNT} páginas. Divida o PDF em partes menores.`,
    },
    tooMuchText: {
      title: 'Arquivo grande demais',
      message: 'Ele tem texto demais para a busca. Divida o PDF em partes menores.',
    },
    oversizedStream: {
      title: 'Arquivo grande demais',
      message: `Uma parte dele passa de ${MAX_STREAM_MEGABYTES} MB depois de descompactada. Peça outra cópia do PDF.`,
    },
    storageFailed: {
      title: 'Não foi possível importar',
      message: 'Confira o espaço livre e se o arquivo está baixado no aparelho.',
    },
  },
  formatImportedOn: (date: string): string => `Importado em ${date}`,
  formatPageCount: (count: number): string => formatCount(count, 'página', 'páginas'),
  formatHighlightCount: (count: number): string => formatCount(count, 'marcação', 'marcações'),
  formatMatchCount: (count: number): string => formatCount(count, 'ocorrência', 'ocorrências'),
  formatShowAll: (count: number): string => `Ver as ${count} no documento`,
  formatOptions: (title: string): string => `Opções de ${title}`,
  formatDuplicate: (title: string): string => `É o mesmo arquivo de “${title}”.`,
  formatPageRanges,
  formatSkipped: (names: string[]): string =>
    `A busca não lê imagens. Ficou de fora: ${names.join('; ')}.`,
  formatUnsearched: (titles: string[]): string =>
    `Não foi possível buscar em: ${titles.join(', ')}.`,
};

export const READER_STRINGS = {
  title: 'Documento',
  searchLabel: 'Buscar no documento',
  openSearch: 'Buscar',
  closeSearch: 'Fechar a busca',
  searchFailed: 'A busca falhou',
  revoked: 'Revogado',
  revokedMatch: 'Este trecho foi revogado.',
  mode: 'Modo de leitura',
  textMode: 'Texto',
  textSize: 'Tamanho do texto',
  adjustTextSize: 'Ajustar o tamanho do texto',
  endOfDocument: 'Fim do documento',
  scrollTable: 'Deslize a tabela',
  outline: 'Índice',
  outlineSearchLabel: 'Artigo, seção ou página',
  noOutline: { title: 'Documento sem índice', message: 'Digite o número de uma página.' },
  noOutlineMatch: { title: 'Nada no índice', message: 'Digite como “art 37” ou “B117.19”.' },
  unofficialGuide: 'Guia não oficial. O texto oficial não veio neste app.',
  imagePage: 'Página sem texto pesquisável. A busca e as marcações não a leem.',
  highlightHints: { text: 'Toque no parágrafo', page: 'Toque na linha' },
  previousMatch: 'Ocorrência anterior',
  nextMatch: 'Próxima ocorrência',
  noMatches: 'Sem resultado',
  noText: 'Este PDF não tem texto, só imagens. A busca e as marcações ficam desativadas.',
  highlightMode: 'Marcar linhas',
  highlightColor: 'Cor da marcação',
  colors: { yellow: 'Amarelo', green: 'Verde', pink: 'Rosa' },
  previousPage: 'Página anterior',
  nextPage: 'Próxima página',
  goToPage: 'Ir para a página',
  go: 'Ir',
  pageLabel: 'Página',
  openFailedTitle: CANNOT_OPEN_FILE,
  openFailedMessage: 'Suas marcações continuam salvas. Tente de novo.',
  pageFailedTitle: 'Não foi possível mostrar a página',
  highlightsTitle: 'Marcações',
  noHighlightsTitle: 'Nenhuma marcação',
  noHighlightsMessage: 'No documento, toque no marca-texto e depois no trecho que quer guardar.',
  highlightDeleted: 'Marcação excluída',
  textNotInEdition: 'trecho ausente nesta edição',
  formatPage: (page: number): string => `Página ${page}`,
  formatShortPage: (page: number): string => `p. ${page}`,
  formatGoToPage: (page: number): string => `Ir para a página ${page}`,
  formatSeeOnPage: (page: number): string => `Ver na página ${page}`,
  formatSkippedPages: (ranges: string[]): string =>
    `Fora da busca, sem texto: ${formatPageRanges(ranges)}.`,
  describeLinkedTable(hasMatch: boolean, hasHighlight: boolean): string {
    if (hasMatch) return 'Tabela com o trecho buscado';
    return hasHighlight ? 'Tabela com marcação' : 'Tabela';
  },
  formatPosition: (page: number, pageCount: number): string => `Página ${page} de ${pageCount}`,
  formatMatchPosition: (position: number, count: number): string => `${position} de ${count}`,
  formatPageRange: (pageCount: number): string => `Digite uma página de 1 a ${pageCount}.`,
  formatDeleteHighlight: (text: string): string => `Excluir marcação: ${text}`,
};
