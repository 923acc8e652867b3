import {setImmediate as flushPromises} from 'node:timers/promises';
import Tts from 'react-native-tts';
import {createSpeechService} from './speech';

jest.mock('react-native-tts', () => ({
  getInitStatus: jest.fn(async () => 'success'),
  setDefaultLanguage: jest.fn(async () => 'success'),
  setDefaultRate: jest.fn(async () => 'success'),
  setIgnoreSilentSwitch: jest.fn(async () => true),
  speak: jest.fn(async () => 1),
  stop: jest.fn(async () => true),
}));

const tts = jest.mocked(Tts);
const options = {language: 'en', rate: 1} as const;
const speech = createSpeechService();

beforeEach(() => jest.clearAllMocks());

test('interrupts the current utterance immediately', () => {
  speech.speak('one', options);

  expect(tts.stop).toHaveBeenCalledWith(false);
});

test('speaks only the latest of two rapid calls', async () => {
  speech.speak('one', options);
  speech.speak('eight', options);
  await flushPromises();

  expect(tts.speak.mock.calls).toEqual([['eight']]);
});

test('stop() cancels a call that is waiting for the engine', async () => {
  speech.speak('one', options);
  speech.stop();
  await flushPromises();

  expect(tts.speak).not.toHaveBeenCalled();
});

test.each([
  [0.5, 0.25],
  [1, 0.5],
  [1.5, 0.625],
])("converts rate %d to the library's %d", async (rate, expectedRate) => {
  speech.speak('one', {...options, rate});
  await flushPromises();

  expect(tts.setDefaultRate).toHaveBeenLastCalledWith(expectedRate);
});

test('obeys the silent switch', async () => {
  speech.speak('one', options);
  await flushPromises();

  expect(tts.setIgnoreSilentSwitch).toHaveBeenCalledWith('obey');
});

test('falls back to the language when the regional voice is missing', async () => {
  tts.setDefaultLanguage.mockRejectedValueOnce({code: 'not_found'});

  speech.speak('eins', {...options, language: 'de'});
  await flushPromises();

  expect(tts.setDefaultLanguage.mock.calls).toEqual([['de-DE'], ['de']]);
});

test('stays silent on a phone without a speech engine', async () => {
  tts.getInitStatus.mockRejectedValueOnce({code: 'no_engine'});

  speech.speak('one', options);
  await flushPromises();

  expect(tts.speak).not.toHaveBeenCalled();
});
