import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScanCatcher } from '@/components/scan/ScanCatcher';
import { useModalAnimation } from '@/hooks/useModalAnimation';
import { makeStyles, radius, space } from '@/theme';

interface Props {
  label: string;
  onClose: () => void;
  maxWidth: number;
  atBottom?: boolean;
  /** Takes the full height, for a virtual list. */
  tall?: boolean;
  /** Another overlay lies on top. */
  covered?: boolean;
  testID?: string;
  children: ReactNode;
}

/** The scrim and panel under Dialog, Sheet and confirm(). The scrim, Back and Escape close it. */
export function Overlay({
  label,
  onClose,
  maxWidth,
  atBottom,
  tall,
  covered,
  testID,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animation = useModalAnimation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={animation}
      aria-label={label}
      onRequestClose={onClose}
      // In a browser a covered modal loses its role but stays in reach of screen readers.
      {...(covered && { inert: true })}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[
            styles.fill,
            atBottom ? styles.bottom : styles.centre,
            { marginTop: insets.top + space.lg },
            !atBottom && { marginBottom: insets.bottom + space.lg },
          ]}
        >
          {/* The panel takes the first focus, so that a scanner's Enter presses no button. */}
          <View
            tabIndex={-1}
            testID={testID}
            style={[
              styles.panel,
              { maxWidth },
              tall && styles.tall,
              atBottom && [styles.sheet, { paddingBottom: insets.bottom }],
            ]}
          >
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
      <ScanCatcher />
    </Modal>
  );
}

const useStyles = makeStyles(({ color, shadow }) => ({
  scrim: { backgroundColor: color.scrim },
  fill: { flex: 1, pointerEvents: 'box-none' },
  centre: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: color.hairline,
    backgroundColor: color.card,
    boxShadow: shadow.floating,
  },
  sheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
  tall: { height: 640 },
}));
