import { route, type Api } from '../http/route';
import { tooMany } from '../refusal';
import { EventStream } from './eventStream';

export const MAX_STREAMS_PER_USER = 250;

export async function eventsApi(api: Api): Promise<void> {
  const streams = new Set<EventStream>();

  await api.database.watch((companyId) => {
    for (const stream of streams) {
      if (companyId === null || companyId === stream.caller.company.id) void stream.check();
    }
  });
  api.addHook('preClose', async () => streams.forEach((stream) => stream.output.end()));

  route(
    api,
    'GET /events',
    async ({ database, session, company, request, reply }) => {
      const open = [...streams].filter(({ caller }) => caller.session.userId === session.userId);
      if (open.length >= MAX_STREAMS_PER_USER) throw tooMany('Too many open event streams', 30_000);

      const lastSeen = Number(request.headers['last-event-id']);
      const stream = new EventStream(
        database,
        { session, company },
        Number.isSafeInteger(lastSeen) ? lastSeen : null,
      );
      streams.add(stream);
      stream.output.once('close', () => streams.delete(stream));
      void stream.check();
      await reply
        .type('text/event-stream')
        .headers({ 'x-accel-buffering': 'no', connection: 'close' })
        .send(stream.output);
    },
    { exposeHeadRoute: false },
  );
}
