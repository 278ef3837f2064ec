/** Lets pending input and rendering run. Awaiting a resolved promise does not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
