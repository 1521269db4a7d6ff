import { listMembers } from '@/lib/api';
import { dropConnection, respondWithError } from '@/testing/FakeServer';
import { advanceTime, TestPhone } from '@/testing/TestPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.start();
});

function sendRequest() {
  return listMembers({ client: phone.workspace.client });
}

function isSignedIn() {
  return phone.runtime.servers.getActiveServer().account !== null;
}

describe('an expired access token', () => {
  beforeEach(() => {
    phone.server.isAccessTokenExpired = true;
  });

  it('is refreshed once for ten concurrent requests', async () => {
    await Promise.all(Array.from({ length: 10 }, sendRequest));

    expect(phone.server.listRequests('POST', '/auth/token')).toHaveLength(1);
  });

  it('is refreshed again after the refresh response is lost', async () => {
    phone.server.intercept = async (request, forward) => {
      const response = await forward();
      return request.path === '/auth/token' ? dropConnection() : response;
    };
    await expect(sendRequest()).rejects.toThrow('server_unreachable');
    phone.server.setReachable(true);

    await expect(sendRequest()).resolves.toMatchObject({ status: 200 });
  });

  it.each([
    ['a server error', respondWithError(500, 'internal_error')],
    ['a 401 from a proxy', { status: 401, body: '<html>' }],
  ])('keeps the user signed in when the refresh gets %s', async (_name, response) => {
    phone.server.addRoute('POST /auth/token', () => response);

    await expect(sendRequest()).rejects.toThrow();

    expect(isSignedIn()).toBe(true);
  });

  it('signs the user out when the server refuses the refresh token', async () => {
    phone.server.addRoute('POST /auth/token', () => respondWithError(401, 'invalid_token'));

    await expect(sendRequest()).rejects.toThrow('invalid_token');

    expect(isSignedIn()).toBe(false);
  });
});

describe('the keychain', () => {
  it('is not needed for requests once the tokens are in memory', async () => {
    phone.device.secureStore.isLocked = true;

    await expect(sendRequest()).resolves.toMatchObject({ status: 200 });
  });

  it('does not sign the user out when it is locked at launch', async () => {
    phone.device.secureStore.isLocked = true;
    await phone.restart();

    await expect(sendRequest()).rejects.toThrow('locked');

    expect(isSignedIn()).toBe(true);
  });

  it('receives tokens that were rotated while it was locked', async () => {
    phone.device.secureStore.isLocked = true;
    phone.server.isAccessTokenExpired = true;
    await sendRequest();
    phone.device.secureStore.isLocked = false;

    await sendRequest();

    expect([...phone.device.secureStore.items.values()]).toEqual([
      expect.stringContaining('refresh-1'),
    ]);
  });
});

it('revokes the refresh token on sign-out', async () => {
  await phone.workspace.auth.signOut();
  await advanceTime();

  expect(phone.server.listRequests('POST', '/auth/revoke')).toMatchObject([
    { body: { refreshToken: 'refresh-0' } },
  ]);
});
