import { z } from 'zod';

import { zProgressDays, zProgressScope } from '@/api/generated/zod.gen';

const filterSchema = z.object({
  scope: zProgressScope.catch('me'),
  days: zProgressDays.catch('30'),
});

export type ProgressFilter = z.infer<typeof filterSchema>;

/** Reads route parameters. A missing or unknown value becomes Me or 30 days. */
export function parseFilter(parameters: object): ProgressFilter {
  return filterSchema.parse(parameters);
}
