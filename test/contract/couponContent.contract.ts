import { randomUUID } from 'node:crypto';

import { buildFinalResult, buildPrizes } from '../../dev/sample-data/results';
import { BACKENDS } from './backends';
import {
  BEFORE_CLOSING,
  buildContent,
  buildPicks,
  CLOSING_TIME,
  createCoupon,
  publishMatchday,
  putCoupon,
  setUpCouponSuite,
} from './coupons';
import { buildProblem } from './requests';

const HOME_WINS = '1'.repeat(14);
const EIGHT_TRIPLES = buildPicks(...Array(8).fill('1X2'));

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  const suite = setUpCouponSuite(startBackend);
  const putNewCoupon = (overrides: object) => putCoupon(suite.client, randomUUID(), overrides);

  it('answers with the content, bet count, cost, status and revision', async () => {
    const id = randomUUID();
    const overrides = {
      name: '<b>"Peña"</b>\n',
      mode: 'multiple',
      picks: buildPicks('1X', 'X2', '1X2'),
    };

    const { body } = await putCoupon(suite.client, id, overrides);

    expect(body).toEqual({
      ...buildContent(overrides),
      id,
      betCount: 12,
      costCents: 900,
      status: 'saved',
      revision: 1,
    });
  });

  it('answers with times in UTC', async () => {
    const coupon = await createCoupon(suite.client, { updatedAt: '2020-11-21T13:00:00.000+01:00' });

    expect(coupon.updatedAt).toBe('2020-11-21T12:00:00Z');
  });

  it('stores a multiple of one bet as a single', async () => {
    expect(await createCoupon(suite.client, { mode: 'multiple' })).toMatchObject({
      mode: 'single',
    });
  });

  it('prices a reduced coupon by its columns, although its picks exceed the bet limit', async () => {
    const columns = [HOME_WINS, 'X2X2X2X2111111'];

    const coupon = await createCoupon(suite.client, {
      mode: 'multiple',
      picks: EIGHT_TRIPLES,
      columns,
    });

    expect(coupon).toMatchObject({ columns, betCount: 2, costCents: 150 });
  });

  it('counts a repeated column as another bet', async () => {
    const coupon = await createCoupon(suite.client, {
      mode: 'multiple',
      columns: [HOME_WINS, HOME_WINS],
    });

    expect(coupon).toMatchObject({ mode: 'multiple', betCount: 2 });
  });

  it('counts the name in characters, not in bytes or UTF-16 units', async () => {
    expect((await putNewCoupon({ name: '🏆'.repeat(60) })).status).toBe(200);
  });

  it.each([
    ['picks', { picks: EIGHT_TRIPLES }],
    ['columns', { columns: Array(5001).fill(HOME_WINS) }],
  ])('refuses %s above the bet limit', async (field, overrides) => {
    const response = await putNewCoupon({ mode: 'multiple', ...overrides });

    expect(response).toMatchObject(buildProblem(400, 'bet_limit_exceeded', field));
  });

  it.each([
    ['13 rows', 'picks', { picks: buildPicks().slice(1) }],
    ['an empty row', 'picks[1]', { picks: buildPicks('1', '') }],
    ['signs out of order', 'picks[0]', { mode: 'multiple', picks: buildPicks('X1') }],
    ['a single with a double', 'mode', { picks: buildPicks('1X') }],
    ['a single with two columns', 'mode', { columns: [HOME_WINS, HOME_WINS] }],
    ['a Pleno of 3 goals', 'pleno.away', { pleno: { home: '0', away: '3' } }],
    ['no Pleno', 'pleno', { pleno: undefined }],
    ['an empty list of columns', 'columns', { columns: [] }],
    ['a short column', 'columns[0]', { columns: ['1'] }],
    ['a column outside the picks', 'columns[0]', { columns: ['2'.repeat(14)] }],
    ['a name of 61 characters', 'name', { name: 'a'.repeat(61) }],
    ['NUL in the name', 'name', { name: '\0' }],
    ['a time without an offset', 'updatedAt', { updatedAt: '2020-11-21T12:00:00' }],
    ['no base revision', 'baseRevision', { baseRevision: undefined }],
  ])('refuses %s', async (_description, field, overrides) => {
    expect(await putNewCoupon(overrides)).toMatchObject(
      buildProblem(400, 'invalid_request', field),
    );
  });

  it('refuses an id that is not a UUID', async () => {
    expect(await putCoupon(suite.client, '1')).toMatchObject(
      buildProblem(400, 'invalid_request', 'id'),
    );
  });

  it('refuses an unknown matchday', async () => {
    const response = await putNewCoupon({ matchdayId: '2026-27-99' });

    expect(response).toMatchObject(buildProblem(404, 'matchday_not_found', 'matchdayId'));
  });

  it('refuses a coupon dated at the closing time', async () => {
    const response = await putNewCoupon({ updatedAt: CLOSING_TIME });

    expect(response).toMatchObject(buildProblem(409, 'matchday_closed', 'updatedAt'));
  });

  it('settles a coupon when amounts are published, not at the scrutiny', async () => {
    const { admin } = suite.backend;
    const { id: matchdayId } = await publishMatchday(suite.backend, 24);
    const { id } = await createCoupon(suite.client, { matchdayId, boughtAt: BEFORE_CLOSING });
    for (let position = 1; position <= 15; position += 1) {
      await admin.setResult(matchdayId, position, buildFinalResult('1'));
    }
    const getStatus = async () => (await suite.client.get(`/v1/coupons/${id}`)).body.status;

    await admin.setPrizes(
      matchdayId,
      buildPrizes().map((prize) => ({ ...prize, prizePerWinnerCents: null })),
    );
    expect(await getStatus()).toBe('bought');
    await admin.setPrizes(matchdayId, buildPrizes());
    expect(await getStatus()).toBe('settled');
  });
});
