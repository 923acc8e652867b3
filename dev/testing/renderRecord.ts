import {saveBreak, saveMatch} from 'data/redux/record';
import type {Break, SavedMatch} from 'domain/record/types';
import {renderApp, type RenderedApp} from './renderApp';

/** Renders the app on the Record tab, with `entries` saved. */
export async function renderRecord(
  entries: (SavedMatch | Break)[] = [],
  options?: Parameters<typeof renderApp>[0],
): Promise<RenderedApp> {
  const app = await renderApp(options);
  for (const entry of entries) {
    await app.dispatch(
      'summary' in entry ? saveMatch(entry) : saveBreak(entry),
    );
  }
  await app.navigate('Home', {screen: 'Record'});
  return app;
}
