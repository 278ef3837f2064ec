import { PAY_NIGHT_WINDOW } from '@/domain/logbook/payableHours';
import { BASE_RADIUS_KM } from '@/domain/roster/airports';
import { RESERVE_LENGTH } from '@/domain/roster/checks/reserveLength';
import { AIRLINE_MAX_MONTHLY_STANDBY_COUNT } from '@/domain/roster/checks/standbyCount';
import { STANDBY_LENGTH } from '@/domain/roster/checks/standbyLength';
import {
  AIRLINE_WEEKEND_START,
  DAY_OFF_MIN,
  MONTHLY_DAYS_OFF,
  NIGHT_HOUR_MIN,
  STANDBY_WORK_DIVISOR,
  TRIP_ENDED_AWAY_REST_MIN,
} from '@/domain/rules/figures';
import { LAW } from '@/domain/rules/law';
import { formatClockTime } from '@/domain/time/typedTime';
import { createRule, formatProseDuration, formatWindow, type GuideRule } from './guideContent';
import { SERIES_TEXT } from './sharedRules';

export const NIGHT_HOUR_TEXT = `${Math.floor(NIGHT_HOUR_MIN)} min ${(NIGHT_HOUR_MIN % 1) * 60} s`;

/** The articles of the law on standby, reserve, days off and pay. They apply to airlines too. */
export const ROSTER_RULES: GuideRule[] = [
  createRule(
    'art25',
    'Aeroporto longe da base',
    `A mais de ${BASE_RADIUS_KM} km da base, o deslocamento até o início do voo conta como jornada, e terminar ali a viagem aumenta o repouso em ${formatProseDuration(TRIP_ENDED_AWAY_REST_MIN)}.`,
  ),
  createRule(
    'art43',
    'Sobreaviso',
    `Dura de ${formatProseDuration(STANDBY_LENGTH.minMin)} a ${formatProseDuration(STANDBY_LENGTH.maxMin)}. Sem acionamento, é seguido de ${formatProseDuration(LAW.standby.restAfterUncalledMin)} de repouso. Na linha aérea, no máximo ${AIRLINE_MAX_MONTHLY_STANDBY_COUNT} por mês. É pago a 1/${STANDBY_WORK_DIVISOR} da hora de voo.`,
  ),
  createRule(
    'art44',
    'Reserva',
    `Dura de ${formatProseDuration(RESERVE_LENGTH.minMin)} a ${formatProseDuration(RESERVE_LENGTH.airlineMaxMin)} na linha aérea, e até ${formatProseDuration(RESERVE_LENGTH.otherMaxMin)} nos demais serviços. É paga como hora de voo. Com acionamento, a jornada conta desde o início da reserva.`,
  ),
  createRule(
    'art50',
    'Folga periódica',
    `A folga tem pelo menos ${formatProseDuration(DAY_OFF_MIN)}, na base. ${SERIES_TEXT}`,
  ),
  createRule(
    'art51',
    'Folgas do mês na linha aérea',
    `Pelo menos ${MONTHLY_DAYS_OFF.airline}, ou ${MONTHLY_DAYS_OFF.airlineByAgreement} por acordo coletivo, em proporção aos dias trabalhados quando há férias ou afastamento. Duas cobrem um sábado e um domingo seguidos, com início até as ${formatClockTime(AIRLINE_WEEKEND_START.minuteOfDay)} do sábado, em Brasília.`,
  ),
  createRule(
    'art52',
    'Folgas do mês nos demais serviços',
    `Pelo menos ${MONTHLY_DAYS_OFF.other}. Duas cobrem um sábado e um domingo seguidos.`,
  ),
  createRule(
    'art53',
    'Início da folga',
    'A folga só começa depois de terminado o repouso da jornada.',
  ),
  createRule(
    'art57',
    'Tempo em solo entre etapas',
    'O tempo em solo entre etapas de uma mesma jornada é remunerado, no valor e nos critérios do contrato ou do acordo coletivo.',
  ),
  createRule(
    'art59',
    'Hora noturna de pagamento',
    `Para a remuneração, é noturno o voo ${formatWindow(PAY_NIGHT_WINDOW)} UTC, e cada ${NIGHT_HOUR_TEXT} contam como uma hora.`,
  ),
];
