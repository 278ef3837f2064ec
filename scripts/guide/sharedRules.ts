import { getEarlyMorningWindow } from '@/domain/duty/dutyWindows';
import { toMinutes } from '@/domain/duty/limitTables';
import type { RestBand } from '@/domain/duty/minimumRest';
import {
  CUMULATIVE_RULES,
  EARLY_MORNING_LIMITS,
  type LimitPeriod,
} from '@/domain/totals/cumulativeLimits';
import { type AircraftCategory, aircraftCategorySchema, type Regulation } from '@/models/settings';
import {
  createRule,
  formatHours,
  formatWindow,
  type GuideRule,
  type GuideTable,
  spellDuration,
} from './guideContent';

const CATEGORY_LABELS: Record<AircraftCategory, string> = {
  jet: 'Jato',
  turboprop: 'Turboélice',
  piston: 'Convencional',
  helicopter: 'Helicóptero',
};

const EARLY_MORNING_ZONES: Record<Regulation, string> = {
  law: 'na hora da base contratual',
  A: 'na hora da base contratual',
  B: 'na hora do local da última aclimatação',
  C: 'na hora do local onde o tripulante está',
  D: 'no mesmo fuso da WOCL',
  E: 'no mesmo fuso da WOCL',
};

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

function createCumulativeFlightRule(regulation: Regulation): GuideRule {
  const { citationId, limits } = CUMULATIVE_RULES[regulation].flight;
  // Appendix E covers jets only.
  const categories = regulation === 'E' ? ['jet' as const] : aircraftCategorySchema.options;
  const table = {
    header: ['Aeronave', ...limits.map(({ period }) => formatPeriod(period))],
    rows: categories.map((category) => [
      CATEGORY_LABELS[category],
      ...limits.map(({ maxHours }) => spellDuration(toMinutes(maxHours[category]))),
    ]),
  };
  const notes = categories.length > 1 ? ['Quem voa mais de um tipo segue o menor limite.'] : [];
  return createRule(citationId, 'Horas de voo acumuladas', table, ...notes);
}

function createCumulativeDutyRule(regulation: Regulation): GuideRule {
  const { citationId, limits } = CUMULATIVE_RULES[regulation].duty;
  const isWeekly = limits === CUMULATIVE_RULES.law.duty.limits;
  const rows = limits.map(({ period, maxHours }) => [
    isWeekly && period.unit === 'days' ? 'Semana' : formatPeriod(period),
    spellDuration(toMinutes(maxHours.jet)),
  ]);
  return createRule(
    citationId,
    'Trabalho acumulado',
    { header: ['Período', 'Máximo'], rows },
    'Também contam reserva, parte do sobreaviso, voo como extra, treinamentos, reuniões e serviços em terra.',
  );
}

function createEarlyMorningRule(regulation: Regulation): GuideRule {
  const { maxConsecutiveCount, maxCountInPeriod, periodMin, resetMin } = EARLY_MORNING_LIMITS;
  const resetCondition = regulation === 'law' ? '' : ', com duas noites locais';
  return createRule(
    CUMULATIVE_RULES[regulation].earlyMorningCitationId,
    'Madrugadas',
    `No máximo ${maxConsecutiveCount} seguidas e ${maxCountInPeriod} em ${spellDuration(periodMin)}. Conta qualquer trabalho ${formatWindow(getEarlyMorningWindow('law'))}, ${EARLY_MORNING_ZONES[regulation]}.`,
    `A contagem pode recomeçar após ${spellDuration(resetMin)} livres${resetCondition}. O texto oficial traz outras condições.`,
  );
}

export function createCumulativeRules(regulation: Regulation): GuideRule[] {
  return [
    createCumulativeFlightRule(regulation),
    createCumulativeDutyRule(regulation),
    createEarlyMorningRule(regulation),
  ];
}

function formatPeriod(period: LimitPeriod): string {
  if (period.unit === 'days') return `${period.dayCount} dias seguidos`;
  return period.unit === 'month' ? 'Mês' : 'Ano';
}
