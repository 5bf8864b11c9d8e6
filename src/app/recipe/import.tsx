import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PhotoImportScreen } from '@/components/recipes/import/PhotoImportScreen';
import { TextImportScreen } from '@/components/recipes/import/TextImportScreen';

export default function ImportRecipeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? <PhotoImportScreen importId={id} /> : <TextImportScreen />;
}
