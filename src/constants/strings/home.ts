export const HOME_STRINGS = {
  groups: {
    beforeFlight: 'Antes do voo',
    duringDuty: 'Durante a jornada',
    logbook: 'Para o diário de bordo',
  },
  tiles: {
    Rbac117: { title: 'RBAC 117', subtitle: 'Jornada máx.' },
    AppendixE: { title: 'Apêndice E', subtitle: 'Jatos privados' },
    AirTaxi: { title: 'Táxi aéreo', subtitle: 'e executiva' },
    SplitDuty: { title: 'Interrupção', subtitle: 'de jornada' },
    CrewRest: { title: 'Descanso', subtitle: 'a bordo' },
    CrewDuty: { title: 'Jornada', subtitle: 'realizada' },
    FlightTime: { title: 'Tempo de voo', subtitle: 'Dia e noite' },
    Converter: { title: 'Conversor', subtitle: 'Horas e decimal' },
    HourCalculator: { title: 'Calculadora', subtitle: 'de horas' },
  },
};

export const ACTIVE_DUTY_STRINGS = {
  title: 'Jornada acompanhada',
  track: 'Acompanhar',
  details: 'Detalhes',
  finish: 'Encerrar',
  dismiss: 'Dispensar',
  stopTracking: 'Deixar de acompanhar',
  replaced: 'A jornada acompanhada foi substituída',
  removed: 'Você deixou de acompanhar a jornada',
  emptyTitle: 'Nenhuma jornada acompanhada',
  emptyMessage: 'Calcule um limite e toque em Acompanhar.',
  kindLabels: { rbac117: 'RBAC 117', appE: 'Apêndice E', taxi: 'Táxi aéreo', split: 'Interrupção' },
  cutoffBy: 'corte até',
  phases: {
    notStarted: { label: 'Próxima jornada', caption: 'para o início' },
    running: { label: 'Jornada em curso', caption: 'restantes' },
    nearLimit: { label: 'Jornada em curso', caption: 'restantes' },
    expired: { label: 'Limite vencido', caption: 'além do limite' },
  },
  nearLimitWarning: 'Menos de 1 h para o último corte.',
  expiredError: 'O horário do último corte já passou.',
  finishedLabel: 'Jornada encerrada',
  finishedCaption: 'de jornada',
  formatNextReport: (time: string): string => `Próxima apresentação a partir de ${time}.`,
};
