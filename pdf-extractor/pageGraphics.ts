import { OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFOperatorList } from 'pdfjs-dist/types/src/display/api';
import { roundRect } from '@/domain/documents/pageGeometry';
import type { Size } from '@/domain/documents/viewport';
import type { ExtractedPage, PageRect } from '@/models/documentText';

/** In points. */
const MAX_RULE_THICKNESS = 2.5;
const MIN_RULE_LENGTH = 3;
/** A page with more rules is a drawing, and its rules are ignored. */
const MAX_RULE_COUNT = 5000;
const MIN_PAGE_IMAGE_RATIO = 0.4;

const FILL_OPERATORS = [OPS.fill, OPS.eoFill];
const STROKE_OPERATORS = [
  OPS.stroke,
  OPS.closeStroke,
  OPS.fillStroke,
  OPS.eoFillStroke,
  OPS.closeFillStroke,
  OPS.closeEOFillStroke,
];
const COORDINATE_COUNTS = { [OPS.curveTo]: 6, [OPS.curveTo2]: 4, [OPS.curveTo3]: 4 };

type Point = number[];
type Matrix = number[];

/** Returns the straight-sided subpaths of a `constructPath` operator, on the displayed page. */
function readSubpaths([operators, values]: [number[], number[]], matrix: Matrix): Point[][] {
  const subpaths: Point[][] = [];
  let index = 0;
  for (const operator of operators) {
    const [x = 0, y = 0, w = 0, h = 0] = values.slice(index, index + 4);
    const subpath = subpaths.at(-1) ?? [];
    if (operator === OPS.rectangle) {
      subpaths.push([
        [x, y],
        [x + w, y],
        [x + w, y + h],
        [x, y + h],
        [x, y],
      ]);
      index += 4;
    } else if (operator === OPS.moveTo || operator === OPS.lineTo) {
      if (operator === OPS.moveTo) subpaths.push([[x, y]]);
      else subpath.push([x, y]);
      index += 2;
    } else if (operator === OPS.closePath) {
      subpath.push(...subpath.slice(0, 1));
    } else {
      subpath.length = 0;
      index += COORDINATE_COUNTS[operator] ?? 0;
    }
  }
  return subpaths.map((points) => points.map((point) => Util.applyTransform(point, matrix)));
}

function listEdges(points: Point[]): Point[][] {
  return points.slice(1).map((point, index) => [points[index] ?? point, point]);
}

/** Returns the bounds of `points` if they are long and thin. */
function toRule(points: Point[], { width, height }: Size): PageRect[] {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x = 0, y = 0] of points) {
    [left, top] = [Math.min(left, x), Math.min(top, y)];
    [right, bottom] = [Math.max(right, x), Math.max(bottom, y)];
  }
  const [w, h] = [right - left, bottom - top];
  if (Math.min(w, h) > MAX_RULE_THICKNESS || Math.max(w, h) < MIN_RULE_LENGTH) return [];
  return [roundRect({ x: left / width, y: top / height, w: w / width, h: h / height })];
}

/** `pageMatrix` maps the page's user space to the displayed page of size `pageSize`. */
export function readPageGraphics(
  { fnArray, argsArray }: PDFOperatorList,
  pageMatrix: Matrix,
  pageSize: Size,
): Pick<ExtractedPage, 'rules' | 'hasPageImage'> {
  const rules: PageRect[] = [];
  const savedMatrices: Matrix[] = [];
  let matrix = pageMatrix;
  let subpaths: Point[][] = [];
  let hasPageImage = false;

  fnArray.forEach((operator, index) => {
    const parameters = argsArray[index];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) savedMatrices.push(matrix);
    if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) {
      matrix = savedMatrices.pop() ?? matrix;
    }
    if (operator === OPS.paintFormXObjectBegin && parameters[0]) {
      matrix = Util.transform(matrix, parameters[0]);
    }
    if (operator === OPS.transform) {
      matrix = Util.transform(matrix, parameters);
      // Images are not decoded, so their operators are absent. Each one fills the unit square.
      const [a = 0, b = 0, c = 0, d = 0] = matrix;
      hasPageImage ||=
        Math.abs(a * d - b * c) > MIN_PAGE_IMAGE_RATIO * pageSize.width * pageSize.height;
    }
    if (rules.length > MAX_RULE_COUNT) return;
    if (operator === OPS.constructPath)
      subpaths = subpaths.concat(readSubpaths(parameters, matrix));
    const isStroke = STROKE_OPERATORS.includes(operator);
    if (isStroke || FILL_OPERATORS.includes(operator)) {
      for (const shape of isStroke ? subpaths.flatMap(listEdges) : subpaths) {
        rules.push(...toRule(shape, pageSize));
      }
      subpaths = [];
    }
    if (operator === OPS.endPath) subpaths = [];
  });
  return { rules: rules.length > MAX_RULE_COUNT ? [] : rules, hasPageImage };
}
