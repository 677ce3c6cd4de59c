import { administeringSessions } from '../auth';
import type { Database } from '../db/database';
import { eventsBetween } from '../notifications';
import type { EventStream } from './eventStream';

/** The open streams of one company. A change costs two queries, however many they are. */
export class Audience {
  readonly streams = new Set<EventStream>();
  private checking = false;
  private checkAgain = false;

  constructor(
    private readonly database: Database,
    private readonly companyId: string,
  ) {}

  /** Sends what is new. Calls made meanwhile become one more pass, so the last change is never missed. */
  async check(): Promise<void> {
    this.checkAgain = true;
    if (this.checking) return;
    this.checking = true;
    while (this.checkAgain && this.streams.size > 0) {
      this.checkAgain = false;
      const streams = [...this.streams];
      // The database is away. The app reconnects and learns so.
      await this.sendNews(streams).catch(() => streams.forEach(({ output }) => output.end()));
    }
    this.checking = false;
  }

  private async sendNews(streams: EventStream[]): Promise<void> {
    const { database, companyId } = this;
    const sessionIds = streams.map(({ caller }) => caller.session.id);
    const allowed = await administeringSessions(database, companyId, sessionIds);
    const allowedIds = new Set(allowed.map(({ id }) => id));
    const version = allowed[0]?.version ?? 0;

    const behind = [];
    for (const stream of streams) {
      if (!allowedIds.has(stream.caller.session.id)) stream.output.end();
      else if (stream.version !== version) behind.push(stream);
    }
    if (behind.length === 0) return;

    const oldest = Math.min(...behind.map(({ notifiedUpTo }) => notifiedUpTo));
    const raised = await eventsBetween(database.query, companyId, oldest, version);
    for (const stream of behind) stream.advance(version, raised);
  }
}
