import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recipe } from '@/api/generated';
import {
  cookSessionSchema,
  getRemainingMs,
  getTimerStatus,
  isSessionCurrent,
  type CookSession,
  type Timer,
} from '@/domain/recipes/timers';
import { useUserStorage } from '@/hooks/account/userScope';
import { useServices } from '@/services/context';
import { readJson, writeJson } from '@/services/storage';

const TICK_INTERVAL_MS = 250;
const NEW_SESSION: CookSession = { stepIndex: 0, timers: [], savedAt: 0 };

/** Keeps the step and the timers on the device, so that they survive leaving the screen or the app. */
function useStoredSession(recipeId: string) {
  const storage = useUserStorage();
  const key = `cookSession.${recipeId}`;
  const [session, setSession] = useState<CookSession>();

  useEffect(() => {
    readJson(storage, key, cookSessionSchema).then(
      (stored) => setSession(stored && isSessionCurrent(stored, Date.now()) ? stored : NEW_SESSION),
      () => setSession(NEW_SESSION),
    );
  }, [storage, key]);

  function updateSession(fields: Partial<CookSession>): void {
    const updated = { ...(session ?? NEW_SESSION), ...fields, savedAt: Date.now() };
    setSession(updated);
    writeJson(storage, key, updated).catch(console.warn);
  }

  return { session, updateSession };
}

/** Returns the current time while any timer runs, and plays a haptic when one finishes. */
function useTimerClock(timers: Timer[]): [now: number, setNow: (time: number) => void] {
  const { haptics } = useServices();
  const [now, setNow] = useState(Date.now);
  const countRunning = (time: number) =>
    timers.filter((timer) => getTimerStatus(timer, time) === 'running').length;
  const handleTick = useEffectEvent(() => {
    const time = Date.now();
    if (countRunning(time) < countRunning(now)) haptics.playSuccess();
    setNow(time);
  });
  const isRunning = countRunning(now) > 0;
  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(handleTick, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRunning]);
  return [now, setNow];
}

function useTimerAlarms(recipeTitle: string) {
  const { t } = useTranslation();
  const { recipes, device } = useServices();
  const [areAlarmsBlocked, setAreAlarmsBlocked] = useState(false);
  // Scheduling waits for a permission prompt, and a cancellation must not overtake it.
  const lastOperation = useRef<Promise<unknown>>(Promise.resolve());

  function runInOrder(operation: () => Promise<unknown>): void {
    lastOperation.current = lastOperation.current
      .then(operation)
      .catch(() => setAreAlarmsBlocked(true));
  }

  return {
    areAlarmsBlocked,
    openSettings: () => void device.openSettings(),
    cancelAlarm: ({ id }: Timer) => runInOrder(() => recipes.alarms.cancelAlarm(id)),
    scheduleAlarm: ({ id, stepIndex, label }: Timer, time: number) =>
      runInOrder(async () => {
        const isScheduled = await recipes.alarms.scheduleAlarm({
          id,
          time,
          title: t('recipes.timer.finished'),
          body: t('recipes.timer.alarm', { title: recipeTitle, step: stepIndex + 1, label }),
          channelName: t('recipes.timer.channel'),
        });
        setAreAlarmsBlocked(!isScheduled);
      }),
  };
}

export function useCookSession(recipe: Recipe) {
  const { recipes, haptics } = useServices();
  const { session, updateSession } = useStoredSession(recipe.id);
  const { stepIndex, timers } = session ?? NEW_SESSION;
  const [now, setNow] = useTimerClock(timers);
  const { scheduleAlarm, cancelAlarm, areAlarmsBlocked, openSettings } = useTimerAlarms(
    recipe.title,
  );

  useEffect(() => recipes.keepScreenAwake(), [recipes]);

  const listOtherTimers = (timer: Timer) => timers.filter(({ id }) => id !== timer.id);

  return {
    isReady: session !== undefined,
    // An edit may have removed the stored step.
    stepIndex: Math.min(stepIndex, recipe.steps.length - 1),
    /** The timers that were started and not reset. */
    timers,
    now,
    areAlarmsBlocked,
    openSettings,
    goToStep: (index: number) => {
      if (index < 0 || index >= recipe.steps.length) return;
      haptics.playSelection();
      updateSession({ stepIndex: index });
    },
    startTimer: (timer: Timer) => {
      const startTime = Date.now();
      const endTime = startTime + getRemainingMs(timer, startTime);
      // The clock does not tick while every timer is paused.
      setNow(startTime);
      scheduleAlarm(timer, endTime);
      updateSession({ timers: [...listOtherTimers(timer), { ...timer, state: { endTime } }] });
    },
    pauseTimer: (timer: Timer) => {
      cancelAlarm(timer);
      const state = { remainingMs: getRemainingMs(timer, Date.now()) };
      updateSession({
        timers: timers.map((other) => (other.id === timer.id ? { ...timer, state } : other)),
      });
    },
    resetTimer: (timer: Timer) => {
      cancelAlarm(timer);
      updateSession({ timers: listOtherTimers(timer) });
    },
    /** Starts from the first step next time. A running timer keeps running. */
    finishSession: () => {
      haptics.playSuccess();
      updateSession({
        stepIndex: 0,
        timers: timers.filter((timer) => getTimerStatus(timer, Date.now()) === 'running'),
      });
    },
  };
}

export type CookSessionControls = ReturnType<typeof useCookSession>;
