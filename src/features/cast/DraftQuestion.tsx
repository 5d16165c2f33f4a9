import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { isLongQuestion } from '@/domain/reading';
import { preventBreakBeforePunctuation } from '@/domain/text';

type Props = {
  question: string | null;
  maxLineCount?: number;
};

export function DraftQuestion({ question, maxLineCount }: Props): ReactNode {
  if (question === null) return null;
  return (
    <AppText
      variant={isLongQuestion(question) ? 'prompt' : 'quote'}
      numberOfLines={maxLineCount}
      className="mb-1 px-4 text-center"
    >
      {preventBreakBeforePunctuation(question)}
    </AppText>
  );
}
