/** The one short message shown above the bottom of the screen. */
import { createStore, type StoreApi } from 'zustand/vanilla';

const DURATION_MS = 4000;
/** Leaves time to notice the action and reach it. */
const DURATION_WITH_ACTION_MS = 8000;

export interface Toast {
  message: string;
  tone?: 'success' | 'neutral';
  action?: { label: string; onPress(): void };
}

export interface ToastStore {
  state: StoreApi<{ toast: Toast | null }>;
  showToast(toast: Toast): void;
  dismissToast(): void;
}

export function createToastStore(): ToastStore {
  const state = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  let timer: ReturnType<typeof setTimeout> | undefined;

  function dismissToast(): void {
    clearTimeout(timer);
    state.setState({ toast: null });
  }

  function showToast(toast: Toast): void {
    clearTimeout(timer);
    timer = setTimeout(dismissToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    state.setState({ toast });
  }

  return { state, showToast, dismissToast };
}
