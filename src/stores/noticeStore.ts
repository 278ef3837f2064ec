import { createStore, type StoreApi } from 'zustand/vanilla';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { STORAGE_STRINGS } from '@/constants/strings/storage';

/** A message for the app's one snackbar. */
export interface Notice {
  message: string;
  action?: { label: string; onPress(): void };
}

interface UndoableChange {
  message: string;
  /** Resolves to false if the change could not be reverted. */
  restore(): Promise<boolean>;
  onExpire?(): void;
}

export interface NoticeState {
  /** Counts the notices shown, so that each one restarts the snackbar's timer. */
  noticeCount: number;
  notice: Notice | null;
  /** Whether `notice` waits for a dialog to close. */
  isSuspended: boolean;
  /** For each `SnackbarAnchor` in view, its distance in dp from the top of the window. */
  anchorYs: Record<string, number>;
  setAnchorY(anchorId: string, y: number | null): void;
  showNotice(notice: Notice): void;
  dismissNotice(notice: Notice): void;
  /** Dismisses a plain message, and hides one with an action until `resumeNotice` or a new notice. */
  suspendNotice(): void;
  resumeNotice(): void;
  /**
   * Shows `message` with "Desfazer", which reverts every change offered since the snackbar was last
   * hidden, newest first. `onExpire` runs if the snackbar hides with the change still in force.
   */
  offerUndo(message: string, restore: () => Promise<boolean>, onExpire?: () => void): void;
}

export function createNoticeStore(): StoreApi<NoticeState> {
  /** Newest first. */
  let undoableChanges: UndoableChange[] = [];

  return createStore<NoticeState>((set, get) => {
    function showNotice(notice: Notice): void {
      set(({ noticeCount }) => ({ notice, noticeCount: noticeCount + 1, isSuspended: false }));
    }

    function showUndoNotice(): void {
      const action = { label: COMMON_STRINGS.undo, onPress: undoChanges };
      showNotice({ message: describeChanges(undoableChanges), action });
    }

    function takeChanges(): UndoableChange[] {
      const changes = undoableChanges;
      undoableChanges = [];
      return changes;
    }

    async function undoChanges(): Promise<void> {
      const changes = takeChanges();
      for (const [index, { restore }] of changes.entries()) {
        if (await restore()) continue;
        undoableChanges.push(...changes.slice(index));
        return showNotice({
          message: COMMON_STRINGS.undoFailed,
          action: { label: COMMON_STRINGS.retry, onPress: undoChanges },
        });
      }
    }

    return {
      noticeCount: 0,
      notice: null,
      isSuspended: false,
      anchorYs: {},
      showNotice,
      resumeNotice: () => set({ isSuspended: false }),

      suspendNotice() {
        const { notice, dismissNotice } = get();
        if (notice && !notice.action) dismissNotice(notice);
        set({ isSuspended: true });
      },

      setAnchorY(anchorId, y) {
        const { [anchorId]: previousY, ...otherYs } = get().anchorYs;
        set({
          anchorYs: y === null ? otherYs : { ...otherYs, [anchorId]: y },
        });
      },

      dismissNotice(notice) {
        if (get().notice !== notice) return;
        // A message that interrupted the offer, such as a failed write, gives it back.
        if (!notice.action && undoableChanges.length > 0) return showUndoNotice();
        set({ notice: null });
        for (const { onExpire } of takeChanges()) onExpire?.();
      },

      offerUndo(message, restore, onExpire) {
        undoableChanges.unshift({ message, restore, onExpire });
        showUndoNotice();
      },
    };
  });
}

function describeChanges(changes: readonly UndoableChange[]): string {
  const [newestMessage = '', ...otherMessages] = changes.map(({ message }) => message);
  if (otherMessages.length === 0) return newestMessage;
  return otherMessages.every((message) => message === newestMessage)
    ? STORAGE_STRINGS.formatRepeatedChange(newestMessage, changes.length)
    : STORAGE_STRINGS.formatMixedChanges(newestMessage, otherMessages.length);
}
