import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { explain } from '@/domain/refusal';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/locales/common';
import { kitStrings } from '@/locales/kit';
import { translator } from '@/locales/translate';
import { currentLanguage } from '@/stores/preferences';
import { space } from '@/theme';
import { Button } from './Button';
import { Column, Row } from './Flex';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { useOverlays } from './overlays';
import { Text } from './Text';

export interface Question {
  title: string;
  /** One sentence on what will happen. */
  message?: string;
  /** Names the action: "Delete", not "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  icon?: IconName;
  /** Runs while the dialog stays open. A failure is shown inside, and the user may try again. */
  action?: () => Promise<unknown>;
}

let asked = 0;
let answerPending: ((agreed: boolean) => void) | undefined;

/** Resolves true once the user has agreed and `action`, if any, has succeeded. */
export function confirm(question: Question): Promise<boolean> {
  answerPending?.(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean) => {
      if (answerPending === answer) {
        answerPending = undefined;
        useOverlays.setState({ question: null });
      }
      resolve(agreed);
    };
    answerPending = answer;
    useOverlays.setState({ question: <QuestionDialog key={asked++} {...question} onAnswer={answer} /> });
  });
}

export function confirmDiscard(): Promise<boolean> {
  const t = translator(kitStrings, currentLanguage());
  return confirm({
    title: t('discardTitle'),
    message: t('discardMessage'),
    confirmLabel: t('discard'),
    cancelLabel: t('keepEditing'),
    danger: true,
  });
}

export function ConfirmHost(): ReactNode {
  return useOverlays(({ open, question }) => (open.length === 0 ? question : null));
}

function QuestionDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  icon,
  action,
  onAnswer,
}: Question & { onAnswer: (agreed: boolean) => void }): ReactElement {
  const t = useStrings(commonStrings);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const cancel = () => {
    if (!busy) onAnswer(false);
  };
  const agree = async () => {
    setBusy(true);
    try {
      await action?.();
      onAnswer(true);
    } catch (error) {
      setFailure(explain(error, currentLanguage()));
      setBusy(false);
    }
  };
  return (
    <Overlay label={title} onClose={cancel} maxWidth={440} testID="confirm">
      <ScrollView style={styles.scroller} contentContainerStyle={styles.body}>
        <Column align="center" gap="sm">
          <IconTile
            icon={icon ?? (danger ? 'warning-outline' : 'help-circle-outline')}
            accent={danger ? 'red' : 'blue'}
            size={58}
          />
          <Text variant="title" level={2} align="center">
            {title}
          </Text>
          {message ? (
            <Text tone="muted" align="center">
              {message}
            </Text>
          ) : null}
        </Column>
        <Notice kind="error" message={failure} />
        <Row wrap align="stretch">
          <Button
            look="outline"
            label={cancelLabel ?? t('cancel')}
            disabled={busy}
            onPress={cancel}
            style={styles.button}
          />
          <Button
            look={danger ? 'danger' : 'solid'}
            label={confirmLabel}
            busy={busy}
            onPress={agree}
            style={styles.button}
          />
        </Row>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  body: { padding: space.xxl, gap: space.xl },
  button: { flexGrow: 1, flexBasis: 170 },
});
