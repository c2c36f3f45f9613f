import { setImmediate as flushPromises } from 'node:timers/promises';
import { Platform } from 'react-native';
import { deviceSpeech } from './speech';

let mockAudio;

beforeEach(() => {
  mockAudio = { isSessionActive: false, playbackCount: 0, utterances: [] };
});

jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({
    play: () => void (mockAudio.playbackCount += 1),
    remove: () => {},
    release: () => void (mockAudio.playbackCount -= 1),
  }),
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

it('starts a playback for audio focus on Android only', async () => {
  await speakText('Kilometre 1');

  mockAudio.utterances[0].onStart();

  expect(mockAudio.playbackCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

it('leaves no playback running after the cue', async () => {
  await speakText('Kilometre 1');
  mockAudio.utterances[0].onStart();

  await endUtterance('onDone');

  expect(mockAudio.playbackCount).toBe(0);
});
