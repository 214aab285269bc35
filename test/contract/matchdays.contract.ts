import { DAY_MS } from '@/shared/time/clock';

import type { Matchday } from '../../dev/api/types';
import { buildPublication, type PublicationOptions } from '../../dev/sample-data/publication';
import { buildFinalResult, buildPrizes } from '../../dev/sample-data/results';
import { waitUntil } from '../../dev/stack/waitUntil';
import { BACKENDS, type Backend } from './backends';
import { buildProblem, createClient, type Client } from './requests';

const MATCHDAY_ID = '2026-27-23';
const LIVE_SCORE = { state: 'live', homeGoals: 1, awayGoals: 0 } as const;

const listIds = (matchdays: Matchday[]) => matchdays.map(({ id }) => id);

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  let backend: Backend;
  let client: Client;

  beforeEach(async () => {
    backend = await startBackend();
    client = createClient(backend);
  });
  afterEach(() => backend.stop());

  async function publishMatchday(daysToClosing: number, options: Partial<PublicationOptions> = {}) {
    const closingTime = Date.now() + daysToClosing * DAY_MS;
    return backend.admin.publishMatchday(buildPublication({ closingTime, ...options }));
  }

  async function finishMatches(id: string) {
    for (let position = 1; position <= 15; position += 1) {
      await backend.admin.setResult(id, position, buildFinalResult('X'));
    }
  }

  const getMatchday = async () => (await client.get(`/v1/matchdays/${MATCHDAY_ID}`)).body;

  it('has no current matchday before one is published, and sends its clock', async () => {
    const { body, headers } = await client.get('/v1/matchdays/current');

    expect(body).toEqual({ matchdays: [] });
    expect(Date.parse(headers.get('Date') ?? '')).not.toBeNaN();
  });

  it('answers 404 for an unknown matchday', async () => {
    expect(await client.get(`/v1/matchdays/${MATCHDAY_ID}`)).toMatchObject(
      buildProblem(404, 'not_found'),
    );
  });

  it('sends every field of a published matchday, with null for the unknown ones', async () => {
    const publication = buildPublication({ closingTime: Date.parse('2099-11-21T13:00:00.500Z') });
    await backend.admin.publishMatchday(publication);

    expect(await getMatchday()).toEqual({
      ...publication,
      id: MATCHDAY_ID,
      status: 'open',
      revision: 1,
      syncEpoch: expect.any(String),
      opensAt: null,
      publishedAt: expect.any(String),
      prizes: [],
      matches: publication.matches.map(({ position, homeTeam, awayTeam, kickoff }) => ({
        id: `${MATCHDAY_ID}-${position}`,
        position,
        homeTeam,
        awayTeam,
        kickoff,
        replacedAt: null,
        state: 'scheduled',
        homeGoals: null,
        awayGoals: null,
        resultSign: null,
        resultPleno: null,
      })),
    });
  });

  it('derives the status from the times, results and prizes', async () => {
    const steps = {
      upcoming: () => publishMatchday(2, { opensAt: new Date(Date.now() + DAY_MS).toISOString() }),
      open: () => publishMatchday(2),
      closed: () => publishMatchday(-1),
      live: () => backend.admin.setResult(MATCHDAY_ID, 1, LIVE_SCORE),
      finished: () => finishMatches(MATCHDAY_ID),
      scrutinised: () => backend.admin.setPrizes(MATCHDAY_ID, buildPrizes()),
    };

    for (const [expectedStatus, runStep] of Object.entries(steps)) {
      await runStep();
      expect((await getMatchday()).status).toBe(expectedStatus);
    }
  });

  it('decides a row from a final score or a drawn sign, and not from a live score', async () => {
    await publishMatchday(-1);
    await backend.admin.setResult(MATCHDAY_ID, 1, LIVE_SCORE);
    await backend.admin.setResult(MATCHDAY_ID, 2, { state: 'void', resultSign: '2' });
    await backend.admin.setResult(MATCHDAY_ID, 15, {
      state: 'finished',
      homeGoals: 4,
      awayGoals: 2,
    });

    const { matches } = await getMatchday();

    expect([matches[0], matches[1], matches[14]]).toMatchObject([
      { resultSign: null },
      { resultSign: '2', resultPleno: null },
      { resultSign: '1', resultPleno: { home: 'M', away: '2' } },
    ]);
  });

  it('lists as current the latest finished matchday, then those in play and on sale', async () => {
    await finishMatches((await publishMatchday(-14, { number: 20 })).id);
    await finishMatches((await publishMatchday(-7, { number: 21 })).id);
    await publishMatchday(6, { number: 23 });
    await publishMatchday(-1, { number: 22 });

    const { body } = await client.get('/v1/matchdays/current');

    expect(listIds(body.matchdays)).toEqual(['2026-27-21', '2026-27-22', '2026-27-23']);
  });

  it('pages one season, newest first, and names all seasons', async () => {
    await publishMatchday(-300, { season: '2025-26', number: 1 });
    await publishMatchday(-7, { number: 1 });
    await publishMatchday(-1, { number: 2 });
    const path = '/v1/matchdays?season=2026-27&limit=1';

    const { body: firstPage } = await client.get(path);
    const { body: lastPage } = await client.get(
      `${path}&cursor=${encodeURIComponent(firstPage.nextCursor)}`,
    );

    expect(listIds([...firstPage.matchdays, ...lastPage.matchdays])).toEqual([
      '2026-27-2',
      '2026-27-1',
    ]);
    expect(lastPage).toMatchObject({ nextCursor: null, seasons: ['2026-27', '2025-26'] });
  });

  it('sends a changed matchday, whole, to the live socket', async () => {
    await publishMatchday(-1);
    const messages: Matchday[] = [];
    await backend.connectLiveSocket((text) => messages.push(JSON.parse(text)));

    await backend.admin.setResult(MATCHDAY_ID, 1, LIVE_SCORE);

    const message = await waitUntil('revision 2', () =>
      messages.find(({ revision }) => revision === 2),
    );
    expect(message).toEqual(await getMatchday());
  });
});
