import {createHeadlessStandIns} from '../../dev/backend/headlessDevice';
import {createNetworkError} from '../../dev/standIns/network';
import {createServices} from '../../src/services/createServices';
import {addCleanup} from '../support/cleanup';

export class ProcessDeathError extends Error {}

function waitForever() {
  return new Promise(() => {});
}

/**
 * A phone whose storage outlives its app process. Each entry of `faults` is a count of upcoming
 * requests or SQL statements, and is inactive at 0.
 */
export async function createFaultyPhone(backend) {
  const device = await createHeadlessStandIns(backend);
  const faults = {
    droppedRequests: 0,
    lostResponses: 0,
    writesUntilFailure: 0,
    statementsUntilDeath: 0,
  };
  let appProcess = null;

  function consumeFault(name) {
    const remainingCount = faults[name];
    faults[name] = Math.max(0, remainingCount - 1);
    return remainingCount;
  }

  device.network.setInterceptor(async (request, sendRequest) => {
    if (consumeFault('droppedRequests') > 0) {
      throw createNetworkError(request);
    }
    const response = await sendRequest(request);
    if (consumeFault('lostResponses') > 0) {
      throw createNetworkError(request);
    }
    return response;
  });

  function killProcess() {
    appProcess?.services?.stopServices();
    appProcess?.interruptAction(new ProcessDeathError());
    appProcess = null;
    // SQLite discards an open transaction when its process ends.
    device.sql.executeSql('rollback', []).catch(() => {});
  }

  function createProcessExecutor(owner) {
    return {
      async executeSql(statement, parameters) {
        if (owner === appProcess && consumeFault('statementsUntilDeath') === 1) {
          killProcess();
        }
        if (owner !== appProcess) {
          return waitForever();
        }
        const isWrite = /^\s*(insert|replace|update|delete|commit)/.test(statement);
        if (isWrite && consumeFault('writesUntilFailure') === 1) {
          throw new Error('database or disk is full');
        }
        return device.sql.executeSql(statement, parameters);
      },
    };
  }

  /** Starts the app if needed. Rejects with ProcessDeathError if the process ends meanwhile. */
  function runAction(action) {
    appProcess ??= {};
    const owner = appProcess;
    async function startAndRun() {
      owner.services ??= await createServices({...device, sql: createProcessExecutor(owner)});
      return action(owner.services);
    }
    return new Promise((resolve, reject) => {
      owner.interruptAction = reject;
      startAndRun().then(resolve, reject);
    });
  }

  addCleanup(killProcess);
  return {device, faults, runAction, killProcess};
}
