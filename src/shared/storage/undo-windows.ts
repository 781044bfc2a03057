import type { QueuedChange } from './change';

export const UNDO_WINDOW_MS = 5000;
/** Covers the toast's entrance and exit, during which Undo can still be tapped. */
const UNDO_GRACE_MS = 1000;

/**
 * Tracks the queued deletions that can still be undone. Nothing is stored: after a restart the Undo button
 * is gone, so the deletion is pushed at once.
 */
export class UndoWindows {
  private readonly timers = new Map<QueuedChange, ReturnType<typeof setTimeout>>();

  constructor(private readonly onClosed: () => void) {}

  isOpen(deletion: QueuedChange): boolean {
    return this.timers.has(deletion);
  }

  open(deletion: QueuedChange): void {
    const timer = setTimeout(() => this.close(deletion), UNDO_WINDOW_MS + UNDO_GRACE_MS);
    this.timers.set(deletion, timer);
  }

  /** Runs `dequeue` with the window held open. Resolves to false if the window has already closed. */
  async undo(deletion: QueuedChange, dequeue: () => Promise<void>): Promise<boolean> {
    if (!this.isOpen(deletion)) return false;
    clearTimeout(this.timers.get(deletion));
    try {
      await dequeue();
      return true;
    } finally {
      this.close(deletion);
    }
  }

  clearTimers(): void {
    this.timers.forEach((timer) => clearTimeout(timer));
  }

  private close(deletion: QueuedChange): void {
    this.timers.delete(deletion);
    this.onClosed();
  }
}
