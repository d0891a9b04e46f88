export interface BackgroundTaskService {
  /** Sets the work of the periodic task. Call it at start-up, because a headless start renders no screen. */
  define(runTask: () => Promise<void>): void;
  /** Asks the OS to run the task periodically. The OS decides when, and may wait for hours. */
  schedule(): Promise<void>;
}
