import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

// Android cannot read back a value over 2 MB, and a Korean character takes three bytes.
const PART_LENGTH = 500_000;

function inParts(text: string): string[] {
  if (text.length <= PART_LENGTH) return [text];
  const cutsCharacter = (text.codePointAt(PART_LENGTH - 1) ?? 0) > 0xffff;
  const end = cutsCharacter ? PART_LENGTH - 1 : PART_LENGTH;
  return [text.slice(0, end), ...inParts(text.slice(end))];
}

const partKey = (key: string, index: number) => (index ? `${key}#${index}` : key);

/**
 * Records of one kind, each under a key of its own, so that writing or losing one never touches another.
 * A long one goes on under `<key>#1` and so forth.
 */
export function storedRecords<Value>(prefix: string, schema: z.ZodType<Value>) {
  const keys = async (start = '') =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix + start));

  async function removeAll(nameStart?: string) {
    await Promise.all((await keys(nameStart)).map((key) => AsyncStorage.removeItem(key)));
  }

  function parse(text: string) {
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      return undefined;
    }
  }

  return {
    /** A record that is damaged, or from a later release, comes with no value. */
    async readAll() {
      const stored = await keys();
      const parts = new Map(stored.length ? await AsyncStorage.multiGet(stored) : []);
      const textOf = (key: string, index = 0): string => {
        const part = parts.get(partKey(key, index));
        return part ? part + textOf(key, index + 1) : '';
      };
      return stored
        .filter((key) => !key.includes('#'))
        .map((key) => ({ name: key.slice(prefix.length), value: parse(textOf(key)) }));
    },
    has: async (name: string) => (await AsyncStorage.getItem(prefix + name)) !== null,
    async write(name: string, value: Value) {
      // First, so that a write that is cut short cannot join new parts to old ones.
      await removeAll(`${name}#`);
      for (const [index, part] of inParts(JSON.stringify(value)).entries())
        await AsyncStorage.setItem(partKey(prefix + name, index), part);
    },
    async remove(name: string) {
      await removeAll(`${name}#`);
      await AsyncStorage.removeItem(prefix + name);
    },
    removeAll,
  };
}
