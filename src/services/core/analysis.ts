import { analyseList } from '@/api/generated';
import { callApi } from '@/api/request';

import type { Analysis } from '../types';

export const httpAnalysis: Analysis = {
  analyseList: (listId) => callApi(analyseList({ path: { listId } })),
};
