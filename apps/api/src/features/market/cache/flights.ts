/** Work under way, by key, so that whoever needs the same key waits for it and does not repeat it. */
export function createFlights() {
  const flights = new Map<string, Promise<unknown>>();
  return {
    has: (key: string) => flights.has(key),
    add(keys: string[], work: Promise<unknown>) {
      const forget = () => keys.forEach((key) => flights.get(key) === work && flights.delete(key));
      for (const key of keys) flights.set(key, work);
      work.then(forget, forget);
    },
    landed: (keys: string[]) => Promise.all(new Set(keys.map((key) => flights.get(key)))),
  };
}
