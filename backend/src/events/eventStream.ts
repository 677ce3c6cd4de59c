import { PassThrough } from 'node:stream';
import { DATA_CHANGED, STREAM_HEARTBEAT_MS } from '@sales-dashboard/contract/protocol';
import type { Database } from '../db/database';
import type { Callers } from '../http/route';
import type { RaisedEvent } from '../notifications';
import { notePresence } from '../team';

/** iOS holds back the first bytes of a reply until it has enough to guess their type. */
const OPENING = `:${' '.repeat(1024)}\n\n`;

/** One phone's view of one company. An event's id is the company's version. */
export class EventStream {
  readonly output = new PassThrough();
  /** Notifications up to this version are old news. A fresh connection is told of no earlier ones. */
  notifiedUpTo: number;

  /** `version` is the last that the phone has seen; null sends it one event at once. */
  constructor(
    private readonly database: Database,
    readonly caller: Callers['admin'],
    public version: number | null,
  ) {
    this.notifiedUpTo = version ?? caller.company.version;
    const heartbeat = setInterval(() => {
      this.send(':\n\n');
      this.showPresence();
    }, STREAM_HEARTBEAT_MS);
    this.output.once('close', () => clearInterval(heartbeat));
    this.send(OPENING);
    this.showPresence();
  }

  /** Tells the phone of this version, and of those of `raised` that it has not had. */
  advance(version: number, raised: readonly RaisedEvent[]): void {
    const news = raised.filter((each) => each.version > this.notifiedUpTo);
    this.version = this.notifiedUpTo = version;
    for (const { version: id, event } of [...news, { version, event: DATA_CHANGED }]) {
      this.send(`id: ${id}\ndata: ${JSON.stringify(event)}\n\n`);
    }
  }

  private showPresence(): void {
    const { session, company } = this.caller;
    // The next heartbeat tries again. A stream is worth keeping even while nothing can be written.
    notePresence(this.database.query, company.id, session.userId).catch(() => undefined);
  }

  private send(text: string): void {
    // A phone that has stopped reading is dropped, not buffered for.
    if (this.output.writable && !this.output.write(text)) this.output.destroy();
  }
}
