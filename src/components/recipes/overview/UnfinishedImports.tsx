import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow, RowGroup } from '@/components/ui';
import { useUnfinishedImports } from '@/hooks/recipes/useRecipeImports';
import { useTheme } from '@/theme';

import { openImport } from '../navigation';
import { RecipePicture } from '../RecipePicture';

export function UnfinishedImports(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const imports = useUnfinishedImports();
  if (imports.length === 0) return null;
  return (
    <RowGroup>
      {imports.map(({ id, error, imagePath }) => (
        <ListRow
          key={id}
          hasChevron
          leading={
            <RecipePicture illustration="open-book" imagePath={imagePath} width={40} height={40} />
          }
          title={error?.message ?? t('recipes.photo.reading')}
          subtitle={t(error ? 'recipes.photo.typeInstead' : 'recipes.photo.canLeave')}
          trailing={!error && <ActivityIndicator color={colors.brand} aria-hidden />}
          onPress={() => openImport(id)}
        />
      ))}
    </RowGroup>
  );
}
