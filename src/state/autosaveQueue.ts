import { createStore, type StoreApi } from 'zustand';

export const AUTOSAVE_DEBOUNCE_MS = 600;

export type PendingSave = {
  text: string;
  save: () => Promise<void>;
  debounceTimer: ReturnType<typeof setTimeout>;
  hasFailed: boolean;
};

/** Holds typed text by `fieldKey` until it is stored, also after its field has unmounted. */
export type AutosaveQueue = {
  store: StoreApi<ReadonlyMap<string, PendingSave>>;
  /** Replaces the pending save of `fieldKey` and restarts its debounce. */
  scheduleSave(fieldKey: string, text: string, save: () => Promise<void>): void;
  /** Resolves to false when the save fails. The save then stays pending. */
  flushSave(fieldKey: string): Promise<boolean>;
  /** Resolves to false when any save fails. */
  flushAllSaves(): Promise<boolean>;
  cancelSave(fieldKey: string): void;
  /** Also notifies the listeners of `subscribeToCancelAll`, so that each field drops its text. */
  cancelAllSaves(): void;
  /** Returns the function that unsubscribes. */
  subscribeToCancelAll(listener: () => void): () => void;
};

export function createAutosaveQueue(): AutosaveQueue {
  const store = createStore<ReadonlyMap<string, PendingSave>>(() => new Map());
  const cancelAllListeners = new Set<() => void>();

  function setPendingSave(fieldKey: string, pendingSave: PendingSave | null): void {
    const pendingSaves = new Map(store.getState());
    clearTimeout(pendingSaves.get(fieldKey)?.debounceTimer);
    if (pendingSave === null) pendingSaves.delete(fieldKey);
    else pendingSaves.set(fieldKey, pendingSave);
    store.setState(pendingSaves, true);
  }

  function scheduleSave(fieldKey: string, text: string, save: () => Promise<void>): void {
    const debounceTimer = setTimeout(() => void flushSave(fieldKey), AUTOSAVE_DEBOUNCE_MS);
    setPendingSave(fieldKey, { text, save, debounceTimer, hasFailed: false });
  }

  async function flushSave(fieldKey: string): Promise<boolean> {
    const pendingSave = store.getState().get(fieldKey);
    if (pendingSave === undefined) return true;

    // The field reports a rejection to the user through `hasFailed`.
    const isSaved = await pendingSave.save().then(
      () => true,
      () => false,
    );
    const isSuperseded = store.getState().get(fieldKey)?.save !== pendingSave.save;
    if (!isSuperseded)
      setPendingSave(fieldKey, isSaved ? null : { ...pendingSave, hasFailed: true });
    return isSaved;
  }

  async function flushAllSaves(): Promise<boolean> {
    const results = await Promise.all([...store.getState().keys()].map(flushSave));
    return results.every(Boolean);
  }

  function cancelSave(fieldKey: string): void {
    setPendingSave(fieldKey, null);
  }

  function cancelAllSaves(): void {
    for (const fieldKey of store.getState().keys()) cancelSave(fieldKey);
    for (const listener of cancelAllListeners) listener();
  }

  function subscribeToCancelAll(listener: () => void): () => void {
    cancelAllListeners.add(listener);
    return () => cancelAllListeners.delete(listener);
  }

  return {
    store,
    scheduleSave,
    flushSave,
    flushAllSaves,
    cancelSave,
    cancelAllSaves,
    subscribeToCancelAll,
  };
}
