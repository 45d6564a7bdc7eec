import { openSession } from '@wontak/api/features/sign-in/sessions';
import { onTestFinished, vi } from 'vitest';

vi.mock('expo/fetch', () => ({ fetch }));
vi.mock('expo-file-system', () => ({ Directory: class {}, Paths: {} }));
vi.mock('expo-localization', () => ({ getLocales: () => [] }));

const never = new Promise(() => undefined);
const sizeOf = (disk) => [...disk.values()].reduce((size, text) => size + text.length, 0);

export const until = (check) => vi.waitFor(check, { interval: 5, timeout: 30_000 });

/** A fresh copy of the app's modules, as after a restart, which reaches the device only while it is alive. */
async function loadApp(device, isAlive) {
  const whileAlive = (methods) =>
    Object.fromEntries(
      Object.entries(methods).map(([name, run]) => [
        name,
        async (...args) => (isAlive() ? run(...args) : never),
      ]),
    );
  const { disk } = device;
  vi.resetModules();
  vi.doMock('@react-native-async-storage/async-storage', () => ({
    default: whileAlive({
      getAllKeys: () => [...disk.keys()],
      getItem: (key) => disk.get(key) ?? null,
      multiGet: (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
      removeItem: (key) => void disk.delete(key),
      setItem(key, text) {
        if (sizeOf(new Map(disk).set(key, text)) > device.capacity) throw new Error('The disk is full');
        disk.set(key, text);
        device.writes.push(key);
      },
    }),
  }));
  vi.doMock('expo-secure-store', () =>
    whileAlive({
      getItemAsync: () => device.token,
      setItemAsync: (_, token) => void (device.token = token),
      deleteItemAsync: () => void (device.token = null),
    }),
  );
  return {
    ...(await import('../../apps/mobile/lib/store/create-store')),
    ...(await import('../../apps/mobile/lib/store/api')),
    ...(await import('../../apps/mobile/lib/store/connection')),
    ...(await import('../../apps/mobile/lib/store/debate-calls')),
    ...(await import('../../apps/mobile/lib/store/session')),
    ...(await import('../../apps/mobile/lib/backend/failure')),
    ...(await import('../../apps/mobile/lib/backend/http-backend')),
    ...(await import('../../apps/mobile/lib/offline/clear-device')),
    ...(await import('../../apps/mobile/lib/offline/edit-queue')),
    ...(await import('../../apps/mobile/lib/offline/edits')),
    ...(await import('../../apps/mobile/lib/offline/owner')),
    ...(await import('../../apps/mobile/lib/offline/replies')),
    ...(await import('../../apps/mobile/lib/queries/account')),
    ...(await import('../../apps/mobile/lib/queries/conversations')),
    ...(await import('../../apps/mobile/lib/queries/portfolio')),
  };
}

/** The app's real store and HTTP client against the real API, with the storage and the network in the test's hands. */
export function createDevice(stack, { token }) {
  const device = {
    token,
    disk: new Map<string, string>(),
    capacity: Infinity,
    fillDisk: () => (device.capacity = sizeOf(device.disk)),
    writes: [] as string[],
    connected: true,
    /** What befalls the next edits that are sent: a status, or `lost-reply` or `crash` after the server has them. */
    editFaults: [] as (number | 'lost-reply' | 'crash')[],
    /** Awaited between the server's answer and the app hearing of it. */
    beforeReply: (_route): unknown => undefined,
    open,
  };

  async function open() {
    let alive = true;
    let onKilled;
    const killed = new Promise((resolve) => (onKilled = resolve));
    const kill = () => onKilled((alive = false));
    onTestFinished(kill);

    const lib = await loadApp(device, () => alive);
    const http = lib.createHttpBackend(stack.apiUrl);
    async function call(route, input, caller) {
      if (!alive) return never;
      if (!device.connected) throw new Error('No network');
      const fault = caller.editKey && device.editFaults.shift();
      if (typeof fault === 'number')
        throw new lib.BackendError({ status: fault, code: 'fault', message: '' });
      const reply = await http.call(route, input, caller).finally(async () => {
        await device.beforeReply(route);
        if (fault === 'crash') kill();
        if (fault === 'lost-reply') throw new Error('The connection broke');
        if (!alive) await never;
      });
      return reply;
    }

    const { store } = lib.createStore({ backend: { ...http, call }, webUrl: '' });
    const { dispatch, getState } = store;
    const showScreens = () =>
      Promise.all([
        dispatch(lib.meQuery.initiate({})),
        dispatch(lib.historyQuery.initiate({ query: {} })),
        dispatch(lib.api.endpoints['GET /portfolio'].initiate({})),
        dispatch(lib.api.endpoints['GET /watchlist'].initiate({})),
      ]);
    function setConnected(connected) {
      device.connected = connected;
      dispatch(lib.networkChanged(connected));
    }

    setConnected(device.connected);
    await vi.waitUntil(() => getState().session.status !== 'restoring', { interval: 1, timeout: 30_000 });
    await Promise.race([showScreens(), killed]);

    return {
      ...lib,
      ...store,
      kill,
      killed,
      isAlive: () => alive,
      setConnected,
      shown: () => lib.portfolio.select(getState()),
      saved: (route, input) => lib.selectSavedReply(getState(), route, input)?.value,
      waiting: () => lib.selectWaitingEdits(getState()),
      refused: () => lib.selectRefusedEdits(getState()),
      async signIn({ id }) {
        dispatch(lib.sessionStarted(await openSession(stack.db, id, stack.clock.now())));
        await Promise.race([showScreens(), killed]);
      },
      restart() {
        kill();
        return open();
      },
    };
  }
  return device;
}
