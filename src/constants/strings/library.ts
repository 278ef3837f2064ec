import { MAX_FILE_MEGABYTES, MAX_HIGHLIGHT_COUNT, MAX_PAGE_COUNT } from '@/constants/documents';
import { COMMON_STRINGS } from './common';

const { formatCount } = COMMON_STRINGS;
const CANNOT_OPEN_FILE = 'Não foi possível abrir o arquivo';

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
  bundledCannotChange: 'Os documentos do app não podem ser renomeados nem excluídos.',
  noResultsTitle: 'Nada encontrado',
  noResultsMessage: 'Confira a grafia ou busque menos palavras.',
  tooManyHighlights: `Este documento chegou ao limite de ${MAX_HIGHLIGHT_COUNT} marcações.`,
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
  formatUnsearched: (titles: string[]): string =>
    `Não foi possível buscar em: ${titles.join(', ')}.`,
};

export const READER_STRINGS = {
  title: 'Documento',
  searchLabel: 'Buscar no documento',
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
  noHighlightsMessage: 'No documento, toque em “Marcar linhas” e depois na linha que quer guardar.',
  highlightDeleted: 'Marcação excluída',
  textNotInEdition: 'trecho ausente nesta edição',
  formatPage: (page: number): string => `Página ${page}`,
  formatPosition: (page: number, pageCount: number): string => `Página ${page} de ${pageCount}`,
  formatMatchPosition: (position: number, count: number): string => `${position} de ${count}`,
  formatPageRange: (pageCount: number): string => `Digite uma página de 1 a ${pageCount}.`,
  formatDeleteHighlight: (text: string): string => `Excluir marcação: ${text}`,
};
