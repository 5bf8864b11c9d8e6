import type { User } from '@/api/generated';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'maya@example.com',
    displayName: 'Maya',
    region: 'GB',
    language: 'en',
    locale: 'en-GB',
    timeZone: 'Europe/London',
    units: 'metric',
    exclusions: [],
    features: [],
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
