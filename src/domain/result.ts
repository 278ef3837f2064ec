export interface Success<Value> {
  ok: true;
  value: Value;
}

export interface Failure<ErrorCode extends string> {
  ok: false;
  errorCode: ErrorCode;
}

export type Result<Value, ErrorCode extends string> = Success<Value> | Failure<ErrorCode>;

export function createSuccess<Value>(value: Value): Success<Value> {
  return { ok: true, value };
}

export function createFailure<ErrorCode extends string>(errorCode: ErrorCode): Failure<ErrorCode> {
  return { ok: false, errorCode };
}
