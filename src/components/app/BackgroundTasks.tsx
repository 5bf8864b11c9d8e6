import type { ReactNode } from 'react';

import { useResumePendingInvite } from '@/hooks/account/usePendingInvite';
import { useUserRefresh } from '@/hooks/account/useUserRefresh';
import { useProductBackgroundTasks } from '@/hooks/products/useProductBackgroundTasks';
import { useRecipeBackgroundTasks } from '@/hooks/recipes/useRecipeBackgroundTasks';

import { SyncNoticeSnackbar } from './SyncNoticeSnackbar';

/** Mounted for as long as a user is signed in. */
export function BackgroundTasks(): ReactNode {
  useUserRefresh();
  useResumePendingInvite();
  useProductBackgroundTasks();
  useRecipeBackgroundTasks();
  return <SyncNoticeSnackbar />;
}
