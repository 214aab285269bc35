// Usage: npm run test:real-data -- DIRECTORY [PLAYWRIGHT OPTIONS]
import { existsSync } from 'node:fs';
import path from 'node:path';

import { runPlaywright } from '../stack/playwright';
import { runMain, SetupError } from '../stack/setupError';

const REQUIRED_ENTRIES = ['matchdays.jsonl', 'selae', 'football_data'];

runMain(async () => {
  const [directory, ...playwrightArgs] = process.argv.slice(2);
  if (!directory || !REQUIRED_ENTRIES.every((name) => existsSync(path.join(directory, name)))) {
    throw new SetupError(
      `Run npm run test:real-data -- DIRECTORY, where DIRECTORY holds ${REQUIRED_ENTRIES.join(', ')}.`,
    );
  }
  runPlaywright([...playwrightArgs, '--project', 'real-data'], {
    QUINCE_REAL_DATA_DIRECTORY: path.resolve(directory),
  });
});
