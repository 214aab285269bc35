import { createBackend, createSignedInPhone, EMAIL } from '../../../test/sync/TestPhone';

let backend;
let phone;

beforeEach(async () => {
  backend = createBackend();
  phone = await createSignedInPhone(backend);
});

const getHeaders = () => phone.runtime.sessions.authorize(async (headers) => headers);

test('a restart keeps the user signed in', async () => {
  await phone.restart();
  await phone.save('After restart');
  await phone.sync();

  expect(phone.session).toMatchObject({ status: 'signedIn', account: { email: EMAIL } });
  expect(backend.listNames()).toEqual(['After restart']);
});

test('the session token is never written to storage', async () => {
  const tokens = [(await getHeaders()).Authorization];
  await phone.restart();
  await phone.save('Saved');
  await phone.sync();
  tokens.push((await getHeaders()).Authorization);

  const { storage, secureStorage } = phone.device.services;
  const storedText = JSON.stringify([...storage.values, ...secureStorage.values]);
  for (const token of tokens) expect(storedText).not.toContain(token.replace('Bearer ', ''));
});

test("an offline launch shows the account's coupons", async () => {
  await phone.save('Archived');
  await phone.goOffline();
  await phone.restart();

  expect(await phone.listNames()).toEqual(['Archived']);
});

test('a lost response to the token exchange signs nobody out', async () => {
  phone.loseNextResponse('POST');
  await phone.restart();
  await phone.sync();
  await phone.goOnline();

  expect(phone.session.status).toBe('signedIn');
  expect(phone.runtime.scheduler.store.getState().status).toBe('idle');
});

test('a 5xx signs nobody out', async () => {
  phone.device.handleRequest = async () => Response.json({ code: 'unavailable' }, { status: 503 });
  await phone.restart();
  await phone.sync();

  expect(phone.session.status).toBe('signedIn');
});

test('a 401 returns to guest mode, also after a restart', async () => {
  backend.api.accounts.revokeSessions(EMAIL);
  await phone.sync();
  expect(phone.session).toEqual({ status: 'guest', account: null, expiredEmail: EMAIL });

  await phone.restart();
  expect(phone.session.status).toBe('guest');
});

test('a dropped session token is replaced while the refresh token holds', async () => {
  phone.device.handleRequest = jest
    .fn(phone.device.handleRequest)
    .mockResolvedValueOnce(Response.json({ code: 'unauthorized' }, { status: 401 }));
  await phone.save('Saved');
  await phone.sync();

  expect(backend.listNames()).toEqual(['Saved']);
});

test('parallel calls share one token exchange', async () => {
  phone.device.requests = [];
  await phone.restart();
  await Promise.all([getHeaders(), getHeaders(), phone.sync()]);

  expect(phone.device.requests.filter((request) => request.endsWith('/refresh'))).toHaveLength(1);
});

test('signing out revokes the session on the server', async () => {
  const headers = await getHeaders();
  const isRevoked = new Promise((resolve) => {
    phone.device.handleRequest = (request) => backend.api.fetch(request).finally(resolve);
  });
  await phone.runtime.sessions.signOut();
  await isRevoked;

  expect((await phone.api.GET('/v1/coupons', { headers })).response.status).toBe(401);
});

test('a failed keychain read is repeated, and the session resumes', async () => {
  const { secureStorage } = phone.device.services;
  jest.spyOn(secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));
  await phone.restart();
  expect(phone.session.status).toBe('guest');

  await phone.runtime.sessions.restore();
  expect(phone.session.status).toBe('signedIn');
});
