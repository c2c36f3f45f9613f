import { setImmediate as flushPromises } from 'node:timers/promises';
import { deviceSpeech } from './speech';

const mockAudio = { isSessionActive: false, utterances: [] };

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  setIsAudioActiveAsync: async (isActive) => void (mockAudio.isSessionActive = isActive),
}));
jest.mock('expo-speech', () => ({ speak: (_text, options) => mockAudio.utterances.push(options) }));

function speakText(text) {
  deviceSpeech.speakText(text);
  return flushPromises();
}

function endUtterance(callbackName) {
  mockAudio.utterances.shift()[callbackName]();
  return flushPromises();
}

it.each(['onDone', 'onStopped', 'onError'])(
  'holds the audio session until %s',
  async (callbackName) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await speakText('Kilometre 1');
    expect(mockAudio.isSessionActive).toBe(true);

    await endUtterance(callbackName);

    expect(mockAudio.isSessionActive).toBe(false);
  },
);

it('keeps the audio session for a queued cue', async () => {
  await speakText('Kilometre 1');
  await speakText('Kilometre 2');

  await endUtterance('onDone');

  expect(mockAudio.isSessionActive).toBe(true);
});
