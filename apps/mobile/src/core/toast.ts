import { create } from 'zustand';
import { describeError } from './server/failure';

export interface Toast {
  kind: 'done' | 'problem' | 'notice';
  title: string;
  body?: string;
  onPress?: () => void;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToast.setState({ toast });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

export function showDone(title: string): void {
  showToast({ kind: 'done', title });
}

export function showError(error: unknown): void {
  showToast({ kind: 'problem', title: describeError(error) });
}
