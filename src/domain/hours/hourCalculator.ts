import { MINUTES_PER_HOUR } from '@/constants/time';
import { type HourTerm, MAX_TERM_COUNT } from '@/models/hourOperation';
import { formatHours, formatTerm, formatTerms, sumTerms } from './hourExpression';

export type DigitKey = '0' | '00' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type CalculatorKey = DigitKey | HourTerm['sign'] | '=' | 'backspace' | 'clear';
export type CalculatorErrorCode = 'invalidMinutes' | 'entryTooLong' | 'tooManyTerms';

export interface CalculatorState {
  /** The completed terms. */
  terms: HourTerm[];
  /** The last operator key. */
  operator: HourTerm['sign'];
  /** The sign of the term being typed: `operator`, inverted by a negative reused result. */
  sign: HourTerm['sign'];
  /** The digits of the term being typed; the last two are its minutes. */
  digits: string;
  /** Whether `digits` are a reused result, which the next digit or deletion replaces whole. */
  isReused: boolean;
  /** Whether "=" has closed `terms`. */
  isEvaluated: boolean;
  /** Why the last key was refused. */
  errorCode: CalculatorErrorCode | null;
}

/** 9999:59. A reused result may have more. */
const MAX_TYPED_DIGIT_COUNT = 6;

export const INITIAL_CALCULATOR_STATE: CalculatorState = {
  terms: [],
  operator: '+',
  sign: '+',
  digits: '',
  isReused: false,
  isEvaluated: false,
  errorCode: null,
};

export function applyKey(previous: CalculatorState, key: CalculatorKey): CalculatorState {
  const state = { ...previous, errorCode: null };
  switch (key) {
    case 'clear':
      return INITIAL_CALCULATOR_STATE;
    case 'backspace':
      return state.isReused ? clearEntry(state) : deleteDigit(state);
    case '=':
      return evaluateExpression(state);
    case '+':
    case '-':
      return applyOperator(state, key);
    default:
      if (state.isEvaluated) return appendDigits(INITIAL_CALCULATOR_STATE, key);
      return appendDigits(state.isReused ? clearEntry(state) : state, key);
  }
}

/** Makes `resultMin` the term being typed. After "=" it starts a new expression. */
export function reuseResult(previous: CalculatorState, resultMin: number): CalculatorState {
  const state = previous.isEvaluated ? INITIAL_CALCULATOR_STATE : previous;
  const invertedSign = state.operator === '+' ? '-' : '+';
  const sign = resultMin < 0 ? invertedSign : state.operator;
  return { ...state, sign, digits: toDigits(Math.abs(resultMin)), isReused: true, errorCode: null };
}

/** Returns the total with the term being typed, or null while that term has minutes above 59. */
export function getRunningTotalMin(state: CalculatorState): number | null {
  const entry = parseEntry(state);
  return entry ? sumTerms([...state.terms, entry]) : null;
}

/** Formats the expression so far, such as "01:30 −" or "01:30 − 00:24". */
export function formatExpression({ terms, sign, digits, isEvaluated }: CalculatorState): string {
  if (isEvaluated) return formatTerms(terms);
  const entryText = digits && digits.padStart(4, '0').replace(/(\d\d)$/, ':$1');
  return `${formatTerms(terms)} ${formatTerm(sign, entryText, terms.length)}`.trim();
}

function parseEntry({ sign, digits }: CalculatorState): HourTerm | null {
  const minutePart = Number(digits.slice(-2));
  if (minutePart >= MINUTES_PER_HOUR) return null;
  return { sign, minutes: Number(digits.slice(0, -2)) * MINUTES_PER_HOUR + minutePart };
}

function stripLeadingZeros(digits: string): string {
  return digits.replace(/^0+(?=\d)/, '');
}

function toDigits(minutes: number): string {
  return stripLeadingZeros(formatHours(minutes).replace(':', ''));
}

function clearEntry(state: CalculatorState): CalculatorState {
  return { ...state, sign: state.operator, digits: '', isReused: false };
}

function appendDigits(state: CalculatorState, key: DigitKey): CalculatorState {
  const digits = stripLeadingZeros(state.digits + key);
  if (digits.length > MAX_TYPED_DIGIT_COUNT) return { ...state, errorCode: 'entryTooLong' };
  return { ...state, digits };
}

/** Deletes the last digit or, when there is none, reopens the previous term. */
function deleteDigit(state: CalculatorState): CalculatorState {
  if (state.digits) return { ...state, digits: state.digits.slice(0, -1) };
  const lastTerm = state.terms.at(-1);
  if (!lastTerm) return INITIAL_CALCULATOR_STATE;
  return {
    ...INITIAL_CALCULATOR_STATE,
    terms: state.terms.slice(0, -1),
    operator: lastTerm.sign,
    sign: lastTerm.sign,
    digits: toDigits(lastTerm.minutes),
  };
}

function completeEntry(state: CalculatorState): CalculatorState {
  if (!state.digits) return state;
  const entry = parseEntry(state);
  if (!entry) return { ...state, errorCode: 'invalidMinutes' };
  return { ...state, terms: [...state.terms, entry], digits: '', isReused: false };
}

function applyOperator(previous: CalculatorState, sign: HourTerm['sign']): CalculatorState {
  const state = previous.isEvaluated ? reuseResult(previous, sumTerms(previous.terms)) : previous;
  const completed = completeEntry(state);
  if (completed.errorCode) return completed;
  if (completed.terms.length >= MAX_TERM_COUNT) return { ...state, errorCode: 'tooManyTerms' };
  return { ...completed, operator: sign, sign };
}

/** A single term is not an operation, so "=" leaves it open. */
function evaluateExpression(state: CalculatorState): CalculatorState {
  const completed = completeEntry(state);
  if (completed.errorCode) return completed;
  return completed.terms.length > 1 ? { ...completed, isEvaluated: true } : state;
}
