import { getDirection, getRelativeChange } from './change';

it('has no relative change from zero', () => {
  expect(getRelativeChange(5, 0)).toBeNull();
});

it('calls a change below half a percent steady', () => {
  expect(getDirection(getRelativeChange(99.7, 100))).toBe('steady');
});
