import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { haptics } from '../../src/device/haptics';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Confirm: 'confirm', Reject: 'reject' },
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  performAndroidHapticsAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

const NEEDING_VIBRATE = [Haptics.notificationAsync, Haptics.impactAsync, Haptics.selectionAsync];

async function answerRightThenWrong(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  await haptics.verdict(true);
  await haptics.verdict(false);
}

beforeEach(() => jest.clearAllMocks());

test('Android uses only the call that needs no VIBRATE permission', async () => {
  await answerRightThenWrong('android');
  expect(Haptics.performAndroidHapticsAsync.mock.calls).toEqual([['confirm'], ['reject']]);
  for (const call of NEEDING_VIBRATE) expect(call).not.toHaveBeenCalled();
});

test('an Android too old for the effect doesn’t fall back on the vibrator', async () => {
  Haptics.performAndroidHapticsAsync.mockRejectedValueOnce(new Error('Not supported'));
  await Promise.allSettled([answerRightThenWrong('android')]);
  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalled();
  for (const call of NEEDING_VIBRATE) expect(call).not.toHaveBeenCalled();
});

test('iOS tells right from wrong with its notification effects', async () => {
  await answerRightThenWrong('ios');
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success'], ['warning']]);
});
