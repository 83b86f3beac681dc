import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { ConfirmationRequest, Dialogs } from '@/services/dialogs';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { RADII } from '@/ui/tokens';

type OpenDialog = ConfirmationRequest & { closeDialog: (isConfirmed: boolean) => void };

export type FakeDialogs = Dialogs & { store: StoreApi<{ dialog: OpenDialog | null }> };

export function createFakeDialogs(): FakeDialogs {
  const store: FakeDialogs['store'] = createStore(() => ({ dialog: null as OpenDialog | null }));
  return {
    store,
    confirmAction: (request) =>
      new Promise((resolve) => {
        function closeDialog(isConfirmed: boolean): void {
          store.setState({ dialog: null });
          resolve(isConfirmed);
        }
        store.setState({ dialog: { ...request, closeDialog } });
      }),
  };
}

/** Draws the dialog that the phone shows as a native alert. */
export function DialogHost({ dialogs }: { dialogs: FakeDialogs }): ReactNode {
  const styles = useStyles();
  const { dialog } = useStore(dialogs.store);
  if (!dialog) return null;

  return (
    <Modal transparent aria-modal onRequestClose={() => dialog.closeDialog(false)}>
      <View style={styles.scrim}>
        <View role="alertdialog" aria-label={dialog.title} style={styles.dialog}>
          <Text role="heading" variant="heading" isCentered>
            {dialog.title}
          </Text>
          {dialog.message !== undefined && (
            <Text variant="label" weight="regular" color="textSecondary" isCentered>
              {dialog.message}
            </Text>
          )}
          <View style={styles.buttons}>
            <Button
              variant="dangerFilled"
              label={dialog.confirmLabel}
              onPress={() => dialog.closeDialog(true)}
            />
            <Button
              variant="secondary"
              label={dialog.cancelLabel}
              onPress={() => dialog.closeDialog(false)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: {
    width: 288,
    gap: 6,
    padding: 20,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  buttons: { gap: 8, marginTop: 12 },
}));
