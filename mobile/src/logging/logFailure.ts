/** Records a failure that the app recovers from. `operation` completes the sentence "Failed to …". */
export function logFailure(operation: string, error: unknown): void {
  console.warn(`Failed to ${operation}`, error);
}

/** Lets `task` finish unobserved by the user, and logs its rejection under `operation`. */
export function runInBackground(operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logFailure(operation, error));
}
