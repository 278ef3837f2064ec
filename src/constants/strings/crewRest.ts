import { COMMON_STRINGS } from './common';

export const CREW_REST_STRINGS = {
  takeoff: 'Decolagem',
  takeoffPrompt: 'Informe a hora da decolagem.',
  flightTime: 'Tempo de voo',
  flightTimePrompt: 'Informe o tempo de voo.',
  crewCount: 'Tripulantes no rodízio',
  restGroupSize: 'Descansam juntos',
  excludedHint: 'Minutos em que ninguém descansa.',
  excludedAfterTakeoff: 'Após a decolagem',
  excludedBeforeLanding: 'Antes do pouso',
  isDutyAbove16HoursHint: 'Muda os mínimos do Apêndice B.',
  errors: {
    spanTooLong: 'O tempo de voo passa de 48 h.',
    crewCountOutOfRange: 'Informe de 2 a 30 tripulantes.',
    restGroupSizeOutOfRange: 'Ao menos um tripulante precisa ficar em serviço.',
    noRestAvailable: 'Não sobra tempo de descanso: os minutos excluídos ocupam todo o voo.',
  },

  cardLabel: 'Descanso por pessoa',
  available: 'Disponível',
  slotCount: 'Turnos',
  landing: 'Pouso',
  slotsTitle: 'Turnos de descanso',
  minimumsTitle: 'Mínimos do Apêndice B',
  minimumForAll: 'Cada tripulante',
  minimumForLandingPilots: 'Pilotos do pouso',
  belowMinimum: 'Abaixo do mínimo do Apêndice B para cada tripulante.',
  belowLandingMinimum: 'Abaixo do mínimo do Apêndice B para os pilotos do pouso.',
  notChecked: 'Não foram verificados: a classe da acomodação e o manual do operador.',
  formatFlightAboveLimit: (limit: string): string =>
    `O voo passa do limite de ${limit} desta tripulação.`,
  formatTakeoffLabel: (time: string): string => `${time} decolagem`,
  formatLandingLabel: (time: string): string => `${time} pouso`,
  formatSlotName: (slotNumber: number): string => `${slotNumber}º turno`,
  formatMemberCount: (count: number): string =>
    COMMON_STRINGS.formatCount(count, 'tripulante', 'tripulantes'),
  formatSlotDivision: (slotCount: number): string => `Dividido em ${slotCount} turnos`,
  formatMinimumMet: (groupName: string, minimum: string): string =>
    `${groupName}: atende ao mínimo de ${minimum}.`,
  formatMinimumMissed: (groupName: string, minimum: string, shortfall: string): string =>
    `${groupName}: faltam ${shortfall} para o mínimo de ${minimum}.`,
};
