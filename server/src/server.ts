import { buildApi } from './app.ts';
import { openStore } from './db/store.ts';
import { scheduleJobs } from './jobs.ts';
import type { Services } from './services.ts';
import { OperatorError, type Settings } from './settings.ts';

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const store = await openStore(settings);
  const services: Services = { settings, store, now: () => new Date().toISOString() };
  const { app } = await buildApi(services);
  const stopJobs = scheduleJobs(services, app.log);

  async function close(): Promise<void> {
    await app.close();
    await stopJobs();
    await store.close();
  }

  try {
    return { url: await app.listen({ host: settings.host, port: settings.port }), close };
  } catch (error) {
    await close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new OperatorError(
      `Port ${settings.port} is in use. Stop what is using it, or set PORT to another.`,
    );
  }
}
