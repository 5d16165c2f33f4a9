import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { countCodePoints, stripNullCharacters, toOptionalText } from '@/domain/text';

import type { PendingSave } from './autosaveQueue';
import { refetchStaleQueries } from './databaseWrites';
import { useRuntime } from './runtimeContext';
import { showSnackbar } from './snackbar';

export type AutosaveOptions = {
  /** Identifies the stored value. Remount the component with a `key` when it changes. */
  fieldKey: string;
  savedText: string | null;
  /** Receives null for blank text. */
  saveText: (text: string | null) => Promise<void>;
  /** Longer text stays in the field and is not saved. */
  maxLength?: number;
};

export type AutosaveStatus = 'unchanged' | 'pending' | 'saved' | 'failed';

export type Autosave = {
  text: string;
  status: AutosaveStatus;
  /** The number of code points above `maxLength`, or 0. */
  excessLength: number;
  changeText: (text: string) => void;
  /** Saves now and refetches the queries. Resolves to false when the save fails. */
  finishEditing: () => Promise<boolean>;
};

function getStatus(pendingSave: PendingSave | undefined, wasEdited: boolean): AutosaveStatus {
  if (pendingSave === undefined) return wasEdited ? 'saved' : 'unchanged';
  return pendingSave.hasFailed ? 'failed' : 'pending';
}

/** Holds the text of a field that saves after a debounce and when its screen loses focus. */
export function useAutosave({
  fieldKey,
  savedText,
  saveText,
  maxLength,
}: AutosaveOptions): Autosave {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const pendingSave = useStore(runtime.autosaveQueue.store, (saves) => saves.get(fieldKey));
  const [typedText, setTypedText] = useState(pendingSave?.text ?? null);
  const [editPhase, setEditPhase] = useState<'initial' | 'editing' | 'finished'>('initial');

  // Once `savedText` equals `typedText`, the field follows it again and shows edits made elsewhere.
  if (editPhase !== 'editing' && typedText !== null && toOptionalText(typedText) === savedText) {
    setTypedText(null);
  }

  useEffect(
    () =>
      runtime.autosaveQueue.subscribeToCancelAll(() => {
        setTypedText(null);
        setEditPhase('initial');
      }),
    [runtime],
  );

  function countExcessLength(text: string): number {
    return maxLength === undefined ? 0 : Math.max(0, countCodePoints(text) - maxLength);
  }

  function changeText(input: string): void {
    const text = stripNullCharacters(input);
    setTypedText(text);
    setEditPhase('editing');
    if (countExcessLength(text) > 0) return;
    runtime.autosaveQueue.scheduleSave(fieldKey, text, () => saveText(toOptionalText(text)));
  }

  const finishEditing = useCallback(async () => {
    setEditPhase((phase) => (phase === 'editing' ? 'finished' : phase));
    const isSaved = await runtime.autosaveQueue.flushSave(fieldKey);
    refetchStaleQueries(runtime);
    return isSaved;
  }, [runtime, fieldKey]);

  useFocusEffect(
    useCallback(() => {
      // The field's own error message is not visible after leaving, so a snackbar replaces it.
      async function saveAfterLeaving(): Promise<void> {
        if (await finishEditing()) return;
        showSnackbar(runtime, {
          message: t('common.textSaveFailed'),
          action: { label: t('common.retry'), onPress: () => void saveAfterLeaving() },
        });
      }
      return () => void saveAfterLeaving();
    }, [finishEditing, runtime, t]),
  );

  const text = typedText ?? pendingSave?.text ?? savedText ?? '';
  return {
    text,
    status: getStatus(pendingSave, editPhase !== 'initial'),
    excessLength: countExcessLength(text),
    changeText,
    finishEditing,
  };
}
