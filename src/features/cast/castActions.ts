import { getSpread } from '@/content/spreadCatalog';
import { deleteDraft, finalizeDraft, findDraft, saveDraft } from '@/db/draftRepository';
import { getDigitalDrawCount, incrementDigitalDrawCount } from '@/db/drawCounterRepository';
import { canDrawDigitally, createDraft, findEmptyPositionIndex, setStone } from '@/domain/cast';
import { drawRune } from '@/domain/draw';
import type { Reading, Stone } from '@/domain/reading';
import type { SpreadId } from '@/domain/spread';
import type { AppRuntime } from '@/state/appRuntime';
import { readClock } from '@/state/clockState';
import { commitWrite } from '@/state/databaseWrites';
import { checkPremiumAccess } from '@/state/premiumAccess';

// Each action is one transaction, and publishes the draft to the store only after it commits.

/** Creates a draft for `spreadId`, discarding any existing draft. */
export async function startCast(runtime: AppRuntime, spreadId: SpreadId): Promise<void> {
  const draft = await commitWrite(runtime, async (executor, context) => {
    const newDraft = createDraft(spreadId, context);
    await deleteDraft(executor);
    await saveDraft(executor, newDraft, context);
    return newDraft;
  });
  runtime.castStore.setState({ draft, unsavedStone: null });
}

/** Applies `changes` to the draft `draftId`. It does nothing when that draft no longer exists. */
export async function updateDraft(
  runtime: AppRuntime,
  draftId: string,
  changes: Partial<Pick<Reading, 'localDate' | 'question' | 'mode' | 'stones'>>,
): Promise<void> {
  const draft = await commitWrite(runtime, async (executor, context) => {
    const storedDraft = await findDraft(executor);
    if (storedDraft?.id !== draftId) return storedDraft;

    const updatedDraft = { ...storedDraft, ...changes };
    await saveDraft(executor, updatedDraft, context);
    return updatedDraft;
  });
  runtime.castStore.setState({ draft });
}

export async function discardDraft(runtime: AppRuntime): Promise<void> {
  await commitWrite(runtime, deleteDraft);
  runtime.castStore.setState({ draft: null, unsavedStone: null });
}

/** A physical cast keeps its own date. A digital cast takes the current date. */
export async function saveDraftToJournal(runtime: AppRuntime, draft: Reading): Promise<void> {
  await commitWrite(runtime, (executor, context) => {
    const localDate = draft.mode === 'physical' ? draft.localDate : context.localDate;
    return finalizeDraft(executor, draft.id, { ...context, localDate });
  });
  runtime.castStore.setState({ draft: null, unsavedStone: null });
}

export async function isDigitalDrawAllowed(runtime: AppRuntime): Promise<boolean> {
  const { today } = readClock(runtime.services.clock);
  const drawCount = await runtime.database.runQuery((executor) =>
    getDigitalDrawCount(executor, today),
  );
  return canDrawDigitally(drawCount, checkPremiumAccess(runtime));
}

/** Returns the stone of a failed write, so that Retry never redraws. Otherwise it draws one. */
function getOrDrawStone(runtime: AppRuntime, draft: Reading): Stone {
  const { unsavedStone } = runtime.castStore.getState();
  if (unsavedStone !== null) return unsavedStone;

  const positionIndex = findEmptyPositionIndex(getSpread(draft.spreadId), draft.stones);
  if (positionIndex === null) throw new Error(`draft "${draft.id}" has no empty position`);

  const rune = drawRune(runtime.services.randomSource.getRandomUint32, {
    excludedRuneIds: draft.stones.map(({ runeId }) => runeId),
    reversalsEnabled: runtime.appStateStore.getState().settings.reversalsEnabled,
  });
  return { ...rune, positionIndex, note: null };
}

/** Stores the next digital stone. The last one increments the draw counter in the same transaction. */
export async function drawNextStone(runtime: AppRuntime): Promise<'drawn' | 'limitReached'> {
  const { draft } = runtime.castStore.getState();
  if (draft?.mode !== 'digital') throw new Error(`draft.mode is ${draft?.mode}, expected digital`);
  if (draft.stones.length === 0 && !(await isDigitalDrawAllowed(runtime))) return 'limitReached';

  const stone = getOrDrawStone(runtime, draft);
  const updatedDraft = { ...draft, stones: setStone(draft.stones, stone) };
  const isLastStone = updatedDraft.stones.length === getSpread(draft.spreadId).positionCount;

  runtime.castStore.setState({ unsavedStone: stone });
  await commitWrite(runtime, async (executor, context) => {
    await saveDraft(executor, updatedDraft, context);
    if (isLastStone) await incrementDigitalDrawCount(executor, context.localDate);
  });
  runtime.castStore.setState({ draft: updatedDraft, unsavedStone: null });
  return 'drawn';
}
