import { getGrade } from './grade';

it.each([
  [0.99, 'A'],
  [1, 'B'],
  [2.49, 'B'],
  [2.5, 'C'],
  [4.99, 'C'],
  [5, 'D'],
  [9.99, 'D'],
  [10, 'E'],
  [19.99, 'E'],
  [20, 'F'],
])('grades %d kg CO₂e per kg as %s', (co2KgPerKg, expected) => {
  expect(getGrade(co2KgPerKg)).toBe(expected);
});
