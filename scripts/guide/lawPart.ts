import { MAX_TRIP_DAY_COUNT } from '@/domain/roster/checks/daysAwayFromBase';
import {
  COLLECTIVE_AGREEMENT_THRESHOLD_MIN,
  FAR_ZONE_COUNT,
  FLIGHT_NIGHT_WINDOW,
  GROUND_NIGHT_WINDOW,
  PRE_FLIGHT_MIN,
  PRIVATE_ROOM_THRESHOLD_MIN,
} from '@/domain/rules/figures';
import {
  HELICOPTER_FLIGHT_HOURS,
  LAW,
  STATUTORY_INTERRUPTION,
  STATUTORY_LIMITS,
} from '@/domain/rules/law';
import { REST_PER_ZONE_MIN, STATUTORY_REST_BANDS } from '@/domain/rules/restParts';
import { POST_FLIGHT_RANGE_MIN, STATUTORY_POST_FLIGHT_INTL_MIN } from '@/models/settings';
import {
  createCrewRows,
  createRule,
  formatHours,
  formatProseDuration,
  formatWindow,
  type GuidePart,
} from './guideContent';
import { NIGHT_HOUR_TEXT, ROSTER_RULES } from './rosterRules';
import { createCumulativeRules, createRestTable } from './sharedRules';

const PRIVATE_ROOM_TEXT = formatProseDuration(PRIVATE_ROOM_THRESHOLD_MIN);

export const LAW_PART: GuidePart = {
  title: 'Lei do Aeronauta',
  audience: 'Táxi aéreo, serviços especializados e aviação privada',
  rules: [
    createRule(
      'art37',
      'Jornada máxima',
      {
        header: ['Tripulação', 'Jornada'],
        rows: createCrewRows(STATUTORY_LIMITS, ([dutyHours]) => [formatHours(dutyHours)]),
      },
      'O trabalho noturno vale mais do que o tempo de relógio, por isso uma jornada à noite termina mais cedo.',
    ),
    createRule('art32', 'Horas de voo na jornada', {
      header: ['Tripulação', 'Avião', 'Helicóptero'],
      rows: createCrewRows(STATUTORY_LIMITS, ([, flightHours]) =>
        [flightHours, HELICOPTER_FLIGHT_HOURS].map(formatHours),
      ),
    }),
    createRule(
      'art35',
      'Início e fim da jornada',
      `A jornada começa na apresentação, pelo menos ${formatProseDuration(PRE_FLIGHT_MIN)} antes do voo. Termina ${formatProseDuration(POST_FLIGHT_RANGE_MIN.min)} após o último corte dos motores em voo doméstico e ${formatProseDuration(STATUTORY_POST_FLIGHT_INTL_MIN)} em voo internacional.`,
      `Só um operador com SGRF pode mudar esses tempos após o corte, nunca para menos de ${formatProseDuration(POST_FLIGHT_RANGE_MIN.min)}.`,
    ),
    createRule(
      'art39',
      'Hora noturna',
      `Cada ${NIGHT_HOUR_TEXT} de trabalho noturno contam como uma hora de jornada.`,
      `Em terra, é noite ${formatWindow(GROUND_NIGHT_WINDOW)}, na hora local. Em voo, ${formatWindow(FLIGHT_NIGHT_WINDOW)}, na hora da base contratual.`,
      'Quando não conhece o horário de cada etapa, o Calço usa a leitura mais restritiva: entre o pré-voo e o corte, é noturno todo minuto que caia em qualquer das duas faixas.',
    ),
    createRule(
      'art38',
      'Interrupção de jornada',
      `Vale para tripulação simples, fora da base, exceto em instrução de voo. Uma interrupção de mais de ${formatProseDuration(STATUTORY_INTERRUPTION.lengthRangeMin.min - 1)} e menos de ${formatProseDuration(STATUTORY_INTERRUPTION.lengthRangeMin.max + 1)} aumenta a jornada em até ${(1 - STATUTORY_INTERRUPTION.creditRatio) * 100}% da sua duração.`,
      `Abaixo de ${PRIVATE_ROOM_TEXT}, exige local de descanso separado do público, com controle de luz e temperatura. Acima, quarto individual com banheiro. A lei não trata de ${PRIVATE_ROOM_TEXT} exatas; o Calço aceita e pede o quarto.`,
      'O comandante registra e assina a interrupção no diário de bordo.',
    ),
    createRule(
      'art40',
      'Ampliação pelo comandante',
      `Só o comandante decide, em até ${formatProseDuration(LAW.getExtension('single').dutyMin)}, e só nestes casos: falta de acomodação na escala; espera muito longa fora da base por meteorologia ou manutenção não programada; catástrofe ou problema de infraestrutura que não seja falha da empresa.`,
      'A ampliação deve ser comunicada ao empregador, e a hora noturna também se aplica a ela.',
    ),
    createRule('art48', 'Repouso após a jornada', createRestTable(STATUTORY_REST_BANDS)),
    createRule(
      'art49',
      'Repouso após cruzar fusos',
      `Quem cruza ${FAR_ZONE_COUNT} ou mais fusos em um dos sentidos da viagem ganha, na base, mais ${formatProseDuration(REST_PER_ZONE_MIN)} de repouso por fuso cruzado.`,
    ),
    ...createCumulativeRules(LAW, {
      work: [
        `Fora da linha aérea, uma viagem dura no máximo ${MAX_TRIP_DAY_COUNT} dias, da saída da base ao regresso.`,
      ],
    }),
    ...ROSTER_RULES,
    createRule(
      'art16',
      'Tripulação composta',
      'É para voos internacionais. Em voo doméstico, só por atraso de meteorologia ou de manutenção não programada, por acordo coletivo na linha aérea ou em missão humanitária de táxi aéreo.',
    ),
    createRule('art17', 'Tripulação de revezamento', 'Só pode ser usada em voos internacionais.'),
    createRule(
      'art19',
      'Gerenciamento da fadiga',
      `A ANAC pode alterar os limites da lei, e faz isso nos apêndices do RBAC 117. Jornada de tripulação simples acima de ${formatProseDuration(COLLECTIVE_AGREEMENT_THRESHOLD_MIN)} depende de convenção ou acordo coletivo.`,
    ),
  ],
};
