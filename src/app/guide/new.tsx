import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewGuideScreen } from '@/components/guides/NewGuideScreen';

export default function NewGuideRoute(): ReactNode {
  const { query, foodId } = useLocalSearchParams<{ query?: string; foodId?: string }>();
  const subject = query || foodId;
  if (!subject) return <Redirect href="/guides" />;
  return <NewGuideScreen query={subject} foodId={foodId || undefined} />;
}
