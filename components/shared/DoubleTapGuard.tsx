import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Covers a parent that has just appeared, so that the second tap of a double tap misses it. */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
