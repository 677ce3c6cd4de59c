import { STREAM_HEARTBEAT_MS } from '@sales-dashboard/contract/protocol';
import { route, type Api } from '../http/route';
import { tooMany } from '../refusal';
import { Audience } from './audience';
import { EventStream } from './eventStream';

export const MAX_STREAMS_PER_USER = 250;

export async function eventsApi(api: Api): Promise<void> {
  const audiences = new Map<string, Audience>();
  const allStreams = (): EventStream[] => [...audiences.values()].flatMap(({ streams }) => [...streams]);
  const checkAll = (): void => audiences.forEach((audience) => void audience.check());

  function admit(stream: EventStream): void {
    const companyId = stream.caller.company.id;
    const audience = audiences.get(companyId) ?? new Audience(api.database, companyId);
    audiences.set(companyId, audience);
    audience.streams.add(stream);
    stream.output.once('close', () => {
      audience.streams.delete(stream);
      if (audience.streams.size === 0) audiences.delete(companyId);
    });
    void audience.check();
  }

  await api.database.watch((companyId) =>
    companyId === null ? checkAll() : void audiences.get(companyId)?.check(),
  );
  // A session can end with no write to its company.
  const rechecking = setInterval(checkAll, STREAM_HEARTBEAT_MS).unref();
  api.addHook('preClose', async () => {
    clearInterval(rechecking);
    allStreams().forEach(({ output }) => output.end());
  });

  route(
    api,
    'GET /events',
    async ({ database, session, company, request, reply }) => {
      const open = allStreams().filter(({ caller }) => caller.session.userId === session.userId);
      if (open.length >= MAX_STREAMS_PER_USER) throw tooMany('Too many open event streams', 30_000);

      const lastSeen = Number(request.headers['last-event-id']);
      const stream = new EventStream(
        database,
        { session, company },
        Number.isSafeInteger(lastSeen) ? lastSeen : null,
      );
      admit(stream);
      await reply
        .type('text/event-stream')
        .headers({ 'x-accel-buffering': 'no', connection: 'close' })
        .send(stream.output);
    },
    { exposeHeadRoute: false },
  );
}
