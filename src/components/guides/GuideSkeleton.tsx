import type { ReactNode } from 'react';

import { Skeleton, SkeletonRows } from '@/components/ui';

export function GuideSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={230} />
      <Skeleton height={150} />
      <SkeletonRows count={3} />
    </>
  );
}
