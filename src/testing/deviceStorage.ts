// An in-memory AsyncStorage with Android's limits, which the package's own mock lacks.

const MAX_TOTAL_BYTE_COUNT = 6_000_000;
const MAX_READABLE_BYTE_COUNT = 2_000_000;

type AccessHook = (key: string) => unknown;

export const deviceStorage = {
  values: new Map<string, Buffer>(),
  /** Awaited before each access. Throw to fail it, or return a promise to delay it. */
  beforeRead: undefined as AccessHook | undefined,
  beforeWrite: undefined as AccessHook | undefined,

  getKeys: () => [...deviceStorage.values.keys()],

  reset() {
    deviceStorage.values = new Map();
    deviceStorage.beforeRead = undefined;
    deviceStorage.beforeWrite = undefined;
  },
};

async function getItem(key: string) {
  await deviceStorage.beforeRead?.(key);
  const value = deviceStorage.values.get(key);
  if (value && value.length > MAX_READABLE_BYTE_COUNT) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return value?.toString() ?? null;
}

async function multiSet(entries: [string, string][]) {
  for (const [key] of entries) await deviceStorage.beforeWrite?.(key);

  const values = new Map(deviceStorage.values);
  for (const [key, value] of entries) values.set(key, Buffer.from(value));
  const byteCount = [...values.values()].reduce((sum, value) => sum + value.length, 0);
  if (byteCount > MAX_TOTAL_BYTE_COUNT) throw new Error('database or disk is full');
  deviceStorage.values = values;
}

async function multiRemove(keys: string[]) {
  keys.forEach((key) => deviceStorage.values.delete(key));
}

export const asyncStorage = {
  getItem,
  multiSet,
  multiRemove,
  getAllKeys: async () => deviceStorage.getKeys(),
  multiGet: (keys: string[]) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
  setItem: (key: string, value: string) => multiSet([[key, value]]),
  removeItem: (key: string) => multiRemove([key]),
};
