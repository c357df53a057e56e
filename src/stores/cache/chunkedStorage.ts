import AsyncStorage from '@react-native-async-storage/async-storage';

// Android cannot read back a value above 2 MB. One UTF-16 code unit takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 500_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/** Stores strings of any length, each under the keys `<keyPrefix><name>#<chunk index>`. */
interface ChunkedStorage {
  /** Returns the values by name. Call it before any write. */
  readAll: () => Promise<Map<string, string>>;
  writeValue: (name: string, value: string) => Promise<void>;
  removeValue: (name: string) => Promise<void>;
}

function splitIntoChunks(value: string): string[] {
  const chunks = [];
  let startIndex = 0;
  while (startIndex < value.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if ((value.codePointAt(endIndex - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) endIndex -= 1;
    chunks.push(value.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

export function createChunkedStorage(keyPrefix: string): ChunkedStorage {
  const chunkCounts = new Map<string, number>();

  function getChunkKeys(name: string): string[] {
    const length = chunkCounts.get(name) ?? 0;
    return Array.from({ length }, (_, index) => `${keyPrefix}${name}#${index}`);
  }

  async function readAll(): Promise<Map<string, string>> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    for (const key of keys) {
      const name = key.slice(keyPrefix.length, key.lastIndexOf('#'));
      chunkCounts.set(name, (chunkCounts.get(name) ?? 0) + 1);
    }

    const chunksByKey = new Map(await AsyncStorage.multiGet(keys));
    const values = new Map<string, string>();
    for (const name of chunkCounts.keys()) {
      const chunks = getChunkKeys(name).map((key) => chunksByKey.get(key));
      values.set(name, chunks.join(''));
    }
    return values;
  }

  async function writeValue(name: string, value: string): Promise<void> {
    const chunks = splitIntoChunks(value);
    // Surplus chunks of a longer, older value are emptied in the same transaction.
    chunkCounts.set(name, Math.max(chunks.length, chunkCounts.get(name) ?? 0));
    await AsyncStorage.multiSet(getChunkKeys(name).map((key, index) => [key, chunks[index] ?? '']));
  }

  async function removeValue(name: string): Promise<void> {
    await AsyncStorage.multiRemove(getChunkKeys(name));
    chunkCounts.delete(name);
  }

  return { readAll, writeValue, removeValue };
}
