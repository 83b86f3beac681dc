import type { ReactNode } from 'react';

import { Text, type TextProps } from './text';
import { useAnnouncement } from './use-announcement';

type ErrorTextProps = Pick<TextProps, 'style'> & { message: string };

/** A validation message, placed beside its field. */
export function ErrorText({ message, style }: ErrorTextProps): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="control" color="danger" style={style}>
      {message}
    </Text>
  );
}
