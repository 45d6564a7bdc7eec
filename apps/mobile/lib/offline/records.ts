import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Records of one kind, each under a key of its own, so that writing or losing one never touches another. */
export function storedRecords<Value>(prefix: string, schema: z.ZodType<Value>) {
  const keys = async (start = '') =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix + start));

  function parse(text: string | null) {
    try {
      return schema.parse(JSON.parse(text ?? ''));
    } catch {
      return undefined;
    }
  }

  return {
    /** A record that is damaged, or from a later release, comes with no value. */
    async readAll() {
      const stored = await keys();
      const texts = stored.length ? await AsyncStorage.multiGet(stored) : [];
      return texts.map(([key, text]) => ({ name: key.slice(prefix.length), value: parse(text) }));
    },
    has: async (name: string) => (await AsyncStorage.getItem(prefix + name)) !== null,
    write: (name: string, value: Value) => AsyncStorage.setItem(prefix + name, JSON.stringify(value)),
    remove: (name: string) => AsyncStorage.removeItem(prefix + name),
    async removeAll(nameStart?: string) {
      await Promise.all((await keys(nameStart)).map((key) => AsyncStorage.removeItem(key)));
    },
  };
}

/** Returns a function that runs the tasks given to it one after another. */
export function takingTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
