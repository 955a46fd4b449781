import {Client} from 'pg';

const RECONNECT_DELAY_MS = 1000;

/**
 * Calls `onChange` after each commit that wrote reference data, on any server instance, and after
 * each reconnection, since notifications are lost meanwhile. Returns a function that stops it.
 */
export async function listenForChanges(
  databaseUrl: string,
  onChange: () => void,
): Promise<() => Promise<void>> {
  let client: Client;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(
      () => connectClient().then(onChange, () => client.end()),
      RECONNECT_DELAY_MS,
    );
  }

  async function connectClient(): Promise<void> {
    client = new Client({
      connectionString: databaseUrl,
      keepAlive: true,
      connectionTimeoutMillis: 10_000,
    });
    // 'end' follows every connection error, a failed connect() included.
    client.on('error', () => {});
    client.on('end', scheduleReconnect);
    client.on('notification', onChange);
    await client.connect();
    await client.query('listen reference_changed');
  }

  await connectClient();
  return async () => {
    clearTimeout(reconnectTimer);
    client.off('end', scheduleReconnect);
    await client.end();
  };
}
