import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Recipe, RecipeLevel } from '@/api/generated';
import { Banner, Button, Column, FadeIn, NavigationBar, Row, Screen, Tag } from '@/components/ui';
import { getVariant } from '@/domain/recipes/recipe';
import { createTimer } from '@/domain/recipes/timers';
import { useCookSession } from '@/hooks/recipes/useCookSession';
import { createThemedStyles, radii, spacing } from '@/theme';

import { getRecipeHref } from '../navigation';
import { StepContent } from './StepContent';
import { TimerCard } from './TimerCard';

const SWIPE_DISTANCE = 50;

export function CookScreen({ recipe, level }: { recipe: Recipe; level: RecipeLevel }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const session = useCookSession(recipe);
  const { stepIndex, goToStep } = session;
  const variant = getVariant(recipe, level);
  const step = variant.cookSteps[stepIndex];
  const closeCookMode = () => router.dismissTo(getRecipeHref(recipe.id));
  const header = (
    <NavigationBar backIcon="close" title={recipe.title} onBack={closeCookMode}>
      <Tag icon="sunny-outline" label={t('recipes.cook.awake')} />
    </NavigationBar>
  );
  if (!step || !session.isReady) {
    return (
      <Screen header={header}>
        {!step && <Banner tone="info" message={t('recipes.detail.noSteps')} />}
      </Screen>
    );
  }

  const stepTimers = step.timers.map((duration) => createTimer(recipe.id, stepIndex, duration));
  const timersById = new Map([...stepTimers, ...session.timers].map((timer) => [timer.id, timer]));
  const isLastStep = stepIndex === variant.cookSteps.length - 1;
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-20, 20])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) goToStep(stepIndex - Math.sign(translationX));
    });

  function finishCooking(): void {
    session.finishSession();
    closeCookMode();
  }

  return (
    <Screen isScrollable={false} header={header}>
      <Row aria-hidden gap={variant.cookSteps.length > 15 ? 1 : spacing.xs} style={styles.progress}>
        {variant.cookSteps.map((_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </Row>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={styles.page}>
          <ScrollView key={stepIndex} contentContainerStyle={styles.content}>
            <FadeIn>
              <StepContent variant={variant} step={step} stepIndex={stepIndex} />
            </FadeIn>
          </ScrollView>
        </View>
      </GestureDetector>
      {timersById.size > 0 && (
        <ScrollView style={styles.timers} contentContainerStyle={styles.timerList}>
          {session.areAlarmsBlocked && (
            <Banner
              icon="notifications-off-outline"
              message={t('recipes.timer.blocked')}
              actionLabel={t('recipes.openSettings')}
              onAction={session.openSettings}
            />
          )}
          {[...timersById.values()].map((timer) => (
            <TimerCard key={timer.id} timer={timer} session={session} />
          ))}
        </ScrollView>
      )}
      <Column style={[styles.controls, { paddingBottom: insets.bottom + spacing.md }]}>
        <Row align="stretch">
          <Button
            variant="secondary"
            icon="chevron-back"
            label={t('common.actions.back')}
            isDisabled={stepIndex === 0}
            onPress={() => goToStep(stepIndex - 1)}
            style={styles.back}
          />
          <Button
            label={t(isLastStep ? 'recipes.cook.finish' : 'recipes.cook.next')}
            trailingIcon={isLastStep ? 'checkmark' : 'chevron-forward'}
            onPress={isLastStep ? finishCooking : () => goToStep(stepIndex + 1)}
            style={styles.next}
          />
        </Row>
      </Column>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { paddingHorizontal: spacing.lg + spacing.xs, paddingVertical: spacing.sm },
  segment: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.borderSubtle },
  reachedSegment: { backgroundColor: colors.buttonFill },
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  timers: { flexGrow: 0, maxHeight: '34%' },
  timerList: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  back: { flex: 2, minHeight: 60 },
  next: { flex: 3 },
}));
