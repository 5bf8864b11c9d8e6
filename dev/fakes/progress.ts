import type { Progress, ProgressSwap, Purchase } from '@/api/generated';

import { buildUser } from './user';

export const PARTNER_ID = '00000000-0000-4000-8000-000000000002';

export function buildProgressSwap(overrides: Partial<ProgressSwap> = {}): ProgressSwap {
  const { id: userId, displayName } = buildUser();
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    userId,
    userName: displayName,
    listId: '00000000-0000-4000-8000-0000000000b1',
    fromName: 'Beef mince',
    fromIllustration: 'cut-of-meat',
    toName: 'Dry lentils',
    toIllustration: 'beans',
    co2BeforeKg: 17.9,
    co2AfterKg: 0.2,
    createdAt: '2026-04-12T12:00:00Z',
    purchasedAt: '2026-04-14T12:00:00Z',
    buyerId: userId,
    buyerName: displayName,
    ...overrides,
  };
}

export function buildPurchase(overrides: Partial<Purchase> = {}): Purchase {
  const { id: buyerId, displayName } = buildUser();
  return {
    id: '00000000-0000-4000-8000-0000000000c1',
    name: 'Rice',
    quantity: 1,
    unit: 'kilogram',
    illustration: 'cooked-rice',
    grade: 'B',
    totalCo2Kg: 2,
    avoidedCo2Kg: 0,
    purchasedAt: '2026-04-14T12:00:00Z',
    buyerId,
    buyerName: displayName,
    ...overrides,
  };
}

export function buildProgress(overrides: Partial<Progress> = {}): Progress {
  return {
    co2AvoidedKg: 19.3,
    totalFootprintKg: 40,
    averageEcoScore: 'C',
    averageGradeRank: 2.5,
    purchaseCount: 4,
    unestimatedCount: 0,
    hasEarlierPurchases: false,
    previousPeriod: null,
    bucketUnit: 'week',
    buckets: [
      {
        startDate: '2026-04-06',
        endDate: '2026-04-12',
        footprintKg: 30,
        avoidedKg: 0,
        purchaseCount: 1,
      },
      {
        startDate: '2026-04-13',
        endDate: '2026-04-15',
        footprintKg: 10,
        avoidedKg: 19.3,
        purchaseCount: 3,
      },
    ],
    groups: [{ group: 'beef', illustration: 'cut-of-meat', footprintKg: 40 }],
    grades: (['A', 'B', 'C', 'D', 'E', 'F'] as const).map((grade, index) => ({
      grade,
      purchaseCount: [2, 1, 0, 0, 0, 1][index] ?? 0,
    })),
    hasSharedList: false,
    members: [],
    suggestions: [],
    recentSwaps: [],
    pendingSwaps: [],
    pendingSwapCount: 0,
    ...overrides,
  };
}
