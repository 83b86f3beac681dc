import { useEffect, useState, type ReactNode } from 'react';

import { toClockTime } from '@/domain/time/clock-time';
import { MINUTE_MS } from '@/domain/time/time-range';
import type { NotificationAction } from '@/services/notifications';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListCard } from '@/ui/list-card';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { SwitchRow } from '@/ui/switch-row';
import { TextInput } from '@/ui/text-input';
import type { FakeNotifications } from '@dev/fakes/fake-notifications';

type ControlProps = { notifications: FakeNotifications };

/** Stands in for the notification center and the system settings. index.html has its button. */
export function ReminderControls({ notifications }: ControlProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    document
      .getElementById('reminder-controls')
      ?.addEventListener('click', () => setIsOpen(true), controller);
    return () => controller.abort();
  }, []);

  function returnToApp(): void {
    setIsOpen(false);
    // react-native-web reports this event as a return to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  if (!isOpen) return null;
  return (
    <Sheet title="Reminder controls" onClose={returnToApp}>
      <Section title="Deliver a reminder now">
        <DeliveredReminder notifications={notifications} onResponse={returnToApp} />
      </Section>
      <Section title="System settings">
        <SystemSettings notifications={notifications} />
      </Section>
    </Sheet>
  );
}

function DeliveredReminder({
  notifications,
  onResponse,
}: ControlProps & { onResponse: () => void }): ReactNode {
  const [replyText, setReplyText] = useState('');
  const [reminder] = notifications.scheduled.values();
  if (!reminder) return <Notice severity="info" message="Turn reminders on in Settings first." />;

  const intervalMs = Number(reminder.data.intervalMin) * MINUTE_MS;
  const sendResponse = (action?: NotificationAction): void => {
    onResponse();
    notifications.sendResponse({
      actionId: action?.id ?? null,
      replyText: action?.textInput ? replyText : '',
      deliveredAtMs: Date.now(),
      data: { ...reminder.data, sinceTime: toClockTime(Date.now() - intervalMs) },
    });
  };

  return (
    <>
      <Card>
        <ListRow label="Tap the reminder" onPress={() => sendResponse()} />
        <TextInput
          aria-label="Reply"
          placeholder="Reply"
          value={replyText}
          onChangeText={setReplyText}
          style={{ paddingHorizontal: 16 }}
        />
      </Card>
      {notifications.actions.map((action) => (
        <Button
          key={action.id}
          isCompact
          variant="secondary"
          label={action.textInput ? 'Send reply' : action.label}
          onPress={() => sendResponse(action)}
        />
      ))}
    </>
  );
}

function SystemSettings({ notifications }: ControlProps): ReactNode {
  const [values, setValues] = useState({ ...notifications });

  function applyChanges(changes: Partial<FakeNotifications>): void {
    setValues({ ...Object.assign(notifications, changes) });
  }

  return (
    <ListCard separatorInset={16}>
      <SwitchRow
        label="Deny permission"
        value={values.permission === 'blocked'}
        onChange={(isDenied) => applyChanges({ permission: isDenied ? 'blocked' : 'granted' })}
      />
      <SwitchRow
        label="Deny exact timing"
        value={!values.allowsExactTiming}
        onChange={(isDenied) => applyChanges({ allowsExactTiming: !isDenied })}
      />
      <SwitchRow
        label="Make scheduling fail"
        value={values.failureThreshold === 0}
        onChange={(shouldFail) => applyChanges({ failureThreshold: shouldFail ? 0 : Infinity })}
      />
    </ListCard>
  );
}
