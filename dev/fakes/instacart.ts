import type { InstacartMatch } from '@/api/generated';
import type { InstacartServices } from '@/services/instacart/types';

export const fixedMatches: InstacartMatch[] = [
  {
    itemId: '5d0c8a34-1f6b-4c57-8f0e-2b7a9d3e6c01',
    itemName: 'Black beans',
    illustration: 'beans',
    offer: {
      productId: '5d0c8a34-1f6b-4c57-8f0e-2b7a9d3e6c11',
      name: 'Canned black beans',
      brand: 'Examplo',
      illustration: 'beans',
      size: { quantity: 400, unit: 'gram' },
      grade: 'A',
      packageCount: 2,
      price: 1.79,
    },
  },
  {
    itemId: '5d0c8a34-1f6b-4c57-8f0e-2b7a9d3e6c02',
    itemName: 'Tortillas',
    illustration: 'flatbread',
    offer: {
      productId: '5d0c8a34-1f6b-4c57-8f0e-2b7a9d3e6c12',
      name: 'Soft corn tortillas',
      brand: 'Casa Fictiva',
      illustration: 'flatbread',
      size: null,
      grade: 'B',
      packageCount: 1,
      price: null,
    },
  },
  {
    itemId: '5d0c8a34-1f6b-4c57-8f0e-2b7a9d3e6c03',
    itemName: 'Smoked chillies',
    illustration: 'hot-pepper',
    offer: null,
  },
];

export function createFakeInstacartServices(): InstacartServices {
  return { matchList: async () => ({ currency: 'USD', matches: fixedMatches }) };
}
