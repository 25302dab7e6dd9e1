/** Reports an unexpected error that the app recovered from. */
export function logWarning(scope: string, error: unknown): void {
  console.warn(`[${scope}]`, error);
}
