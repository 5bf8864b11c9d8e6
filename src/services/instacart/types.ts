import type { InstacartMatches } from '@/api/generated';

export interface InstacartServices {
  matchList(listId: string): Promise<InstacartMatches>;
}
