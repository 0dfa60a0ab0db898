import { readEnvironment, storageEnvironmentSchema } from './configuration';
import { openDatabase } from './database/openDatabase';
import { buildPack } from './packs/buildPack';
import { publishPack } from './packs/publishPack';

async function publishDirectories(sourceDirectories: string[]): Promise<void> {
  if (sourceDirectories.length === 0) throw new Error('Usage: npm run server:publish -- <sourceDirectory>...');
  const environment = readEnvironment(storageEnvironmentSchema);
  const database = await openDatabase(environment.DATABASE_URL);
  try {
    for (const sourceDirectory of sourceDirectories) {
      const pack = await buildPack(sourceDirectory);
      const version = await publishPack({ database, packDirectory: environment.PACK_DIRECTORY }, pack);
      console.log(`${pack.id} is at version ${version}`);
    }
  } finally {
    await database.$client.end();
  }
}

publishDirectories(process.argv.slice(2)).catch((error: Error) => {
  console.error(String(error.cause ?? error));
  process.exitCode = 1;
});
