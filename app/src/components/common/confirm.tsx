import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';
import { create } from 'zustand';
import { onAccountChange } from '../../auth/session';
import { useSettled } from '../../hooks/useSettled';
import { space, themedStyles } from '../../styles/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  /** The button that goes ahead, named after what it does. */
  action: string;
}

const useOpenQuestion = create<{ open?: Question & { settle: (agreed: boolean) => void } }>(
  () => ({}),
);

/** Asks before something that cannot be taken back. Resolves true if the user goes ahead. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise(settle => useOpenQuestion.setState({ open: { ...question, settle } }));
}

function answer(agreed: boolean): void {
  useOpenQuestion.getState().open?.settle(agreed);
  useOpenQuestion.setState({ open: undefined });
}

onAccountChange(() => answer(false));

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const question = useOpenQuestion(state => state.open);
  // The dialog can open under the finger, where the second half of a double tap would agree to it.
  const ready = useSettled(question);
  if (!question) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={() => answer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card style={styles.dialog}>
          <Text variant="header" role="heading">
            {question.title}
          </Text>
          <Text color="inkMuted">{question.message}</Text>
          <Button
            kind="danger"
            label={question.action}
            disabled={!ready}
            onPress={() => answer(true)}
          />
          <Button kind="outlined" label={t('common.cancel')} onPress={() => answer(false)} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: space.md, padding: space.xl },
}));
