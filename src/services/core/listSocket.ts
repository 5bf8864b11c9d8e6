import type { ListSocket } from '../types';

/** React Native's WebSocket takes request headers as a third argument. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

function createNativeWebSocket(url: string, token: string): WebSocket {
  const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
  return new NativeWebSocket(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
}

export function createListSocket(createWebSocket = createNativeWebSocket): ListSocket {
  return {
    open: ({ baseUrl, listId, token }, { onChange, onClose }) => {
      const url = `${baseUrl.replace(/^http/, 'ws')}/lists/${listId}/live`;
      const socket = createWebSocket(url, token);
      socket.onmessage = () => onChange();
      socket.onclose = (event) => onClose(event.code);
      return () => {
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
