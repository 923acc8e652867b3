import {randomUUID} from 'node:crypto';
import dayjs from 'dayjs';
import {expect} from '../support/fixtures';
import {createUserClient, describeContract, PROFILE, test} from './fixtures';

/** Returns a venue at a random position in Montana, away from other tests' data. */
function buildVenue() {
  return {
    name: 'Contract Cue Club',
    address: '1 Main Street',
    country: 'US',
    lat: 46 + Math.random() * 2,
    lng: -111 + Math.random() * 5,
  };
}

describeContract(() => {
  test('an added venue is found nearby', async ({client}) => {
    const {data: venue} = await client.post('/venues', buildVenue());

    const {data} = await client.get('/venues', {
      params: {lat: venue.lat, lng: venue.lng, radius: 5},
    });

    expect(data.venues[0]).toMatchObject({id: venue.id, distanceKm: 0});
  });

  test('a likely duplicate needs allowDuplicate', async ({client}) => {
    const venue = buildVenue();
    const {id} = (await client.post('/venues', venue)).data;

    expect(await client.post('/venues', venue)).toMatchObject({
      status: 409,
      data: {code: 'duplicate_venue', duplicate: {id}},
    });
    expect(
      await client.post('/venues', {...venue, allowDuplicate: true}),
    ).toMatchObject({status: 201});
  });

  test('a venue is confirmed once a day', async ({client}) => {
    const {id} = (await client.post('/venues', buildVenue())).data;
    const path = `/venues/${id}/confirm`;

    expect(await client.post(path)).toMatchObject({
      status: 200,
      data: {confirmedRecently: true},
    });
    expect(await client.post(path)).toMatchObject({
      status: 409,
      data: {code: 'already_confirmed_today'},
    });
  });

  test('a player who is open to play is found near their area', async ({
    server,
    client,
  }) => {
    const {lat, lng} = buildVenue();
    const other = await createUserClient(server);
    await other.put('/me', {
      ...PROFILE,
      openToPlay: true,
      areaLat: lat,
      areaLng: lng,
    });

    const {data} = await client.get('/players', {
      params: {lat, lng, radius: 5},
    });

    expect(data.players).toContainEqual({
      id: other.userId,
      displayName: 'Alex',
      skill: 'club',
    });
  });

  test('a new invite is open', async ({server, client}) => {
    const toId = (await createUserClient(server)).userId;
    const start = dayjs().add(1, 'day').toISOString();

    expect(
      await client.post('/invites', {id: randomUUID(), toId, start}),
    ).toMatchObject({
      status: 201,
      data: {status: 'open', from: {id: client.userId}, to: {id: toId}},
    });
  });

  test('repeating the ID of a message sends nothing new', async ({
    server,
    client,
  }) => {
    const message = {
      id: randomUUID(),
      toId: (await createUserClient(server)).userId,
    };
    await client.post('/messages', {...message, body: 'First'});

    expect(
      await client.post('/messages', {...message, body: 'Second'}),
    ).toMatchObject({
      status: 201,
      data: {body: 'First'},
    });
  });

  test('the 21st message in an hour is refused', async ({server, client}) => {
    const toId = (await createUserClient(server)).userId;
    const sendMessage = () =>
      client.post('/messages', {id: randomUUID(), toId, body: 'Frame?'});
    for (let index = 0; index < 20; index++) {
      expect((await sendMessage()).status).toBe(201);
    }

    expect(await sendMessage()).toMatchObject({
      status: 429,
      data: {code: 'message_limit_reached'},
    });
  });
});
