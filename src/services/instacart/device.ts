import { matchInstacartProducts } from '@/api/generated';
import { callApi } from '@/api/request';

import type { InstacartServices } from './types';

export function createInstacartServices(): InstacartServices {
  return { matchList: (listId) => callApi(matchInstacartProducts({ body: { listId } })) };
}
