import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { GO_BACK_AFTER_SAVE } from '@/domain/route-params';
import type { NotificationResponse } from '@/services/notifications';
import { useServices } from '@/services/services';
import { useAppStore } from '@/store/store-hooks';
import { useInstantLog } from '@/store/use-instant-log';
import { useUnsavedFormsStore } from '@/ui/navigation/unsaved-forms';
import { useToast } from '@/ui/toast/toast-controller';

import { resolveResponse } from './model/reminder-response';

export function useReminderResponses(): void {
  const router = useRouter();
  const store = useAppStore();
  const { device, notifications } = useServices();
  const unsavedForms = useUnsavedFormsStore();
  const logEntry = useInstantLog(useToast().showToast);

  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    const outcome = resolveResponse(
      response,
      store.getState(),
      Date.now(),
      device.hasTimeZoneChanged(),
    );
    if (!outcome) return;

    const { values, editorParams } = outcome;
    const hasUnsavedForm = unsavedForms.getState().formCount > 0;
    if (values && logEntry(values)) {
      if (!hasUnsavedForm) router.dismissTo({ pathname: '/', params: { timeMs: values.startMs } });
      return;
    }

    // A second editor covers a form with unsaved changes only to keep a typed reply.
    if (hasUnsavedForm && response.replyText === '') return;
    if (!hasUnsavedForm && router.canDismiss()) router.dismissAll();
    const params = hasUnsavedForm ? { ...editorParams, ...GO_BACK_AFTER_SAVE } : editorParams;
    router.push({ pathname: '/entry/new', params });
  });

  useEffect(
    () => notifications.subscribeToResponses((response) => handleResponse(response)),
    [notifications],
  );
}
