const NO_BREAK_SPACE = '\u00a0';

/** Joins the non-empty `facts` with a dot. A line breaks only between two of them. */
export function joinFacts(facts: readonly (string | false | undefined)[]): string {
  return facts
    .flatMap((fact) => (fact ? [fact.replaceAll(' ', NO_BREAK_SPACE)] : []))
    .join(`${NO_BREAK_SPACE}· `);
}
