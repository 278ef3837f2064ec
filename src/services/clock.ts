export interface Clock {
  getNowMs(): number;
  getDeviceTimeZone(): string;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getDeviceTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
