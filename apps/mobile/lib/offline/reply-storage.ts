import type { PersistConfig } from 'redux-persist';
import { storedRecords } from './records';
import { mostNeededFirst, SavedReply, type Replies } from './replies';
import { takingTurns } from './taking-turns';

const records = storedRecords('wontak.reply:', SavedReply);
const inTurn = takingTurns();

/** The state as it was last handed over, to tell which replies have changed. */
let known: Replies = {};

/** On a full disk, gives up these replies, from the last, until the write succeeds. */
async function writeAtCostOf(spare: [string, SavedReply][], write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (error) {
    const [key] = spare.at(-1) ?? [];
    if (!key) throw error;
    await records.remove(key);
    await writeAtCostOf(spare.slice(0, -1), write);
  }
}

/** For what cannot be fetched again, and so matters more than any reply. */
export const writeMakingRoom = (write: () => Promise<void>) =>
  inTurn(() => writeAtCostOf(mostNeededFirst(known), write));

export const removeStoredReplies = () => inTurn(() => records.removeAll());

async function readReplies() {
  known = {};
  for (const { name, value } of await records.readAll()) {
    if (value) known[name] = value;
    else await records.remove(name);
  }
  return known;
}

async function writeChanges({ _persist, ...replies }: Replies) {
  const before = known;
  known = replies;
  for (const key of Object.keys(before)) if (!replies[key]) await records.remove(key);

  const ranked = mostNeededFirst(replies);
  for (const [rank, [key, reply]] of ranked.entries()) {
    if (reply === before[key]) continue;
    // An older copy left in its place could show what has since been changed or deleted.
    await writeAtCostOf(ranked.slice(rank + 1), () => records.write(key, reply)).catch(() =>
      records.remove(key),
    );
  }
}

/** redux-persist would keep all replies in one value. This storage takes them unserialised, and splits them. */
export const replyPersistence: PersistConfig<Replies> & { deserialize: false } = {
  key: 'replies',
  timeout: 0,
  serialize: false,
  deserialize: false,
  storage: {
    getItem: () => inTurn(readReplies),
    setItem: (_key: string, replies: Replies) => inTurn(() => writeChanges(replies)),
    removeItem: removeStoredReplies,
  },
};
