import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recipe } from '@/api/generated';
import { Column, Row, Text } from '@/components/ui';
import { getSiteName } from '@/domain/recipes/recipe';
import { spacing } from '@/theme';

import { RecipePicture } from '../RecipePicture';

const MAX_LARGE_TITLE_LENGTH = 16;

export function RecipeHeader({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const { title, servings, steps, sourceUrl, illustration, imagePath } = recipe;
  const hasDishPhoto = recipe.sourceType === 'url' && imagePath !== null;
  const details = [
    t(recipe.isServingsAssumed ? 'recipes.detail.servesAssumed' : 'recipes.detail.serves', {
      servings,
    }),
    steps.length > 0 && t('recipes.detail.stepCount', { count: steps.length }),
    sourceUrl && getSiteName(sourceUrl),
  ];
  return (
    <>
      {hasDishPhoto && (
        <RecipePicture illustration={illustration} imagePath={imagePath} height={168} />
      )}
      <Row gap={spacing.lg}>
        {!hasDishPhoto && (
          <RecipePicture illustration={illustration} imagePath={imagePath} width={68} height={68} />
        )}
        <Column isFlexible gap={spacing.xs}>
          <Text
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          >
            {title}
          </Text>
          <Text variant="small" color="textMuted">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
    </>
  );
}
