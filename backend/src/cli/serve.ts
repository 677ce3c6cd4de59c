import { once } from 'node:events';
import type { Command } from 'commander';
import { withDatabase } from './withDatabase';

export function serveCommand(program: Command): void {
  program
    .command('serve')
    .description('serve the API and the web app')
    .action(() =>
      withDatabase(async (database) => {
        const [{ buildServer }, { readSettings }] = await Promise.all([
          import('../server'),
          import('../settings'),
        ]);
        const settings = readSettings();
        const app = await buildServer(database, settings);
        try {
          const stopped = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
          console.log(`Listening at ${await app.listen({ port: settings.port, host: settings.host })}`);
          await stopped;
        } finally {
          await app.close();
        }
      }),
    );
}
