import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeNotifications } from './native-notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const NOTIFICATION = {
  id: 'reminder-1',
  body: 'Text',
  data: { intervalMin: 30 },
  clockTime: '09:30',
  weekdayIndex: null,
};

function buildResponse({ date = 1000, ...fields } = {}) {
  return {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: {
      date,
      request: { identifier: 'reminder-1', content: { data: { intervalMin: 30 } } },
    },
    ...fields,
  };
}

function subscribeListener() {
  const listener = jest.fn();
  createNativeNotifications().subscribeToResponses(listener);
  return {
    listener,
    emitResponse: library.addNotificationResponseReceivedListener.mock.calls[0][0],
  };
}

beforeEach(() => jest.resetAllMocks());

describe('scheduling', () => {
  test('uses a daily trigger with the channel on the trigger', async () => {
    await createNativeNotifications().scheduleNotification(NOTIFICATION);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-1',
      content: {
        body: 'Text',
        data: { intervalMin: 30 },
        sound: true,
        categoryIdentifier: 'reminders',
        threadIdentifier: 'reminders',
      },
      trigger: { type: 'daily', channelId: 'reminders', hour: 9, minute: 30 },
    });
  });

  test('numbers Sunday as weekday 1', async () => {
    await createNativeNotifications().scheduleNotification({ ...NOTIFICATION, weekdayIndex: 0 });

    expect(library.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
      type: 'weekly',
      channelId: 'reminders',
      weekday: 1,
      hour: 9,
      minute: 30,
    });
  });

  test('registers actions that open the app', async () => {
    const textInput = { placeholder: 'Title', submitButtonTitle: 'Log' };

    await createNativeNotifications().registerActions([
      { id: 'reply', label: 'Type it', textInput },
    ]);

    expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith('reminders', [
      {
        identifier: 'reply',
        buttonTitle: 'Type it',
        textInput,
        options: { opensAppToForeground: true },
      },
    ]);
  });
});

describe('requesting permission', () => {
  test('prompts while the status is "denied" but askable, on Android after creating the channel', async () => {
    const calls = [];
    library.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain: true,
    });
    library.setNotificationChannelAsync.mockImplementation(() => calls.push('channel'));
    library.requestPermissionsAsync.mockImplementation(() => calls.push('prompt'));

    await createNativeNotifications().requestPermission();

    expect(calls).toEqual(Platform.OS === 'android' ? ['channel', 'prompt'] : ['prompt']);
  });

  test('does not prompt once the system no longer allows it', async () => {
    library.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    await createNativeNotifications().requestPermission();

    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

test('exact timing follows the exact alarm permission', async () => {
  library.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await createNativeNotifications().isExactTimingAllowed()).toBe(false);
});

test.each([
  ['requestExactTiming', 'requestExactAlarmPermissionsAsync'],
  ['cancelAllScheduled', 'cancelAllScheduledNotificationsAsync'],
  ['dismissAllDelivered', 'dismissAllNotificationsAsync'],
])('%s calls %s', async (methodName, libraryFunctionName) => {
  await createNativeNotifications()[methodName]();

  expect(library[libraryFunctionName]).toHaveBeenCalledWith();
});

describe('responses', () => {
  test('a cold start that is reported both ways arrives once', () => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse());
    const { listener, emitResponse } = subscribeListener();

    emitResponse(buildResponse());

    expect(listener.mock.calls).toEqual([
      [{ actionId: null, replyText: '', deliveredAtMs: 1000, data: { intervalMin: 30 } }],
    ]);
  });

  test("the next day's tap on the same identifier arrives", () => {
    const { listener, emitResponse } = subscribeListener();

    emitResponse(buildResponse({ date: 1000 }));
    emitResponse(buildResponse({ date: 86_401_000 }));

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('a reply carries its action and text', () => {
    const { listener, emitResponse } = subscribeListener();

    emitResponse(buildResponse({ actionIdentifier: 'reply', userText: 'Lunch' }));

    expect(listener).toHaveBeenCalledWith(
      expect.objectContaining({ actionId: 'reply', replyText: 'Lunch' }),
    );
  });

  test('a handled response is cleared, so that a reload does not repeat it', () => {
    subscribeListener().emitResponse(buildResponse());

    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
