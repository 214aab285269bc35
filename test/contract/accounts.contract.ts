import { BACKENDS, type Backend } from './backends';
import {
  buildProblem,
  createClient,
  generateEmail,
  receiveCode,
  signIn,
  type Client,
} from './requests';

const UNAUTHORIZED = buildProblem(401, 'unauthorized');

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  let backend: Backend;
  let guest: Client;
  let email: string;

  beforeAll(async () => {
    backend = await startBackend();
    guest = createClient(backend);
  });
  beforeEach(() => {
    email = generateEmail();
  });
  afterAll(() => backend.stop());

  const verifyCode = (code: string) => guest.post('/v1/auth/sessions', { email, code });
  const refreshSession = (refreshToken: string) =>
    guest.post('/v1/auth/sessions/refresh', { refreshToken });
  const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

  it('answers a code request with 202 and no body', async () => {
    const response = await guest.post('/v1/auth/codes', { email, language: 'es' });

    expect(response).toMatchObject({ status: 202, body: '' });
  });

  it.each(['', 'player', 'player@example', 'a@example.com\nb@example.com', undefined])(
    'refuses the address %j',
    async (address) => {
      const response = await guest.post('/v1/auth/codes', { email: address });

      expect(response).toMatchObject(buildProblem(400, 'invalid_request', 'email'));
    },
  );

  it('refuses a second code within a minute, and says when to retry', async () => {
    await receiveCode(backend, email);

    const response = await guest.post('/v1/auth/codes', { email });

    expect(response).toMatchObject(buildProblem(429, 'rate_limited'));
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('exchanges the code for tokens, whatever the case and spacing of the address', async () => {
    const code = await receiveCode(backend, email);

    const { body } = await guest.post('/v1/auth/sessions', {
      email: ` ${email.toUpperCase()} `,
      code,
    });

    expect(body).toEqual({
      sessionToken: expect.stringMatching(/^[\da-f]{64}$/),
      refreshToken: expect.stringMatching(/^[\da-f]{64}$/),
      account: { id: expect.any(String), email },
    });
  });

  it('refuses a code that is not six digits', async () => {
    expect(await verifyCode('12345')).toMatchObject(buildProblem(400, 'invalid_request', 'code'));
  });

  it('refuses a wrong code', async () => {
    const code = await receiveCode(backend, email);

    expect(await verifyCode(getWrongCode(code))).toMatchObject(
      buildProblem(401, 'invalid_code', 'code'),
    );
  });

  it('refuses a reused code', async () => {
    const code = await receiveCode(backend, email);
    await verifyCode(code);

    expect(await verifyCode(code)).toMatchObject(buildProblem(401, 'invalid_code', 'code'));
  });

  it('refuses the right code at the sixth attempt', async () => {
    const code = await receiveCode(backend, email);
    await Promise.all(Array.from({ length: 5 }, () => verifyCode(getWrongCode(code))));

    expect(await verifyCode(code)).toMatchObject(buildProblem(401, 'too_many_attempts', 'code'));
  });

  it('keeps the token of one refresh valid after another', async () => {
    const { refreshToken, account } = await signIn(backend);
    const first = await refreshSession(refreshToken);

    const second = await refreshSession(refreshToken);

    expect(second.body).toMatchObject({ refreshToken, account });
    const response = await createClient(backend, first.body.sessionToken).get('/v1/coupons');
    expect(response.status).toBe(200);
  });

  it.each(['/v1/auth/sessions/current', '/v1/account'])(
    'revokes both tokens on DELETE %s',
    async (path) => {
      const { client, refreshToken } = await signIn(backend);

      expect((await client.delete(path)).status).toBe(204);

      expect(await client.get('/v1/coupons')).toMatchObject(UNAUTHORIZED);
      expect(await refreshSession(refreshToken)).toMatchObject(UNAUTHORIZED);
    },
  );

  it('refuses a guest on the session routes', async () => {
    expect(await guest.get('/v1/coupons')).toMatchObject(UNAUTHORIZED);
    expect(await guest.delete('/v1/account')).toMatchObject(UNAUTHORIZED);
  });
});
