import {fork} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer, type AddressInfo} from 'node:net';
import path from 'node:path';
import {createControlServer} from '../backend/controlServer';
import {startScratchBackend, type Backend} from '../backend/startBackend';
import type {PreviewOptions} from '../preview/startPreview';
import {openAppPage, type AppPage} from './appPage';
import {launchChromium} from './launchChromium';

/** Chromium, the preview and a backend on an empty scratch database. */
export interface BrowserSession {
  backend: Backend;
  /** Opens the app on a new phone. */
  openDevice(): Promise<AppPage>;
  stopSession(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Returns a function that stops the preview. */
async function forkPreview(options: PreviewOptions): Promise<() => Promise<void>> {
  const cacheDirectory = await mkdtemp(path.resolve('node_modules/.vite-'));
  const child = fork(
    path.join(__dirname, 'previewProcess.ts'),
    [JSON.stringify({...options, cacheDirectory})],
    {
      execArgv: ['--import', 'tsx'],
      env: {...process.env, NODE_ENV: 'development'},
    },
  );
  const exit = once(child, 'exit');
  await Promise.race([once(child, 'message'), exit]);
  if (child.exitCode !== null) {
    throw new Error(`The preview process exited with status ${child.exitCode}`);
  }
  return async () => {
    child.kill();
    await exit;
    await rm(cacheDirectory, {recursive: true, force: true});
  };
}

export async function startBrowserSession(): Promise<BrowserSession> {
  const port = await findFreePort();
  const previewUrl = `http://localhost:${port}`;
  const backend = await startScratchBackend({environment: {PUBLIC_URL: `${previewUrl}/api`}});
  const controlServer = createControlServer(backend);
  const controlUrl = await controlServer.listen({host: '127.0.0.1', port: 0});
  const stopPreview = await forkPreview({apiUrl: backend.apiUrl, controlUrl, port});
  const browser = await launchChromium();

  return {
    backend,
    openDevice: () => openAppPage(browser, previewUrl, backend.mailCatcher),
    async stopSession() {
      await browser.close();
      await stopPreview();
      await controlServer.close();
      await backend.stopBackend();
    },
  };
}
