import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { COLUMN_WIDTH, space } from '../constants/layout';
import { themedStyles } from '../hooks/use-theme';
import { closeQuestion, useDialogStore } from '../store/dialog-store';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

export function Dialog({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose(): void;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centre}>
        <Card style={styles.dialog}>
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
          {children}
        </Card>
      </ScrollView>
    </Modal>
  );
}

/** Shows what `ask` was asked. */
export function Questions(): ReactNode {
  const styles = useStyles();
  const question = useDialogStore(({ questions }) => questions[0]);
  if (!question) return null;
  const close = (): void => closeQuestion(question);
  return (
    <Dialog title={question.title} onClose={close}>
      <Text tone="secondary">{question.body}</Text>
      {/* The safe answer comes first, so that it takes the focus, and is drawn last. */}
      <View style={styles.choices}>
        <Button variant="soft" label={question.cancelLabel} onPress={close} />
        {question.choices.map(({ label, destructive, onChoose }) => (
          <Button
            key={label}
            label={label}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => {
              close();
              onChoose();
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}

const useStyles = themedStyles((theme) => ({
  backdrop: { backgroundColor: theme.backdrop },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: COLUMN_WIDTH - 2 * space.xl, gap: space.md },
  choices: { flexDirection: 'column-reverse', gap: space.sm, marginTop: space.xs },
}));
