import type { ReactNode } from 'react';
import { goHome } from '../../hooks/navigation';
import { useRuntime } from '../../hooks/use-app';
import { useForm } from '../../hooks/use-form';
import { strings } from '../../i18n';
import { deleteAllData } from '../../services/delete-all';
import { showNotice } from '../../store/notice-store';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { Submit } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { Screen } from '../Screen';
import { Text } from '../Text';

export function DeleteAllScreen(): ReactNode {
  const app = useRuntime();
  const form = useForm({ confirmation: '' });
  const text = strings.deleteAll;

  async function run(): Promise<void> {
    await deleteAllData(app, form.draft.confirmation);
    goHome();
    showNotice(text.finished);
  }

  return (
    <Screen
      title={text.title}
      footer={<Submit danger form={form} label={text.confirm} onPress={() => form.submit(run)} />}
    >
      <Banner kind="danger" text={text.warning} />
      <Text tone="secondary">{text.kept}</Text>
      <Card>
        <TextField
          {...form.field('confirmation')}
          label={text.field}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
    </Screen>
  );
}
