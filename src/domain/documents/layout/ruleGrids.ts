import { type Box, getBoundingBox, getCentreX, getCentreY, getHeight } from './boxes';

/** In points. Rules that are closer than this touch, which also unites a double border. */
const RULE_TOLERANCE = 3.5;

/** `position` is measured across the rule; `start` and `end` along it. */
interface Rule {
  position: number;
  start: number;
  end: number;
}

/** Rules that touch one another. */
export interface RuleGrid extends Box {
  horizontal: Rule[];
  vertical: Rule[];
}

/** Joins the collinear pieces in which a border is drawn, one per cell. */
function joinRules(pieces: Rule[]): Rule[] {
  let position = -Infinity;
  const aligned = pieces
    .sort((a, b) => a.position - b.position)
    .map((piece) => {
      if (piece.position - position > RULE_TOLERANCE) position = piece.position;
      return { ...piece, position };
    })
    .sort((a, b) => a.position - b.position || a.start - b.start);

  const rules: Rule[] = [];
  for (const piece of aligned) {
    const rule = rules.at(-1);
    if (rule?.position === piece.position && piece.start <= rule.end + RULE_TOLERANCE) {
      rule.end = Math.max(rule.end, piece.end);
    } else {
      rules.push(piece);
    }
  }
  return rules;
}

function coversPosition(rule: Rule, position: number): boolean {
  return position >= rule.start - RULE_TOLERANCE && position <= rule.end + RULE_TOLERANCE;
}

export function findRuleGrids(ruleBoxes: readonly Box[]): RuleGrid[] {
  const isHorizontal = (box: Box): boolean => box.right - box.left > getHeight(box);
  const horizontalRules = joinRules(
    ruleBoxes
      .filter(isHorizontal)
      .map((box) => ({ position: getCentreY(box), start: box.left, end: box.right })),
  );
  const verticalRules = joinRules(
    ruleBoxes
      .filter((box) => !isHorizontal(box))
      .map((box) => ({ position: getCentreX(box), start: box.top, end: box.bottom })),
  );

  let groups: { horizontal: Rule[]; vertical: Rule[] }[] = [];
  for (const rule of verticalRules) {
    const crossed = horizontalRules.filter(
      (other) => coversPosition(other, rule.position) && coversPosition(rule, other.position),
    );
    if (crossed.length === 0) continue;
    const touched = groups.filter((group) => crossed.some((one) => group.horizontal.includes(one)));
    const horizontal = [...new Set([...crossed, ...touched.flatMap((group) => group.horizontal)])];
    const vertical = [...touched.flatMap((group) => group.vertical), rule];
    groups = [...groups.filter((group) => !touched.includes(group)), { horizontal, vertical }];
  }

  return groups.map((group) => {
    const bounds = getBoundingBox([
      ...group.horizontal.map((r) => ({
        left: r.start,
        right: r.end,
        top: r.position,
        bottom: r.position,
      })),
      ...group.vertical.map((r) => ({
        left: r.position,
        right: r.position,
        top: r.start,
        bottom: r.end,
      })),
    ]);
    return { ...group, ...bounds };
  });
}

/** Returns the sorted positions between `from` and `to` of the rules that cover `start` to `end`. */
function findCuts(rules: Rule[], from: number, to: number, start: number, end: number): number[] {
  return rules
    .filter((rule) => rule.position > from + 2 * RULE_TOLERANCE)
    .filter((rule) => rule.position < to - 2 * RULE_TOLERANCE)
    .filter((rule) => coversPosition(rule, start) && coversPosition(rule, end))
    .map((rule) => rule.position)
    .sort((a, b) => a - b);
}

export function splitAtHeights(region: Box, cuts: readonly number[]): Box[] {
  return [region.top, ...cuts].map((top, i) => ({
    ...region,
    top,
    bottom: cuts[i] ?? region.bottom,
  }));
}

/** Splits `region` at the horizontal rules that cross all of it. */
export function splitIntoRows(region: Box, grid: RuleGrid): Box[] {
  const { left, right, top, bottom } = region;
  return splitAtHeights(region, findCuts(grid.horizontal, top, bottom, left, right));
}

function splitAtWidths(region: Box, cuts: readonly number[]): Box[] {
  return [region.left, ...cuts].map((left, i) => ({
    ...region,
    left,
    right: cuts[i] ?? region.right,
  }));
}

/** Splits `region` at the vertical rules that cross all of it. */
export function splitIntoColumns(region: Box, grid: RuleGrid): Box[] {
  const { left, right, top, bottom } = region;
  return splitAtWidths(region, findCuts(grid.vertical, left, right, top, bottom));
}

/** Splits `region` wherever the grid has a vertical rule, at any height. */
export function splitAtColumnEdges(region: Box, grid: RuleGrid): Box[] {
  const fullRules = grid.vertical.map((rule) => ({ ...rule, start: -Infinity, end: Infinity }));
  return splitAtWidths(region, [...new Set(findCuts(fullRules, region.left, region.right, 0, 0))]);
}
