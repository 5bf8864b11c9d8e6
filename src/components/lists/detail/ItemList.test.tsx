import { fireEvent, screen } from '@testing-library/react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { buildItem } from '@dev/fakes/lists';
import { renderListDetail } from '@dev/testing/listDetail';

// Each row renders one Checkbox, so its calls identify the rows that rendered.
jest.mock('@/components/ui/Checkbox', () => {
  const actual = jest.requireActual('@/components/ui/Checkbox');
  return { ...actual, Checkbox: jest.fn(actual.Checkbox) };
});

const items = Array.from({ length: 300 }, (_, index) => buildItem({ name: `Item ${index}` }));

it('mounts only the rows near the viewport of a 300-item list', async () => {
  await renderListDetail({ items });

  expect(screen.getAllByTestId('item-row').length).toBeLessThan(40);
});

it('renders no other row when one item of 300 is checked', async () => {
  await renderListDetail({ items });
  Checkbox.mockClear();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Item 2' }));
  await screen.findByText('Waiting to sync');

  const renderedNames = new Set(Checkbox.mock.calls.map(([props]) => props.accessibilityLabel));
  expect([...renderedNames]).toEqual(['Item 2']);
});
