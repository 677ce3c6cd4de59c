import { PassThrough } from 'node:stream';
import { DATA_CHANGED, STREAM_HEARTBEAT_MS } from '@sales-dashboard/contract/protocol';
import { administeredCompany } from '../auth';
import type { Database } from '../db/database';
import type { Callers } from '../http/route';
import { eventsBetween } from '../notifications';
import { notePresence } from '../team';

/** iOS holds back the first bytes of a reply until it has enough to guess their type. */
const OPENING = `:${' '.repeat(1024)}\n\n`;

/** One phone's view of one company. An event's id is the company's version. */
export class EventStream {
  readonly output = new PassThrough();
  private checking = false;
  private checkAgain = false;
  /** Notifications up to this version are old news. A fresh connection is told of no earlier ones. */
  private notifiedUpTo: number;

  /** `version` is the last that the phone has seen; null sends it one event at once. */
  constructor(
    private readonly database: Database,
    readonly caller: Callers['admin'],
    private version: number | null,
  ) {
    this.notifiedUpTo = version ?? caller.company.version;
    const heartbeat = setInterval(() => {
      this.send(':\n\n');
      this.showPresence();
      void this.check();
    }, STREAM_HEARTBEAT_MS);
    this.output.once('close', () => clearInterval(heartbeat));
    this.send(OPENING);
    this.showPresence();
  }

  /** Sends what is new. Calls made meanwhile become one more pass, so the last change is never missed. */
  async check(): Promise<void> {
    this.checkAgain = true;
    if (this.checking) return;
    this.checking = true;
    try {
      while (this.checkAgain && this.output.writable) {
        this.checkAgain = false;
        await this.sendNews();
      }
    } catch {
      // Access has ended or the database is away. The app reconnects and learns which.
      this.output.end();
    } finally {
      this.checking = false;
    }
  }

  private async sendNews(): Promise<void> {
    const { session, company } = this.caller;
    const { version } = await administeredCompany(this.database.query, session, company.id);
    if (version === this.version) return;
    const raised = await eventsBetween(this.database.query, company.id, this.notifiedUpTo, version);
    this.version = this.notifiedUpTo = version;
    for (const { version: id, event } of [...raised, { version, event: DATA_CHANGED }]) {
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
