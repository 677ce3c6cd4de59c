import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { FILE_TOO_LARGE, MAX_IMPORT_BYTES } from '@sales-dashboard/contract/importChoices';
import { importChoices, type ImportChoices } from '@sales-dashboard/contract/routes/imports';
import { checked } from '../checks';
import { route, type Api, type Call } from '../http/route';
import { invalid, Refusal, tooMany } from '../refusal';
import { checkFile, type FileJob } from './checkFile';
import { finishInBackground } from './jobs/background';
import { listImports, startUndo, toPastImport } from './jobs/pastImports';
import { BATCH_SIZES, stageImport } from './jobs/staging';
import { badFile } from './stops';
import { whyStopped } from './wording';

export const MAX_FILES_AT_ONCE = 4;
const FILE_TYPE = 'application/octet-stream';

function readChoices(json = '{}'): ImportChoices {
  try {
    return checked(importChoices, JSON.parse(json));
  } catch (error) {
    throw error instanceof Refusal ? error : invalid({ choices: 'Give a JSON object' });
  }
}

function tooLarge(): Refusal {
  return new Refusal(413, { code: 'too_large', message: FILE_TOO_LARGE }, { connection: 'close' });
}

async function* limited(bytes: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let size = 0;
  for await (const chunk of bytes) {
    if ((size += chunk.length) > MAX_IMPORT_BYTES) throw tooLarge();
    yield chunk;
  }
}

function importRoutes(api: Api): void {
  const background = finishInBackground(api);
  let filesOpen = 0;

  /** The upload is on disk only while `work` reads it. */
  async function withUpload<T>(call: Call<'POST /imports'>, work: (job: FileJob) => Promise<T>): Promise<T> {
    const { database, company, query, request, reply } = call;
    const choices = readChoices(query.choices);
    if (!(request.body instanceof Readable))
      throw badFile(`Send the file as the body, with the type ${FILE_TYPE}.`);
    if (Number(request.headers['content-length']) > MAX_IMPORT_BYTES) throw tooLarge();
    if (filesOpen >= MAX_FILES_AT_ONCE) throw tooMany('Other files are being read. Try again soon.', 10_000);

    const stopped = new AbortController();
    const stop = (): void =>
      stopped.abort(new Refusal(503, { code: 'stopped', message: 'Send the file again' }));
    reply.raw.once('close', stop);
    background.signal.addEventListener('abort', stop);
    filesOpen++;
    let folder: string | undefined;
    try {
      folder = await mkdtemp(join(tmpdir(), 'sales-import-'));
      const file = { path: join(folder, 'upload'), name: query.name };
      await pipeline(limited(request.body), createWriteStream(file.path), { signal: stopped.signal });
      return await work({ database, company, file, choices, signal: stopped.signal });
    } finally {
      filesOpen--;
      background.signal.removeEventListener('abort', stop);
      if (folder) await rm(folder, { recursive: true, force: true });
    }
  }

  api.addContentTypeParser(FILE_TYPE, (_request, bytes, done) => done(null, bytes));

  route(api, 'POST /imports/check', (call) => withUpload(call, checkFile));

  route(api, 'POST /imports', async (call) => {
    const { check, accepted } = await withUpload(call, (job) => stageImport(job, BATCH_SIZES.server));
    if (check.verdict !== 'good') throw badFile(whyStopped(check));
    background.wake();
    return { summary: check.summary, import: accepted && toPastImport(accepted) };
  });

  route(api, 'GET /imports', ({ database, company, query }) =>
    listImports(database.query, company.id, query.cursor),
  );

  route(api, 'POST /imports/:id/undo', async ({ database, company, params }) => {
    const row = await startUndo(database, company.id, params.id);
    background.wake();
    return toPastImport(row);
  });
}

export async function importsApi(api: Api): Promise<void> {
  // In a scope of their own, so that no other route takes a file for its body.
  await api.register(async (scope) => importRoutes(scope));
}
