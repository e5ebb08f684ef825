import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

type OverlayStack = [overlayIds: string[], setOverlayIds: Dispatch<SetStateAction<string[]>>];

const OverlayStackContext = createContext<OverlayStack>([[], () => undefined]);

/** Paper's modals leave what is behind them reachable by screen readers, so this hides it. */
export function OverlayLayer({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>): ReactElement {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const stack = useState<string[]>([]);
  const [overlayIds] = stack;
  return (
    <OverlayStackContext value={stack}>
      <Portal.Host>
        <OverlayLayer isCovered={overlayIds.length > 0}>{children}</OverlayLayer>
      </Portal.Host>
    </OverlayStackContext>
  );
}

/** Shows `children` above the screens and above any overlay that opened earlier. */
export function Overlay({
  isOpen = true,
  children,
}: PropsWithChildren<{ isOpen?: boolean }>): ReactElement {
  const overlayId = useId();
  const [overlayIds, setOverlayIds] = use(OverlayStackContext);

  useEffect(() => {
    if (!isOpen) return;
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [isOpen, overlayId, setOverlayIds]);

  return (
    <Portal>
      <OverlayLayer isCovered={overlayIds.at(-1) !== overlayId}>{children}</OverlayLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
});
