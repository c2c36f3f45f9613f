import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { BottomInsetContext } from '@/contexts/BottomInsetContext';

interface FullScreenModalProps {
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  animationType?: 'none' | 'fade';
  children: ReactNode;
}

/** A transparent native modal that covers the system bars and the tab bar. */
export function FullScreenModal({
  onClose,
  animationType = 'none',
  children,
}: FullScreenModalProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate window, which needs a gesture root of its own. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <BottomInsetContext value={null}>{children}</BottomInsetContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
