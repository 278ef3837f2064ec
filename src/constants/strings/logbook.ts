import { COMMON_STRINGS } from './common';

const { formatCount } = COMMON_STRINGS;

function formatControlCounts(takeoffCount: number, landingCount: number): string {
  return `${formatCount(takeoffCount, 'decolagem', 'decolagens')} e ${formatCount(landingCount, 'pouso', 'pousos')}`;
}

export const LOGBOOK_STRINGS = {
  title: 'Diário',
  ifr: 'IFR',
  landings: 'Pousos',
  emptyTitle: 'Nenhuma etapa voada',
  emptyMessage: 'As etapas da escala aparecem aqui depois do corte.',
  addDuty: 'Adicionar jornada',
  correctHint: 'Abre a etapa para corrigir',
  formatLegCount: (count: number): string => formatCount(count, 'etapa', 'etapas'),
  formatBlockCaption: (legCount: number): string =>
    `calço a calço, ${formatCount(legCount, 'etapa', 'etapas').replace(' ', '\u00a0')}`,
  formatAir: (duration: string): string => `${duration} no ar`,
  formatPartialAir: (duration: string, airLegCount: number, legCount: number): string =>
    `${duration} no ar em ${airLegCount} de ${legCount}`,
  formatAirCoverage: (airLegCount: number): string =>
    `No ar: só de ${formatCount(airLegCount, 'etapa', 'etapas')}.`,
  formatNight: (duration: string): string => `${duration} noturno`,
  formatIfr: (duration: string): string => `${duration} IFR`,
};

export const CAREER_STRINGS = {
  title: 'Carreira',
  total: 'Total de voo',
  byType: 'Por tipo',
  byRole: 'Por função',
  byYear: 'Por ano',
  noType: 'Sem tipo',
  noRole: 'Sem função',
  openingBalance: 'Saldo inicial',
  openingBalanceHint: 'As horas de antes das etapas da escala, por tipo e função.',
  addBalance: 'Adicionar saldo',
  blockHours: 'Horas totais',
  ofWhich: 'Dentro do total (opcional)',
  nightHours: 'Horas noturnas',
  ifrHours: 'Horas IFR',
  hoursHint: 'Como 3000 ou 3000:30.',
  deleted: 'Saldo excluído.',
  errors: {
    required: 'Digite o total de horas.',
    invalidHours: 'Digite as horas, como 3000 ou 3000:30.',
    aboveTotal: 'Maior que as horas totais.',
    invalidCount: 'Digite um número inteiro.',
  },
  formatHoursReading: (hours: number, minutes: number): string => `${hours} h ${minutes} min`,
};

export const RECENCY_STRINGS = {
  title: 'Experiência recente',
  shortTitle: 'Recência',
  verdicts: { both: 'Em dia', dayOnly: 'Só para voo diurno', neither: 'Insuficiente' },
  periods: { day: 'Diurna', night: 'Noturna' },
  emptyTitle: 'Nenhum tipo voado',
  emptyMessage: 'Informe o tipo da aeronave, as decolagens e os pousos nas etapas do Diário.',
  classes: 'Classe ou tipo',
  classesHint: 'Os tipos de uma mesma classe contam juntos.',
  ownRating: 'Só este tipo',
  classHints: {
    ownRating: 'Habilitação de tipo',
    MNTE: 'Avião monomotor terrestre',
    MLTE: 'Avião multimotor terrestre',
    MNAF: 'Avião monomotor anfíbio',
    MLAF: 'Avião multimotor anfíbio',
    HMNC: 'Helicóptero monomotor convencional',
    HMNT: 'Helicóptero monomotor a turbina',
    HMLT: 'Helicóptero multimotor',
  },
  notChecked:
    'Não são verificadas as alternativas do RBAC 135.247(b) nem a experiência recente por instrumentos.',
  formatRule: (eventCount: number, dayCount: number): string =>
    `RBAC 61.21(a): o piloto em comando precisa de ${formatControlCounts(eventCount, eventCount)} nos comandos nos últimos ${dayCount} dias, na classe ou tipo; para voar à noite, feitos à noite.`,
  formatCurrent: (period: string, date: string): string => `${period}: vale até ${date}.`,
  formatLastDay: (period: string): string => `${period}: hoje é o último dia.`,
  formatLapsed: (period: string, date: string): string => `${period}: valeu até ${date}.`,
  formatMissing: (period: string): string => `${period}: não cumprida.`,
  formatCounts: (takeoffCount: number, landingCount: number, dayCount: number): string =>
    `${formatControlCounts(takeoffCount, landingCount)} em ${dayCount} dias.`,
  formatUntyped: (legCount: number): string =>
    `${formatCount(legCount, 'etapa com pouso não tem tipo de aeronave e não conta', 'etapas com pouso não têm tipo de aeronave e não contam')}.`,
};

export const PAYABLE_STRINGS = {
  title: 'Horas a pagar',
  shortTitle: 'A pagar',
  caption: 'em horas de voo',
  captionSoFar: 'em horas de voo, até agora',
  breakdown: 'Para conferir com o holerite',
  dayFlight: 'Voo diurno',
  nightFlight: 'Voo noturno de pagamento',
  dayPositioning: 'Extra diurno',
  nightPositioning: 'Extra noturno de pagamento',
  reserve: 'Reserva',
  total: 'Total',
  ground: 'Em solo entre etapas',
  groundNote: 'Fora do total: o valor é o do contrato ou do acordo coletivo.',
  notes:
    'Só horas, no mês da base e pela lei; seu contrato pode pagar mais. A reserva acionada conta até a partida. O sobreaviso acionado conta até o fim lançado na escala: lance a hora em que você saiu de casa.',
  formatConverted: (label: string, duration: string): string =>
    `${label}\n(${duration} no relógio)`,
  formatStandby: (duration: string): string => `Sobreaviso (1/3 de ${duration})`,
  formatSummaryDuties: (count: number): string =>
    `${formatCount(count, 'jornada sem etapas fica', 'jornadas sem etapas ficam')} fora da conta.`,
};

export const NIGHT_KIND_STRINGS = {
  title: 'Os três noturnos',
  sun: { name: 'Noturno (sol)', description: 'O do diário de bordo e da experiência recente.' },
  duty: {
    name: 'Trabalho noturno',
    description: 'O que encurta a jornada e conta no trabalho do mês (art. 39).',
  },
  payName: 'Noturno de pagamento',
  formatPayDescription: (fromTime: string, toTime: string): string =>
    `O do holerite: voo de ${fromTime} a ${toTime} UTC, em hora reduzida (art. 59).`,
};
