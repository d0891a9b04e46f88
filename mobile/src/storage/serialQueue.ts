type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in order. A rejection reaches only that task's caller. */
export function createSerialQueue(): EnqueueTask {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
