import { COMMON_STRINGS } from './common';

const formatNumber = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, '.');

/** "8.000 programações" */
function formatCount(count: number, singular: string, plural: string): string {
  return COMMON_STRINGS.formatCount(count, singular, plural).replace(/^\d+/, formatNumber(count));
}

export const IMPORT_STRINGS = {
  title: 'Importar',
  cardLabel: 'Sem digitar',
  heading: 'Traga a escala ou o diário',
  promise: 'Você confere tudo antes de salvar.',
  pickFile: 'Escolher arquivo',
  pasteText: 'Colar texto',
  formatsTitle: 'O que o Calço lê',
  formats: {
    report: { title: 'Roster Report', text: 'Publicada ou executada, em PDF ou texto.' },
    table: { title: 'Planilha em CSV', text: 'Escala de qualquer empresa, ou diário de voo.' },
    export: { title: 'CSV do Calço', text: 'O arquivo exportado volta sem perda.' },
  },
  reading: 'Lendo o arquivo',
  checking: 'Conferindo a escala',
  saving: 'Salvando na escala',

  pasteTitle: 'Colar texto',
  pasteLabel: 'Texto da escala ou da planilha',
  pasteHint: 'Copie tudo, com o cabeçalho, e cole aqui.',
  review: 'Conferir',

  errors: {
    workbook:
      'Este arquivo é uma pasta do Excel ou um ZIP. Salve a planilha como CSV e tente de novo.',
    pdfWithoutText: 'Este PDF é só uma imagem. Baixe a escala do portal, em vez de uma foto.',
    pdfNotReport: 'Este PDF não é um Roster Report. Importe outras escalas como planilha em CSV.',
    notRecognised: 'Não encontramos uma escala nem uma tabela com colunas.',
    storageFailed:
      'Não foi possível ler o arquivo. Confira o espaço livre e se ele está baixado no aparelho.',
  },
  formatTooLarge: (megabytes: number): string =>
    `O limite é de ${megabytes} MB. Divida o arquivo em partes menores.`,
  formatTooManyRows: (count: number): string =>
    `O limite é de ${formatNumber(count)} linhas. Divida o arquivo em partes menores.`,
  formatUnbalancedQuotes: (lineNumber: number): string =>
    `A linha ${lineNumber} tem aspas sem par. Corrija-a e tente de novo.`,

  formatImported: (count: number): string =>
    `Importação salva: ${formatCount(count, 'mudança', 'mudanças')} na escala.`,
  undone: 'Importação desfeita.',
  confirmUndo: {
    title: 'Desfazer a importação?',
    message: 'O que você editou depois nas programações importadas também será desfeito.',
    confirmLabel: COMMON_STRINGS.undo,
  },
};

export const COLUMN_STRINGS = {
  title: 'Colunas',
  content: 'O arquivo é',
  contents: { roster: 'Escala', logbook: 'Diário de voo' },
  contentHints: {
    roster: 'Substitui o que estava previsto no período.',
    logbook: 'Acrescenta e corrige etapas. Não remove nada.',
  },
  clock: 'Os horários estão em',
  formatDateOrder: (example: string): string => `A data ${example} é`,
  dateOrders: { dayFirst: 'Dia, mês', monthFirst: 'Mês, dia' },
  columnsTitle: 'O que há em cada coluna',
  ignored: 'Ignorar',
  fields: {
    date: 'Data',
    activity: 'Atividade',
    origin: 'Origem',
    destination: 'Destino',
    report: 'Apresentação',
    start: 'Partida ou início',
    end: 'Corte ou fim',
    release: 'Liberação',
    takeoff: 'Decolagem',
    landing: 'Pouso',
    flightNumber: 'Número do voo',
    registration: 'Matrícula',
    aircraftType: 'Modelo',
    role: 'Função',
    ifrTime: 'Tempo IFR',
    nightTime: 'Tempo noturno',
    takeoffCount: 'Decolagens',
    landingCount: 'Pousos',
    nightTakeoffCount: 'Decolagens noturnas',
    nightLandingCount: 'Pousos noturnos',
    remarks: 'Observações',
  },
  gaps: {
    date: 'Indique a coluna da data.',
    times: 'Indique as colunas de partida e de corte.',
    airports: 'Indique as colunas de origem e de destino.',
    clock: 'Diga em que hora estão os horários.',
    dateOrder: 'Diga se o dia vem antes do mês.',
  },
  formatUntitled: (columnNumber: number): string => `Coluna ${columnNumber}`,
};

export const REVIEW_STRINGS = {
  title: 'Conferir',
  commit: 'Importar',
  finish: 'Concluir',
  nothingReadMessage: 'Nenhuma linha do arquivo virou uma programação.',
  nothingNew: 'Sua escala já tem tudo isto',
  flight: 'Voo',
  work: 'Trabalho',
  legs: 'Etapas',
  totalsDiffer: 'Nossos totais diferem dos do arquivo. Confira os códigos.',
  showProblems: 'Ver as linhas',
  keepMissing: 'Manter o que não está no arquivo',
  format: 'Colunas e horários',
  codesTitle: 'Códigos de atividade',
  assumed: 'Suposto. Toque para corrigir.',
  unknownAirportsTitle: 'Aeródromos desconhecidos',
  choose: 'Escolher',
  kinds: {
    leg: 'Etapa',
    positioning: 'Extra',
    ground: 'Trabalho em solo',
    reserve: 'Reserva',
    standby: 'Sobreaviso',
    dayOff: 'Folga',
    leave: 'Férias ou licença',
  },
  filters: {
    all: 'Tudo',
    findings: 'Com alerta',
    new: 'Novas',
    changed: 'Alteradas',
    removed: 'Removidas',
    problems: 'Linhas',
  },
  tags: {
    new: 'nova',
    changed: 'alterada',
    unchanged: 'igual',
    removed: 'removida',
    kept: 'mantida',
  },
  removedNote: 'Sai da escala: não está no arquivo.',
  detailsChanged: 'Mudam horários ou dados das etapas.',
  formatBefore: (text: string): string => `Antes: ${text}`,
  formatNumber,
  formatEntryUnit: (count: number): string => (count === 1 ? 'programação' : 'programações'),
  statusCounts: {
    new: (count: number): string => formatCount(count, 'nova', 'novas'),
    changed: (count: number): string => formatCount(count, 'alterada', 'alteradas'),
    removed: (count: number): string => formatCount(count, 'removida', 'removidas'),
    unchanged: (count: number): string => formatCount(count, 'igual', 'iguais'),
  },
  formatFileTotal: (total: string): string => `arquivo ${total}`,
  formatSkippedLines: (count: number): string =>
    `${formatCount(count, 'linha ficou', 'linhas ficaram')} de fora.`,
  formatPartialLines: (count: number): string =>
    `${formatCount(count, 'célula não foi lida', 'células não foram lidas')} por inteiro.`,
  formatAssumedCodes: (codes: string, count: number): string =>
    `${count === 1 ? 'Suposto' : 'Supostos'}: ${codes}`,
  formatAssumedReports: (count: number, minutes: number): string =>
    `${formatCount(count, 'jornada', 'jornadas')} sem apresentação no arquivo: contamos ${minutes} min antes da partida.`,
  formatMoreCodes: (count: number): string => `E mais ${formatNumber(count)}.`,
  formatCodeQuestion: (code: string): string => `O que é ${code}?`,
  formatAirportQuestion: (code: string): string => `Qual aeródromo é ${code}?`,
  formatLine: (lineNumber: number): string => `Linha ${formatNumber(lineNumber)}`,
};

/** Each takes the problem's value. */
export const PROBLEM_STRINGS = {
  unrecognisedLine: (): string => 'Não parece uma programação.',
  missingDate: (): string => 'Falta a data.',
  invalidDate: (text: string): string => `“${text}” não é uma data com dia, mês e ano.`,
  missingTime: (): string => 'Falta um horário.',
  invalidTime: (text: string): string => `“${text}” não é um horário.`,
  ambiguousTime: (text: string): string => `“${text}” são horas ou minutos? Escreva como 09:30.`,
  missingAirport: (): string => 'Falta um aeródromo.',
  unknownAirport: (code: string): string => `Aeródromo desconhecido: ${code}.`,
  unknownTimeZone: (code: string): string => `Este aparelho não conhece o fuso de ${code}.`,
  timesOutOfOrder: (): string => 'Os horários estão fora de ordem.',
  spanTooLong: (): string => 'Dura demais. Confira os horários e o fuso.',
  overlapsLine: (lineNumber: string): string => `Repete o horário da linha ${lineNumber}.`,
  incompleteDuty: (lineNumber: string): string => `É da mesma jornada da linha ${lineNumber}.`,
  invalidDetails: (): string => 'A coluna “Dados do Calço” está danificada.',
  skippedLocalTime: (text: string): string =>
    `${text} não existe nesse dia, pelo horário de verão.`,
  repeatedLocalTime: (text: string): string =>
    `${text} ocorre duas vezes nesse dia, pelo horário de verão.`,
  ignoredCell: (text: string): string => `Entra sem “${text}”, que não foi entendido.`,
  shortenedRemarks: (length: string): string =>
    `Entra com a observação cortada em ${length} caracteres.`,
};

export const EXPORT_STRINGS = {
  title: 'Exportar CSV',
  scope: 'Período',
  scopes: { month: 'Um mês', days: 'Outras datas', all: 'Tudo' },
  from: 'De',
  to: 'Até',
  save: 'Salvar em uma pasta',
  writing: 'Gerando o arquivo',
  empty: 'Nada neste período.',
  wholeRoster: 'Toda a escala',
  note: 'Uma linha por etapa ou atividade, em UTC. Abre no Excel e volta ao Calço sem perda.',
  failed: 'Não foi possível salvar o arquivo. Confira o espaço livre ou escolha outra pasta.',
  formatSaved: (fileName: string): string => `Salvo como ${fileName}.`,
  formatLegCount: (count: number): string => formatCount(count, 'etapa', 'etapas'),
  formatFileName: (period: string): string => `calco-escala-${period}.csv`,
  wholeRosterFileName: 'completa',
};
