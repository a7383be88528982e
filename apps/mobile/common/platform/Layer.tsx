import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Animated, Modal, useAnimatedValue } from "react-native";
import { ToastHost } from "../components/Toasts";

export interface LayerProps {
  label: string;
  /** Android's back button, or Escape. */
  onClose(): void;
  children: ReactNode;
}

const HANDOVER_MS = 50;
const FADE_MS = 150;

/**
 * Covers the screen for as long as it is mounted. iOS ignores a modal that opens or closes while another
 * is moving, so this one has no system animation, and opens just after the one that it replaces has gone.
 */
export function Layer({ label, onClose, children }: LayerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const opacity = useAnimatedValue(0);
  useEffect(() => {
    const timer = setTimeout(() => setIsOpen(true), HANDOVER_MS);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => {
    if (isOpen) Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver: true }).start();
  }, [isOpen, opacity]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isOpen}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* A modal is a window of its own, above the app's toasts. */}
      <ToastHost>
        <Animated.View style={{ flex: 1, opacity }}>{children}</Animated.View>
      </ToastHost>
    </Modal>
  );
}
