import { findInviteCode } from './inviteCode';

describe('findInviteCode', () => {
  it.each([
    'K7PM4XQ2',
    'k7pm4xq2',
    ' k7pm 4xq2\n',
    'K7PM-4XQ2',
    'K 7 P M 4 X Q 2',
    'punnet://join/K7PM4XQ2',
    'Join my list “BARBECUE” on Punnet: punnet://join/K7PM4XQ2\n\nOr enter the code K7PM4XQ2.',
    'Here is the code for SHOPPING: K7PM 4XQ2, see you later',
  ])('finds the code in %j', (text) => {
    expect(findInviteCode(text)).toBe('K7PM4XQ2');
  });

  it.each(['', 'K7PM4XQ', 'K7PM4XQ2Z', 'see you tomorrow', '../lists'])(
    'finds no code in %j',
    (text) => {
      expect(findInviteCode(text)).toBeUndefined();
    },
  );
});
