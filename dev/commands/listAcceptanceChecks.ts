// Lists the tests named `acceptance check N: …`, and fails if a check has none.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../stack/directories';
import { runMain, SetupError } from '../stack/setupError';

const CHECK_COUNT = 11;
const TEST_DIRECTORIES = ['src', 'test', 'e2e'];
const TEST_FILE = /\.(test|spec)\.tsx?$/;
const CHECK_DECLARATION = /\b(?:test|it)\(\s*(['"`])acceptance check (\d+): (.+?)\1/g;

interface AcceptanceTest {
  number: number;
  title: string;
  file: string;
}

function findAcceptanceTests(directory: string): AcceptanceTest[] {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((name) => TEST_FILE.test(name))
    .flatMap((name) => {
      const file = path.join(directory, name);
      const source = readFileSync(path.join(PROJECT_DIRECTORY, file), 'utf8');
      return [...source.matchAll(CHECK_DECLARATION)].map(([, , number, title = '']) => ({
        number: Number(number),
        title,
        file,
      }));
    });
}

runMain(async () => {
  const tests = TEST_DIRECTORIES.flatMap(findAcceptanceTests);
  const missingNumbers: number[] = [];
  for (let number = 1; number <= CHECK_COUNT; number += 1) {
    const matchingTests = tests.filter((test) => test.number === number);
    if (matchingTests.length === 0) missingNumbers.push(number);
    for (const { title, file } of matchingTests) {
      console.log(`${String(number).padStart(2)}. ${title} (${file})`);
    }
  }
  if (missingNumbers.length > 0) {
    throw new SetupError(`No test is named for acceptance check ${missingNumbers.join(', ')}.`);
  }
});
