import {DEV_DATABASE_URL, ensureDevDatabase} from './server/databases';
import {startDevServer} from './server/startDevServer';

const DEFAULT_PORT = 3000;

async function main(): Promise<void> {
  try {
    await ensureDevDatabase();
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    console.log(
      `PostgreSQL is not available at DATABASE_URL (${message || code}), so the app runs offline.`,
    );
    return;
  }
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const {url} = await startDevServer(DEV_DATABASE_URL, port);
  console.log(`Dev server: ${url}`);
}

main().catch(error => {
  console.error(error);
  process.exit(1);
});
