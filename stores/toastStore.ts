import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const CONFIRMATION_DURATION_MS = 2_500;
const ERROR_DURATION_MS = 6_000;

interface ToastState {
  /** Changes with each toast, which restarts the timer. */
  toastId: number;
  message: string;
  durationMs: number;
  isVisible: boolean;
}

export const useToastStore = create<ToastState>(() => ({
  toastId: 0,
  message: "",
  durationMs: 0,
  isVisible: false,
}));

export function showToast(message: string, durationMs = CONFIRMATION_DURATION_MS): void {
  useToastStore.setState(({ toastId }) => ({
    toastId: toastId + 1,
    message,
    durationMs,
    isVisible: true,
  }));
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(message: string): void {
  showToast(message, ERROR_DURATION_MS);
}

export function hideToast(): void {
  useToastStore.setState({ isVisible: false });
}
