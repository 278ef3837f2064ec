import { COMMON_STRINGS } from './common';

export const HISTORY_STRINGS = {
  totals: 'Totais',
  filterLabel: 'Filtrar por tipo',
  filters: {
    all: 'Todos',
    limits: 'Limites',
    duties: 'Jornadas',
    flights: 'Voos',
    rests: 'Descanso',
  },
  emptyTitle: 'Nenhum cálculo salvo',
  emptyMessage: 'Faça um cálculo e toque em Salvar para guardá-lo aqui.',
  emptyAction: 'Fazer um cálculo',
  emptyFilterTitle: 'Nada deste tipo',
  emptyFilterMessage: 'Escolha outro filtro para ver os demais cálculos.',
  formatUnreadCount: (count: number): string =>
    `${COMMON_STRINGS.formatCount(count, 'cálculo não pôde ser lido', 'cálculos não puderam ser lidos')}. Nada foi apagado.`,
  deleted: 'Cálculo excluído',
  deletedWithWork: 'Excluído também da Escala',
  duplicate: 'Duplicar',
  recordTitle: 'Cálculo salvo',
  missingTitle: 'Este cálculo foi excluído',
  missingMessage: 'Volte ao histórico para ver os demais.',
  inputsTitle: 'Dados informados',
  formatSavedAt: (time: string): string => `Salvo em ${time}. Somente leitura.`,
  formatEdition: (edition: string): string => `Regras: ${edition}.`,

  airTaxiTitle: 'Táxi aéreo',
  cutoffBy: 'corte até',
  noCutoff: 'sem voo após a interrupção',
  ofDuty: 'de jornada',
  ofFlight: 'de voo',
  perPerson: 'por pessoa',
  formatLawCutoff: (time: string): string => `Pela lei: ${time}`,
  formatReport: (time: string): string => `início ${time}`,
  formatNight: (duration: string): string => `${duration} noturno`,
};
