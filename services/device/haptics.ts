import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

import type { Haptics } from "@/services/types";

const FEEDBACK_PLAYERS = {
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const haptics: Haptics = {
  playFeedback(kind) {
    FEEDBACK_PLAYERS[kind]().catch(() => undefined);
  },
};
