import { watchList } from './watchList';

function startWatching() {
  const refreshList = jest.fn();
  const closeSocket = jest.fn();
  const openSocket = jest.fn(() => closeSocket);
  const stopWatching = watchList({ refreshList, openSocket });
  refreshList.mockClear();
  return {
    refreshList,
    openSocket,
    closeSocket,
    stopWatching,
    socket: openSocket.mock.calls[0][0],
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('watchList', () => {
  it('polls every 3 seconds', () => {
    const { refreshList } = startWatching();

    jest.advanceTimersByTime(9_000);

    expect(refreshList).toHaveBeenCalledTimes(3);
  });

  it('fetches as soon as the socket announces a change', () => {
    const { refreshList, socket } = startWatching();

    socket.onChange();

    expect(refreshList).toHaveBeenCalledTimes(1);
  });

  it('reopens a socket that dropped', () => {
    const { openSocket, socket } = startWatching();

    socket.onClose(1006);
    jest.advanceTimersByTime(1_000);

    expect(openSocket).toHaveBeenCalledTimes(2);
  });

  it.each([4401, 4404])('does not reopen a socket that closed with %i', (code) => {
    const { openSocket, socket } = startWatching();

    socket.onClose(code);
    jest.advanceTimersByTime(60_000);

    expect(openSocket).toHaveBeenCalledTimes(1);
  });

  it('closes the socket and stops polling when stopped', () => {
    const { refreshList, closeSocket, stopWatching } = startWatching();

    stopWatching();
    jest.advanceTimersByTime(9_000);

    expect(closeSocket).toHaveBeenCalledTimes(1);
    expect(refreshList).not.toHaveBeenCalled();
  });
});
