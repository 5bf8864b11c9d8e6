/**
 * Runs `task` for one key at a time. Calls made during a run share one further run,
 * so each caller awaits a run that started after its call. `task` must not reject.
 */
export function coalesceByKey(task: (key: string) => Promise<void>) {
  const activeRuns = new Map<string, Promise<void>>();
  const nextRuns = new Map<string, Promise<void>>();

  function startRun(key: string): Promise<void> {
    nextRuns.delete(key);
    const run = task(key).then(() => void activeRuns.delete(key));
    activeRuns.set(key, run);
    return run;
  }

  return (key: string): Promise<void> => {
    const activeRun = activeRuns.get(key);
    const nextRun = nextRuns.get(key) ?? activeRun?.then(() => startRun(key));
    if (!nextRun) {
      return startRun(key);
    }
    nextRuns.set(key, nextRun);
    return nextRun;
  };
}
