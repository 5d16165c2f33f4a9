import type { ReactNode } from 'react';

import type { SqlExecutor } from '@/db/sqlExecutor';
import type { WriteContext } from '@/domain/writeContext';
import { commitWithoutRefetch } from '@/state/databaseWrites';
import { useRuntime } from '@/state/runtimeContext';
import { useAutosave, type AutosaveOptions } from '@/state/useAutosave';

import { AutosaveInput, type AutosaveInputAppearance } from './AutosaveInput';

type Props = AutosaveInputAppearance &
  Omit<AutosaveOptions, 'saveText'> & {
    /** Runs in a transaction. `text` is null when the field is blank. */
    writeText: (executor: SqlExecutor, text: string | null, context: WriteContext) => Promise<void>;
  };

/** A multiline field that saves itself. It owns its text, so a keystroke re-renders nothing else. */
export function AutosaveField(props: Props): ReactNode {
  return <KeyedAutosaveField key={props.fieldKey} {...props} />;
}

function KeyedAutosaveField({
  fieldKey,
  savedText,
  maxLength,
  writeText,
  ...appearance
}: Props): ReactNode {
  const runtime = useRuntime();
  const autosave = useAutosave({
    fieldKey,
    savedText,
    maxLength,
    saveText: (text) =>
      commitWithoutRefetch(runtime, (executor, context) => writeText(executor, text, context)),
  });
  return <AutosaveInput autosave={autosave} {...appearance} />;
}
