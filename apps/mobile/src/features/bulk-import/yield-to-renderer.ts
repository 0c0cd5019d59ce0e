/** Lets the JavaScript thread render and handle touches between chunks of work. */
export function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
