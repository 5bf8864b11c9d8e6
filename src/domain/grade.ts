import type { Grade } from '@/api/generated';

const GRADE_UPPER_BOUNDS: [Grade, number][] = [
  ['A', 1],
  ['B', 2.5],
  ['C', 5],
  ['D', 10],
  ['E', 20],
];

/** Grades kg CO₂e per kg, to preview a swap plan. Every stored grade comes from the server. */
export function getGrade(co2KgPerKg: number): Grade {
  return GRADE_UPPER_BOUNDS.find(([, upperBound]) => co2KgPerKg < upperBound)?.[0] ?? 'F';
}
