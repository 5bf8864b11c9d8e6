import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Column, HeroCard, Icon, IconButton, PressableScale, Text } from '@/components/ui';
import {
  formatCountdown,
  getRemainingMs,
  getTimerStatus,
  type Timer,
} from '@/domain/recipes/timers';
import type { CookSessionControls } from '@/hooks/recipes/useCookSession';
import { sizes, spacing, useTheme } from '@/theme';

const RING_SIZE = 42;
const RING_RADIUS = 19;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

export function TimerCard({
  timer,
  session,
}: {
  timer: Timer;
  session: CookSessionControls;
}): ReactNode {
  const { t } = useTranslation();
  const status = getTimerStatus(timer, session.now);
  const remainingMs = getRemainingMs(timer, session.now);
  const { label } = timer;
  const caption =
    timer.stepIndex === session.stepIndex
      ? label
      : t('recipes.timer.otherStep', { step: timer.stepIndex + 1, label });
  const mainAction = {
    idle: { icon: 'play', name: 'start', run: session.startTimer },
    running: { icon: 'pause', name: 'pause', run: session.pauseTimer },
    paused: { icon: 'play', name: 'resume', run: session.startTimer },
    finished: { icon: 'checkmark', name: 'dismiss', run: session.resetTimer },
  } as const;
  const { icon, name, run } = mainAction[status];

  return (
    <HeroCard isPadded={false} style={styles.card}>
      <ProgressRing share={remainingMs / timer.durationMs} isFinished={status === 'finished'} />
      <Column isFlexible role={status === 'finished' ? 'alert' : 'timer'}>
        <Text
          variant="heading"
          color={status === 'finished' ? 'highlight' : 'onHero'}
          style={styles.countdown}
        >
          {status === 'finished' ? t('recipes.timer.finished') : formatCountdown(remainingMs)}
        </Text>
        <Text variant="micro" color="onHeroMuted">
          {caption}
        </Text>
      </Column>
      {(status === 'running' || status === 'paused') && (
        <PressableScale
          aria-label={t('recipes.timer.reset', { label })}
          onPress={() => session.resetTimer(timer)}
          style={styles.reset}
        >
          <Icon name="refresh" size={20} color="onHeroMuted" />
        </PressableScale>
      )}
      <IconButton
        variant="highlight"
        icon={icon}
        accessibilityLabel={t(`recipes.timer.${name}`, { label })}
        onPress={() => run(timer)}
      />
    </HeroCard>
  );
}

function ProgressRing({ share, isFinished }: { share: number; isFinished: boolean }): ReactNode {
  const { colors } = useTheme();
  const center = RING_SIZE / 2;
  const circle = { cx: center, cy: center, r: RING_RADIUS, strokeWidth: 3, fill: 'none' };
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.heroOverlay} />
        <Circle
          {...circle}
          stroke={colors.highlight}
          strokeLinecap="round"
          strokeDasharray={RING_LENGTH}
          strokeDashoffset={isFinished ? 0 : RING_LENGTH * (1 - share)}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <Icon name={isFinished ? 'notifications' : 'timer-outline'} size={20} color="onHero" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  countdown: { fontVariant: ['tabular-nums'] },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  reset: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
