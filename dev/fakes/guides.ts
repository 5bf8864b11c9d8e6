import type { BrandNote, Guide } from '@/api/generated';
import type { GuideServices } from '@/services/guides/types';

export function buildBrandNote(brand: string, url = 'https://report.example/coffee'): BrandNote {
  return {
    brand,
    summary: `Example Watch reported on ${brand}.`,
    year: 2024,
    sources: [
      { title: 'Coffee report', isTitleDescriptive: false, publisher: 'Example Watch', url },
    ],
  };
}

export function buildGuide(overrides: Partial<Guide> = {}): Guide {
  return {
    id: '7b1d0c52-6f0e-4d0a-9a55-0c6f1c2e8a01',
    userId: '7b1d0c52-6f0e-4d0a-9a55-0c6f1c2e8a02',
    query: 'coffee',
    foodId: 'ground-coffee',
    foodName: 'Ground coffee',
    proxyName: null,
    title: 'Coffee',
    illustration: 'hot-beverage',
    region: 'GB',
    createdAt: '2026-01-02T12:00:00Z',
    typicalCo2Kg: 8,
    ecoScore: 'D',
    summary: 'Most of its footprint starts on the farm.',
    drivers: null,
    serving: { label: 'cup', massKg: 0.01, totalCo2Kg: 0.08 },
    impacts: [],
    widerImpacts: [],
    comparison: [],
    actions: ['Brew just enough'],
    actionDetails: [{ icon: 'portion', title: 'Brew just enough', detail: 'Less is poured away.' }],
    certifications: ['Example Mark'],
    certificationDetails: [
      {
        id: 'example-mark',
        name: 'Example Mark',
        tagline: 'Fairer pay',
        icon: 'people',
        verifies: 'A minimum price.',
        doesNotVerify: 'Organic farming.',
        url: 'https://mark.example/',
      },
    ],
    seasonMonths: [],
    concernBrands: [buildBrandNote('Examplo Roast')],
    goodBrands: [],
    ...overrides,
  };
}

/** Returns a fixed guide to coffee. */
export function createFakeGuideServices(): GuideServices {
  return {
    generateGuide: async ({ query }) => buildGuide({ query }),
    regenerateGuide: async (id) => buildGuide({ id }),
  };
}
