import { COMMON_STRINGS } from './common';
import { ROSTER_FORM_STRINGS } from './rosterForm';
import { TIME_STRINGS } from './time';

export const LEG_LOG_STRINGS = {
  title: 'Etapa',
  entryPoint: 'Diário de bordo',
  emptySummary: 'Decolagem, pouso, aeronave e observações',
  needsLeg: 'Informe antes os aeródromos e os horários',
  editDuty: 'Editar jornada',
  saveAndNext: 'Salvar e próxima',
  done: 'Concluir',
  saved: 'Etapa salva.',
  missingTitle: 'Etapa não encontrada',
  missingMessage: 'Ela foi excluída ou mudou de horário.',
  noRoute: 'Sem aeródromos',
  noFigure: '—',
  blockCaption: 'calço a calço',
  air: 'No ar',
  times: { offBlock: 'Partida', takeoff: 'Decolagem', landing: 'Pouso', onBlock: 'Corte' },
  aircraft: 'Aeronave',
  flightNumber: 'Nº do voo',
  registration: 'Matrícula',
  aircraftType: 'Tipo',
  categoryEffect: 'A categoria define os limites de voo.',
  piloting: 'Pilotagem',
  roles: {
    pilotInCommand: 'Comandante',
    copilot: 'Copiloto',
    instructor: 'Instrutor',
    student: 'Em instrução',
  },
  takeoffCount: 'Decolagens',
  landingCount: 'Pousos',
  atControls: 'Nos comandos',
  ifr: 'Tempo IFR',
  wholeLeg: 'Toda a etapa',
  sunNight: 'Noturno (sol)',
  nightTime: 'Tempo noturno',
  nightTakeoffCount: 'Decolagens noturnas',
  nightLandingCount: 'Pousos noturnos',
  useComputed: 'Voltar ao calculado',
  nightUnknown: 'Sem os aeródromos, não há como calcular.',
  remarks: 'Observações',
  errors: {
    ...ROSTER_FORM_STRINGS.errors,
    ambiguousTime: 'Digite horas e minutos, como 0930.',
    outsideBlock: 'Fora da ordem entre a partida e o corte.',
    beforePrevious: 'Antes da apresentação ou da atividade anterior.',
    afterNext: 'Invade a atividade seguinte.',
    invalidDuration: TIME_STRINGS.invalidDuration,
    aboveBlock: 'Maior que o tempo da etapa.',
  },
  formatTitle: (number: number, count: number): string =>
    count > 1 ? `Etapa ${number} de ${count}` : 'Etapa',
  formatBlockTimes: (offBlock: string, onBlock: string): string =>
    `Partida ${offBlock}, corte ${onBlock}`,
  formatUseAircraft: (name: string): string => `Usar a aeronave ${name}`,
  formatProfileCategory: (category: string): string => `Vale a do perfil: ${category}.`,
  formatComputedNight: (duration: string): string => `Calculado: ${duration}`,
  formatEnteredNight: (duration: string): string => `Informado: ${duration}`,
  formatLandingCount(count: number, nightCount = 0): string {
    const landings = COMMON_STRINGS.formatCount(count, 'pouso', 'pousos');
    if (nightCount === 0) return landings;
    return nightCount === count ? `${landings} à noite` : `${landings}, ${nightCount} à noite`;
  },
};
