import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button } from '../button';
import { EmptyState } from '../empty-state';
import { Screen } from '../screen';
import { ScreenHeader } from '../screen-header';
import { ScreenScrollView } from '../screen-scroll-view';

type MissingItemScreenProps = { screenTitle: string; title: string };

/** Replaces a form whose route names an ID that does not exist. */
export function MissingItemScreen({ screenTitle, title }: MissingItemScreenProps): ReactNode {
  const router = useRouter();
  return (
    <Screen presentation="modal">
      <ScreenHeader title={screenTitle} onClose={router.back} />
      <ScreenScrollView>
        <EmptyState
          icon={SearchX}
          title={title}
          message="It may have been deleted."
          action={<Button label="Go back" onPress={() => router.back()} />}
        />
      </ScreenScrollView>
    </Screen>
  );
}
