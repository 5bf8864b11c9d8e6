import { renderWithProviders } from '@dev/testing/render';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './Banner';
import { TextField } from './TextField';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => announce.mockClear());

describe('screen reader announcements', () => {
  it('speaks the error of a field', () => {
    renderWithProviders(<TextField label="List name" error="Give your list a name." />, {
      user: null,
    });

    expect(announce.mock.calls).toEqual([['Give your list a name.']]);
  });

  it('speaks an error banner', () => {
    renderWithProviders(<Banner tone="error" message="Invite expired" />, { user: null });

    expect(announce.mock.calls).toEqual([['Invite expired']]);
  });

  it('does not speak an information banner', () => {
    renderWithProviders(<Banner tone="info" message="Already light" />, { user: null });

    expect(announce).not.toHaveBeenCalled();
  });
});
