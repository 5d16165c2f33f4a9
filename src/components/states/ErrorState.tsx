import type { ReactNode } from 'react';

import type { ButtonAction } from '../Button';
import { useAnnouncement } from '../useAnnouncement';
import { EmptyState } from './EmptyState';

type Props = {
  title: string;
  message: string;
  action: ButtonAction;
};

export function ErrorState({ title, message, action }: Props): ReactNode {
  useAnnouncement(title);
  return <EmptyState runeId="hagalaz" title={title} message={message} action={action} />;
}
