import { SERIES_LENGTH } from '@/domain/roster/checks/weeklyDayOff';
import type { CumulativeLimit, LimitPeriod } from '@/domain/rules/cumulativeLimits';
import {
  EARLY_MORNING_LIMITS,
  EARLY_MORNING_WINDOW,
  ROLLING_WEEK_MIN,
  STANDBY_WORK_DIVISOR,
} from '@/domain/rules/figures';
import type { RestBand } from '@/domain/rules/restParts';
import type { RuleSet } from '@/domain/rules/ruleSet';
import { toMinutes } from '@/domain/time/duration';
import { type AircraftCategory, aircraftCategorySchema } from '@/models/settings';
import {
  createRule,
  formatHours,
  formatProseDuration,
  formatWindow,
  type GuideRule,
  type GuideTable,
} from './guideContent';

const CATEGORY_LABELS: Record<AircraftCategory, string> = {
  jet: 'Jato',
  turboprop: 'Turboélice',
  piston: 'Convencional',
  helicopter: 'Helicóptero',
};

const PERIOD_LABELS = { week: 'Semana', month: 'Mês', year: 'Ano' };

const BODY_CLOCK_TEXTS: Record<RuleSet['bodyClock'], string> = {
  base: 'na hora da base contratual',
  acclimatisation: 'na hora do local da última aclimatação',
  local: 'na hora do local onde o tripulante está',
  localOnLongTrip: 'no mesmo fuso da WOCL',
};

export const SERIES_TEXT = `As jornadas e seus repousos cabem em ${formatProseDuration(SERIES_LENGTH.maxMin)} desde a primeira apresentação. Após voo internacional de longo curso, o prazo pode crescer ${formatProseDuration(SERIES_LENGTH.internationalExtraMin)}, com folgas adicionais no mês.`;

export function createRestTable(bands: readonly RestBand[]): GuideTable {
  const rows = bands.map(({ maxDutyHours, restHours }, bandIndex) => {
    const previousBand = bands[bandIndex - 1];
    const lowerBound = previousBand && `Mais de ${previousBand.maxDutyHours} h`;
    const upperBound =
      Number.isFinite(maxDutyHours) && `${previousBand ? 'até' : 'Até'} ${maxDutyHours} h`;
    return [[lowerBound, upperBound].filter(Boolean).join(', '), formatHours(restHours)];
  });
  return { header: ['Jornada anterior', 'Repouso mínimo'], rows };
}

function selectLimits(
  ruleSet: RuleSet,
  measure: CumulativeLimit['measure'],
): [CumulativeLimit, ...CumulativeLimit[]] {
  const [first, ...others] = ruleSet.cumulativeLimits.filter(
    (limit) => limit.measure === measure && limit.severity === 'violation',
  );
  if (!first) throw new RangeError(`Regulation ${ruleSet.regulation} has no ${measure} limit`);
  return [first, ...others];
}

function createCumulativeFlightRule(ruleSet: RuleSet): GuideRule {
  const limits = selectLimits(ruleSet, 'flight');
  const [{ citationId, maxHours: firstHours }] = limits;
  const variesByCategory = new Set(Object.values(firstHours)).size > 1;
  const categories = variesByCategory ? aircraftCategorySchema.options : ['jet' as const];
  const table = {
    header: ['Aeronave', ...limits.map(({ period }) => formatPeriod(period))],
    rows: categories.map((category) => [
      CATEGORY_LABELS[category],
      ...limits.map(({ maxHours }) => formatProseDuration(toMinutes(maxHours[category]))),
    ]),
  };
  const notes = variesByCategory ? ['Quem voa mais de um tipo segue o menor limite.'] : [];
  return createRule(citationId, 'Horas de voo acumuladas', table, ...notes);
}

function createCumulativeWorkRule(ruleSet: RuleSet, notes: string[]): GuideRule {
  const limits = selectLimits(ruleSet, 'work');
  const rows = limits.map(({ period, maxHours }) => [
    formatPeriod(period),
    formatProseDuration(toMinutes(maxHours.jet)),
  ]);
  return createRule(
    limits[0].citationId,
    'Trabalho acumulado',
    { header: ['Período', 'Máximo'], rows },
    `Também contam reserva, 1/${STANDBY_WORK_DIVISOR} do sobreaviso, voo como extra, treinamentos, reuniões e serviços em terra.`,
    ...notes,
  );
}

function createEarlyMorningRule({ earlyMornings, bodyClock }: RuleSet, notes: string[]): GuideRule {
  const { maxConsecutiveCount, maxCountIn168Hours, restartMin } = EARLY_MORNING_LIMITS;
  const { restartLocalNightCount, citationId } = earlyMornings;
  const restartCondition =
    restartLocalNightCount > 0 ? `, com ${restartLocalNightCount} noites locais` : '';
  return createRule(
    citationId,
    'Madrugadas',
    `No máximo ${maxConsecutiveCount} seguidas e ${maxCountIn168Hours} em ${formatProseDuration(ROLLING_WEEK_MIN)}. Conta qualquer jornada com trabalho ${formatWindow(EARLY_MORNING_WINDOW)}, ${BODY_CLOCK_TEXTS[bodyClock]}. Mais uma seguida só vale como extra, de volta à base.`,
    `A contagem recomeça após ${formatProseDuration(restartMin)} livres${restartCondition}.`,
    ...notes,
  );
}

export function createCumulativeRules(
  ruleSet: RuleSet,
  notes: { work?: string[]; earlyMornings?: string[] } = {},
): GuideRule[] {
  return [
    createCumulativeFlightRule(ruleSet),
    createCumulativeWorkRule(ruleSet, notes.work ?? []),
    createEarlyMorningRule(ruleSet, notes.earlyMornings ?? []),
  ];
}

function formatPeriod(period: LimitPeriod): string {
  return period.unit === 'days' ? `${period.dayCount} dias seguidos` : PERIOD_LABELS[period.unit];
}
