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
