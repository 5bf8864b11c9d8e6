import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GuideScreen } from '@/components/guides/GuideScreen';

export default function GuideRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GuideScreen guideId={id} />;
}
