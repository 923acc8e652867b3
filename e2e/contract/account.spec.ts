import {createUniqueEmail} from '../support/accounts';
import {expect} from '../support/fixtures';
import {createClient, describeContract, PROFILE, test} from './fixtures';

const UNAUTHORIZED = {status: 401, data: {code: 'unauthorized'}};
const SETTINGS = {
  voiceEnabled: false,
  speechRate: 1.25,
  units: 'mi',
  language: 'de',
  updatedAt: '2025-03-14T12:00:00.001Z',
};

describeContract(() => {
  test('a code signs in once, whatever the case of the address', async ({
    server,
  }) => {
    const client = createClient(server);
    const email = createUniqueEmail();
    await client.post('/auth/code', {email: ` ${email.toUpperCase()} `});
    const body = {email, code: await server.getSignInCode(email)};

    expect(await client.post('/auth/verify', body)).toMatchObject({
      status: 200,
      data: {user: {email}},
    });
    expect(await client.post('/auth/verify', body)).toMatchObject({
      status: 400,
      data: {code: 'invalid_code'},
    });
  });

  test('a malformed address is refused', async ({server}) => {
    const response = await createClient(server).post('/auth/code', {
      email: 'alex',
    });

    expect(response).toMatchObject({
      status: 400,
      data: {code: 'invalid_email'},
    });
  });

  test('a private route needs a token', async ({server}) => {
    expect(await createClient(server).get('/sync/changes')).toMatchObject(
      UNAUTHORIZED,
    );
  });

  test('a refreshed token belongs to the same user', async ({
    server,
    client,
  }) => {
    const {data} = await client.post('/auth/refresh');

    expect(await createClient(server, data.token).get('/me')).toMatchObject({
      data: {id: client.userId, ...PROFILE},
    });
  });

  for (const path of ['/auth/session', '/me']) {
    test(`DELETE ${path} ends the session`, async ({client}) => {
      expect(await client.delete(path)).toMatchObject({status: 204});

      expect(await client.get('/me')).toMatchObject(UNAUTHORIZED);
    });
  }

  test('older settings do not replace newer ones', async ({client}) => {
    await client.put('/me/settings', SETTINGS);

    const {data} = await client.put('/me/settings', {
      ...SETTINGS,
      units: 'km',
      updatedAt: '2025-03-13T12:00:00.001Z',
    });

    expect(data).toEqual(SETTINGS);
  });

  test('changed settings arrive with the changes', async ({client}) => {
    const {cursor} = (await client.get('/sync/changes')).data;
    await client.put('/me/settings', SETTINGS);

    const {data} = await client.get('/sync/changes', {params: {cursor}});

    expect(data.user.settings).toEqual(SETTINGS);
  });
});
