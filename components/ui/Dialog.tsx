import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { breakpoint, space, useLayout, type Accent } from '@/theme';
import { confirmDiscard } from './confirm';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { useOverlays } from './overlays';
import { SectionTitle } from './SectionTitle';

export interface DialogProps {
  title: string;
  onClose: () => void;
  /** Leave it out when the dialog is only rendered while open. */
  open?: boolean;
  hint?: string;
  icon?: IconName;
  accent?: Accent;
  /** Asks before closing, so that typed text is not lost. */
  dirty?: boolean;
  /** Buttons, side by side and always in view. Give each `grow`. */
  footer?: ReactNode;
  /** False gives a tall body with no padding, for a virtual list. */
  scroll?: boolean;
  testID?: string;
  children?: ReactNode;
}

/** A centred panel. Its content is mounted only while it is open. */
export function Dialog({ open = true, ...rest }: DialogProps): ReactElement | null {
  return open ? <Panel {...rest} /> : null;
}

/** A dialog that sits on the bottom edge of a phone, within the thumb's reach. */
export function Sheet({ open = true, ...rest }: DialogProps): ReactElement | null {
  const { phone } = useLayout();
  return open ? <Panel atBottom={phone} {...rest} /> : null;
}

function Panel({
  title,
  hint,
  icon,
  accent,
  dirty,
  footer,
  scroll = true,
  atBottom,
  onClose,
  testID,
  children,
}: DialogProps & { atBottom?: boolean }): ReactElement {
  const t = useStrings(commonStrings);
  const id = useId();
  const question = useOverlays((overlays) => (overlays.open.at(-1) === id ? overlays.question : null));
  const underDialog = useOverlays(({ open }) => open.slice(0, -1).includes(id));
  useEffect(() => {
    useOverlays.setState(({ open }) => ({ open: [...open, id] }));
    return () => useOverlays.setState(({ open }) => ({ open: open.filter((other) => other !== id) }));
  }, [id]);

  const close = async () => {
    if (!dirty || (await confirmDiscard())) onClose();
  };
  return (
    <Overlay
      label={title}
      onClose={close}
      maxWidth={atBottom ? breakpoint.tablet : 520}
      atBottom={atBottom}
      tall={!scroll}
      covered={underDialog || question !== null}
      testID={testID}
    >
      <View style={styles.header}>
        <SectionTitle
          {...{ title, hint, icon, accent }}
          trailing={<IconButton icon="close" look="inset" label={t('close')} onPress={close} />}
        />
      </View>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixed}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      {question}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.lg },
  scroller: { flexGrow: 0 },
  body: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
  fixed: { flex: 1 },
  footer: { flexDirection: 'row', gap: space.sm, padding: space.lg, paddingTop: space.xs },
});
