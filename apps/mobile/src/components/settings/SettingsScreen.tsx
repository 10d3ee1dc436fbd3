import { accessTo } from '@holdwell/core';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../constants/layout';
import { useAllows, useRuntime, useSnapshot } from '../../hooks/use-app';
import { useStoreRequest } from '../../hooks/use-store-request';
import { strings } from '../../i18n';
import { setDefaultTimer } from '../../services/settings';
import { attempt } from '../../store/notice-store';
import { Group, ListCard } from '../Card';
import { Disclaimer } from '../Disclaimer';
import { ListRow } from '../ListRow';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { DefaultTimerField } from '../timer/DefaultTimerField';

export function SettingsScreen(): ReactNode {
  return (
    <Screen tab title={strings.tabs.settings}>
      <Routine />
      <Treatments />
      <Premium />
      <Group label={strings.settings.data}>
        <ListCard>
          <ListRow
            icon="share-outline"
            title={strings.export.title}
            locked={!useAllows('export')}
            onPress={() => router.navigate('/export')}
          />
          <ListRow
            danger
            icon="trash-outline"
            title={strings.deleteAll.title}
            onPress={() => router.navigate('/delete-all')}
          />
        </ListCard>
      </Group>
      <Group label={strings.settings.about}>
        <Disclaimer />
      </Group>
      <Text variant="caption" tone="secondary" centered>
        {strings.settings.version(Constants.expoConfig?.version ?? '')}
      </Text>
    </Screen>
  );
}

function Routine(): ReactNode {
  const app = useRuntime();
  return (
    <Group label={strings.settings.routine}>
      <ListCard>
        <ListRow
          icon="notifications-outline"
          title={strings.reminders.title}
          onPress={() => router.navigate('/reminders')}
        />
        <View style={{ paddingVertical: space.lg }}>
          <DefaultTimerField
            value={useSnapshot(({ settings }) => settings.defaultTimerSec)}
            onChange={(length) => attempt(() => setDefaultTimer(app, length))}
          />
        </View>
      </ListCard>
    </Group>
  );
}

function Treatments(): ReactNode {
  const text = strings.treatment;
  const treatments = useSnapshot((snapshot) =>
    snapshot.treatments.map((treatment) => ({
      id: treatment.id,
      name: treatment.name,
      summary: `${text.kinds[treatment.kind]} · ${text.access[accessTo(snapshot, treatment)]}`,
    })),
  );
  return (
    <Group label={strings.settings.treatments}>
      <ListCard>
        {treatments.map(({ id, name, summary }) => (
          <ListRow
            key={id}
            icon="leaf-outline"
            title={name}
            details={[summary]}
            onPress={() => router.navigate(`/treatment/${id}`)}
          />
        ))}
        <ListRow
          icon="add"
          title={text.add}
          locked={!useAllows('secondTreatment')}
          onPress={() => router.navigate('/treatment/new')}
        />
      </ListCard>
    </Group>
  );
}

function Premium(): ReactNode {
  const text = strings.premium;
  const isPremium = useSnapshot(({ settings }) => settings.isPremium);
  const [waiting, send] = useStoreRequest();
  return (
    <Group label={text.badge}>
      <ListCard>
        {isPremium ? (
          <ListRow icon="sparkles-outline" title={text.title} details={[text.thanks]} />
        ) : (
          <ListRow
            icon="sparkles-outline"
            title={text.purchase}
            details={[text.pitch]}
            onPress={() => router.navigate('/paywall')}
          />
        )}
        <ListRow
          icon="color-palette-outline"
          title={strings.appearance.title}
          details={[strings.appearance.summary]}
          locked={!useAllows('appearance')}
          onPress={() => router.navigate('/appearance')}
        />
        <ListRow
          icon="refresh-outline"
          title={text.restore}
          details={waiting ? [text.waiting] : []}
          onPress={() => send('restore')}
        />
      </ListCard>
    </Group>
  );
}
