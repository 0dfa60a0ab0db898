import { readEnvironment, storageEnvironmentSchema } from './configuration';
import { openDatabase } from './database/openDatabase';
import { buildPack } from './packs/buildPack';
import { checkPackDirectory } from './packs/checkPackDirectory';
import { publishPack } from './packs/publishPack';

async function publishDirectories(sourceDirectories: string[]): Promise<void> {
  if (sourceDirectories.length === 0) throw new Error('Usage: npm run server:publish -- <sourceDirectory>...');
  const environment = readEnvironment(storageEnvironmentSchema);
  const database = await openDatabase(environment.DATABASE_URL);
  try {
    const storage = { database, packDirectory: environment.PACK_DIRECTORY };
    const builtPacks = await Promise.all(sourceDirectories.map((sourceDirectory) => buildPack(sourceDirectory)));
    await checkPackDirectory(
      storage,
      builtPacks.map(({ id }) => id),
    );
    for (const pack of builtPacks) {
      const version = await publishPack(storage, pack);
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
