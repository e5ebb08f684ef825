import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { useInvalidateLibrary } from "@/features/library/useInvalidateLibrary";
import { useServices } from "@/provider/ServicesContext";

import { createProgressReporter, TaskCancelledError, type ReportProgress } from "./taskControl";

export interface RunningState<TaskStep> {
  step: TaskStep;
  /** From 0 to 1. */
  progress: number;
}

interface Task<State, TaskStep> {
  step: TaskStep;
  /** Resolves with the flow's next state. `TaskCancelledError` leaves the state as it was. */
  run: (reportProgress: ReportProgress) => Promise<State>;
  getFailureState: (error: unknown) => State;
}

interface TaskFlow<State, TaskStep> {
  /** What the screen shows: the running task, or otherwise `idleState`. */
  state: State | RunningState<TaskStep>;
  idleState: State;
  /** Never rejects. It does nothing while a task is running, so a double tap opens one picker. */
  runTask: (task: Task<State, TaskStep>) => Promise<void>;
  cancelTask: () => void;
}

/**
 * Moves between states by one cancellable task at a time, which keeps the user on the screen.
 * The step "result" ends a flow, with haptic feedback.
 */
export function useTaskFlow<State extends { step: string }, TaskStep>(
  initialState: State,
): TaskFlow<State, TaskStep> {
  const { haptics } = useServices();
  const invalidateLibrary = useInvalidateLibrary();
  const [idleState, setIdleState] = useState(initialState);
  const [runningState, setRunningState] = useState<RunningState<TaskStep> | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  usePreventRemove(runningState !== null, () => undefined);
  // Android can still destroy the screen. The task would then hold the database with no Cancel.
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask({ step, run, getFailureState }: Task<State, TaskStep>): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const reportProgress = createProgressReporter(controllerRef.current.signal, (progress) =>
      setRunningState({ step, progress }),
    );
    try {
      await reportProgress(0);
      const nextState = await run(reportProgress);
      await invalidateLibrary();
      if (nextState.step === "result") haptics.playFeedback("success");
      setIdleState(nextState);
    } catch (error) {
      if (!(error instanceof TaskCancelledError)) setIdleState(getFailureState(error));
    } finally {
      controllerRef.current = null;
      setRunningState(null);
    }
  }

  return {
    state: runningState ?? idleState,
    idleState,
    runTask,
    cancelTask: () => controllerRef.current?.abort(),
  };
}
