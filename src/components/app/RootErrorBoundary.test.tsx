import { renderWithProviders } from '@dev/testing/render';
import { fireEvent, screen } from '@testing-library/react-native';

import { RootErrorBoundary } from './RootErrorBoundary';

const error = new Error('render failed');

describe('RootErrorBoundary', () => {
  it('reports the error', () => {
    const crashReporter = { reportError: jest.fn() };

    renderWithProviders(<RootErrorBoundary error={error} retry={jest.fn()} />, {
      user: null,
      services: { crashReporter },
    });

    expect(crashReporter.reportError.mock.calls).toEqual([[error]]);
  });

  it('retries on Try again', () => {
    const retry = jest.fn();
    renderWithProviders(<RootErrorBoundary error={error} retry={retry} />, { user: null });

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(retry).toHaveBeenCalledTimes(1);
  });
});
