import { useRouter } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services/services';
import { useAppStore } from '@/store/store-hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { FormScrollView } from '@/ui/screen-scroll-view';
import { Section } from '@/ui/section';
import { TextInput } from '@/ui/text-input';
import { useToast } from '@/ui/toast/toast-controller';

const CONFIRMATION_WORD = 'DELETE';
const CONFIRMATION_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

export function DeleteAllScreen({ backupRow }: { backupRow: ReactNode }): ReactNode {
  const router = useRouter();
  const store = useAppStore();
  const { files, haptics, diagnosticLog } = useServices();
  const { showToast } = useToast();
  const [typedText, setTypedText] = useState('');
  const isConfirmed = typedText.trim().toUpperCase() === CONFIRMATION_WORD;

  async function deleteAllData(): Promise<void> {
    setTypedText('');
    try {
      await files.deleteCachedFiles();
    } catch (error) {
      diagnosticLog.recordEvent('Deleting cached files failed', error);
      showToast({
        message: "Couldn't remove your old exports, so your log is untouched. Try again.",
      });
      return;
    }
    if (!store.deleteAllData()) return;
    haptics.playFeedback('warning');
    showToast({ message: 'All data deleted.' });
    router.back();
  }

  return (
    <Screen presentation="modal">
      <ScreenHeader title="Delete all data" onClose={router.back} />
      <FormScrollView>
        <Notice
          severity="error"
          message="This erases every entry and your own categories from this phone, resets the built-in ones and turns reminders off. It can't be undone."
        />
        <Section title="Keep a copy first">
          <Card>{backupRow}</Card>
        </Section>
        <Section title={CONFIRMATION_LABEL}>
          <Card>
            <TextInput
              aria-label={CONFIRMATION_LABEL}
              placeholder="Type here"
              autoCapitalize="characters"
              autoCorrect={false}
              returnKeyType="done"
              value={typedText}
              onChangeText={setTypedText}
              style={styles.input}
            />
          </Card>
        </Section>
        <Button
          variant="dangerFilled"
          icon={Trash2}
          label="Delete everything"
          disabled={!isConfirmed}
          onPress={deleteAllData}
        />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 54, paddingHorizontal: 16 },
});
