import {REFERENCE_CHANGED_EVENT} from '@curbmark/domain/referencePage';
import {io} from 'socket.io-client';

interface ChangeSocketOptions {
  apiUrl: string;
  token: string;
  /** Also called on each connection, since events are lost while disconnected. */
  onChange(): void;
  onConnectionChange(isConnected: boolean): void;
}

export interface ChangeSocket {
  /** socket.io reconnects by itself, except after the server has refused the handshake. */
  ensureConnection(): void;
  closeSocket(): void;
}

export function openChangeSocket({
  apiUrl,
  token,
  onChange,
  onConnectionChange,
}: ChangeSocketOptions): ChangeSocket {
  const {origin, pathname} = new URL(apiUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    auth: {token},
    forceNew: true,
  });
  socket.on(REFERENCE_CHANGED_EVENT, onChange);
  socket.on('connect', () => {
    onConnectionChange(true);
    onChange();
  });
  socket.on('disconnect', () => onConnectionChange(false));
  return {
    ensureConnection() {
      if (!socket.active) {
        socket.connect();
      }
    },
    closeSocket: () => socket.disconnect(),
  };
}
