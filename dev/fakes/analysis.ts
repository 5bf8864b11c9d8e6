import type { Analysis } from '@/services/types';

import { buildItem, buildList } from './lists';

/** Returns a fixed report on half a kilogram of beef mince. */
export const fakeAnalysis: Analysis = {
  analyseList: async (listId) => {
    const item = buildItem({ listId });
    return buildList({
      id: listId,
      version: 100,
      items: [item],
      ecoScore: 'F',
      totalCo2Kg: 17,
      analysedAt: '2026-01-02T00:00:00Z',
      highestImpactItemIds: [item.id],
      report: {
        ecoScore: 'F',
        totalCo2Kg: 17,
        toBuyCo2Kg: 17,
        boughtCo2Kg: 0,
        drivingKm: 88,
        itemCount: 1,
        estimatedItemCount: 1,
        highestImpactItems: [
          { itemId: item.id, name: item.name, illustration: item.illustration, totalCo2Kg: 17 },
        ],
      },
    });
  },
};
