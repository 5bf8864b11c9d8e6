import { z } from 'zod';

const timerSchema = z.object({
  id: z.string(),
  stepIndex: z.number(),
  label: z.string(),
  durationMs: z.number(),
  /** A running timer holds the time at which it ends, so that time in the background counts. */
  state: z.union([z.object({ endTime: z.number() }), z.object({ remainingMs: z.number() })]),
});

export const cookSessionSchema = z.object({
  stepIndex: z.number(),
  timers: z.array(timerSchema),
  savedAt: z.number(),
});

export type Timer = z.infer<typeof timerSchema>;
export type CookSession = z.infer<typeof cookSessionSchema>;
export type TimerStatus = 'idle' | 'running' | 'paused' | 'finished';

const SESSION_LIFETIME_MS = 12 * 60 * 60 * 1000;

export function createTimer(
  recipeId: string,
  stepIndex: number,
  { seconds, label }: { seconds: number; label: string },
): Timer {
  const durationMs = seconds * 1000;
  return {
    id: `${recipeId}.${stepIndex}.${seconds}`,
    stepIndex,
    label,
    durationMs,
    state: { remainingMs: durationMs },
  };
}

export function getRemainingMs({ state, durationMs }: Timer, now: number): number {
  return 'endTime' in state
    ? Math.min(durationMs, Math.max(0, state.endTime - now))
    : state.remainingMs;
}

export function getTimerStatus(timer: Timer, now: number): TimerStatus {
  const remainingMs = getRemainingMs(timer, now);
  if (remainingMs === 0) return 'finished';
  if ('endTime' in timer.state) return 'running';
  return remainingMs === timer.durationMs ? 'idle' : 'paused';
}

/** Formats as "14:32" or "1:05:00", rounding up so that 0:00 means finished. */
export function formatCountdown(milliseconds: number): string {
  const seconds = Math.ceil(milliseconds / 1000);
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  return `${hours > 0 ? `${hours}:${padNumber(minutes)}` : minutes}:${padNumber(seconds % 60)}`;
}

/** A session ends 12 hours after its last change or its last timer, whichever is later. */
export function isSessionCurrent({ savedAt, timers }: CookSession, now: number): boolean {
  const endTimes = timers.map(({ state }) => ('endTime' in state ? state.endTime : 0));
  return now - Math.max(savedAt, ...endTimes) < SESSION_LIFETIME_MS;
}
