import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, MIN_TOUCH_SIZE } from '../../theme';

interface OverlayProps {
  position: 'center' | 'bottom';
  onClose(): void;
  children: ReactNode;
}

/** A modal layer over a scrim. The back button and a press on the scrim close it. */
export function Overlay({
  position,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          styles[position],
          { paddingTop: insets.top + MIN_TOUCH_SIZE },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
}));
