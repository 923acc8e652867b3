import {act, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {saveBreak} from 'data/redux/record';
import {syncNow} from 'data/sync';
import {createFakeServices} from '../../../../dev/testing/fakeServices';
import {buildBreak} from '../../../../dev/testing/recordBuilders';
import {renderRecord} from '../../../../dev/testing/renderRecord';
import {pressControls} from '../../../../dev/testing/interactions';
import {setUpFakeApi} from '../../../../dev/testing/setUpFakeApi';

const UPLOAD_ROUTE = 'PUT /sync/breaks';
const api = setUpFakeApi();

async function renderSyncedRecord() {
  const app = await renderRecord([], {
    services: createFakeServices(api.url),
    account: api.createSession(),
  });
  await app.dispatch(syncNow());
  return app;
}

async function renderRefusedBreak() {
  const savedBreak = buildBreak();
  const error = {
    code: 'invalid_request',
    message: 'date is in the future',
    field: 'date',
  };
  api.stubResponse(UPLOAD_ROUTE, {
    results: [{id: savedBreak.id, status: 'refused', error}],
  });
  const app = await renderSyncedRecord();
  await app.dispatch(saveBreak(savedBreak));
  await app.dispatch(syncNow());
  return app;
}

describe("Record's sync status", () => {
  it('tells a guest that the record is only on the phone', async () => {
    await renderRecord([buildBreak()]);

    expect(
      screen.getByText(/Your record is only on this phone/),
    ).toBeOnTheScreen();
  });

  it('confirms that everything is backed up', async () => {
    const app = await renderSyncedRecord();

    await app.dispatch(saveBreak(buildBreak()));
    await app.dispatch(syncNow());

    expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
  });

  it('counts and marks what is pending while offline', async () => {
    const app = await renderSyncedRecord();
    act(() => app.services.network.setOnline(false));

    await app.dispatch(saveBreak(buildBreak()));
    await pressControls('section-breaks');

    expect(screen.getByTestId('offline-banner')).toHaveTextContent(
      /1 change is waiting/,
    );
    expect(screen.getByLabelText('Waiting to be backed up')).toBeOnTheScreen();
  });

  it('shows the progress of a large upload', async () => {
    const app = await renderSyncedRecord();
    act(() => app.services.network.setOnline(false));
    for (let count = 0; count < 20; count++) {
      await app.dispatch(saveBreak(buildBreak()));
    }
    api.stubResponse(UPLOAD_ROUTE, () => new Promise(() => {}));

    act(() => app.services.network.setOnline(true));

    expect(
      await screen.findByLabelText('Backing up 0 of 20…'),
    ).toBeOnTheScreen();
  });

  it('offers Retry after a failed sync', async () => {
    const app = await renderSyncedRecord();
    api.stubError(UPLOAD_ROUTE, 503, 'unavailable');

    await app.dispatch(saveBreak(buildBreak()));

    expect(await screen.findByTestId('retry-sync')).toBeOnTheScreen();
  });

  it('names a refused record with the reason', async () => {
    await renderRefusedBreak();

    await pressControls('show-refusals');

    expect(await screen.findByText(/^Break of 34 · 14 Mar/)).toBeOnTheScreen();
    expect(screen.getByText(/Its date wasn't accepted/)).toBeOnTheScreen();
  });

  it('uploads a refused record again on Retry', async () => {
    const app = await renderRefusedBreak();
    await pressControls('show-refusals');
    api.removeStub(UPLOAD_ROUTE);

    await pressControls('retry-refusals');
    await app.dispatch(syncNow());

    expect(
      await screen.findByText('Everything is backed up'),
    ).toBeOnTheScreen();
  });

  it('fetches changes on pull to refresh', async () => {
    await renderSyncedRecord();
    api.stubResponse('GET /sync/changes', {
      matches: [],
      breaks: [{...buildBreak({points: 72}), deleted: false}],
      cursor: 99,
      hasMore: false,
    });

    await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);

    expect(screen.getByTestId('highest-break')).toHaveTextContent('72');
  });
});
