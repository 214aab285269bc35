import { readdirSync } from 'node:fs';

import { expect, test } from '../support/fixtures';
import { readRealMatchdays, resolveDataPath } from './realData';
import { readSelaeFile, STAGE_FILES } from './selaeFiles';

const getOutcome = ({ matches, prizes }) => ({
  results: matches.map(({ state, homeGoals, awayGoals, resultSign, resultPleno }) => ({
    state,
    homeGoals,
    awayGoals,
    resultSign,
    resultPleno,
  })),
  prizes,
});

test('imports every SELAE file, with the results and prizes of matchdays.jsonl', async ({
  admin,
}) => {
  for (const name of readdirSync(resolveDataPath('selae'))) {
    await admin.importFile('selae', readSelaeFile(name));
  }

  const matchdays = await admin.listMatchdays();
  expect(matchdays.map(({ number }) => number)).toEqual([
    26, 25, 24, 23, 22, 21, 20, 14, 13, 12, 11,
  ]);
  const realSeason = readRealMatchdays().filter(({ season }) => season === '2026-27');
  for (const number of [11, 12, 20, 21, 22, 23]) {
    const real = realSeason.find((matchday) => matchday.number === number);
    expect(matchdays.find((matchday) => matchday.number === number)).toMatchObject({
      prizes: real.prizes,
      matches: real.matches.map(({ resultSign, resultPleno }) =>
        resultPleno ? { resultPleno } : { resultSign },
      ),
    });
  }
});

test('importing a stage twice, or an earlier stage later, changes no result or prize', async ({
  admin,
}) => {
  for (const [index, stageFile] of STAGE_FILES.entries()) {
    await admin.importFile('selae', readSelaeFile(stageFile));
    const expected = getOutcome(await admin.getMatchday('2026-27-23'));

    for (const repeatedFile of STAGE_FILES.slice(0, index + 1).reverse()) {
      await admin.importFile('selae', readSelaeFile(repeatedFile));

      const actual = getOutcome(await admin.getMatchday('2026-27-23'));
      expect(actual, `${repeatedFile} after ${stageFile}`).toEqual(expected);
    }
  }
});
