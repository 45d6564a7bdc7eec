import type { RunEvent } from '@wontak/contracts/conversations';
import type { FactSheet } from '@wontak/contracts/facts';
import type { EventSink } from '../../http/event-stream';
import { sheetJson } from './sheet/sheet-json';

type Heading = Omit<Extract<RunEvent, { type: 'started' }>, keyof FactSheet>;

/** The first event of every conversation, with the sheet as it was already written out. */
export function sendStarted(
  sink: Pick<EventSink<RunEvent>, 'sendJson'>,
  conversationId: string,
  sheet: FactSheet,
) {
  const heading: Heading = { type: 'started', conversationId };
  sink.sendJson(heading.type, `${JSON.stringify(heading).slice(0, -1)},${sheetJson(sheet).slice(1)}`);
}
