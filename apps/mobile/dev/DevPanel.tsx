import { isAboutDose, momentAt, type NotificationRequest } from '@holdwell/core';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../src/components/Button';
import { Group } from '../src/components/Card';
import { Dialog } from '../src/components/Dialog';
import { ChoiceField } from '../src/components/form/ChoiceField';
import { Text } from '../src/components/Text';
import { Touchable } from '../src/components/Touchable';
import { strings } from '../src/i18n';
import type { Runtime } from '../src/services/runtime';
import { useAppStore } from '../src/store/app-store';
import { attempt } from '../src/store/notice-store';
import type { SimulatedPhone } from '../test/phone/simulated-phone';
import { addSampleRecords } from '../test/support/sample-records';
import { useTray, type BrowserPhone } from './browser-phone';
import { DEV_CHOICES, useDevSettings, usePanelOpen, type DevSettings } from './dev-settings';
import { NotificationCard } from './NotificationBanners';
import { returnToApp } from './system-events';

const LABELS: Record<keyof DevSettings, string> = {
  billing: 'Billing',
  storeRecord: 'The store’s record',
  ad: 'Ad (from the next launch)',
  disk: 'Disk',
};

const close = (): void => usePanelOpen.setState(false);

export function DevPanel({ browserPhone }: { browserPhone: BrowserPhone | null }): ReactNode {
  const open = usePanelOpen();
  const app = useAppStore(({ runtime }) => runtime);
  if (!app) return null;
  return (
    <View role="region" aria-label="Development" style={styles.edge}>
      <Touchable
        label="Dev panel"
        onPress={() => usePanelOpen.setState(true)}
        style={styles.handle}
      />
      {open && (
        <Dialog title="Dev panel" onClose={close}>
          <Button label={strings.common.close} onPress={close} />
          {browserPhone && <PhoneControls browserPhone={browserPhone} />}
          <StandInControls />
          <Button
            variant="soft"
            label="Load sample data"
            onPress={() =>
              attempt(() => addSampleRecords(app, { days: 90, seed: 'sample' })).then(close)
            }
          />
          <Schedule app={app} />
        </Dialog>
      )}
    </View>
  );
}

function PhoneControls({ browserPhone }: { browserPhone: BrowserPhone }): ReactNode {
  const { tray } = useTray();
  const [shown, setShown] = useState(() => browserPhone.act(({ state }) => ({ ...state })));

  function change(action: (phone: SimulatedPhone) => unknown): void {
    browserPhone.act(action);
    setShown(browserPhone.act(({ state }) => ({ ...state })));
    void returnToApp();
  }

  function deliverNext(phone: SimulatedPhone): void {
    const next = phone.forecast(8).find(({ request }) => isAboutDose(request.subject));
    if (next) phone.add({ ...next.request, trigger: { type: 'now' } });
    close();
  }

  return (
    <>
      <ChoiceField
        label="Permission"
        options={['granted', 'askable', 'blocked'] as const}
        labelOf={String}
        value={shown.status}
        onChange={(status) => change(({ state }) => (state.status = status))}
      />
      <ChoiceField
        label="Exact alarms"
        options={['on', 'off']}
        labelOf={String}
        value={shown.exactAlarms ? 'on' : 'off'}
        onChange={(choice) => change((phone) => phone.setExactAlarms(choice === 'on'))}
      />
      <ChoiceField
        label="Muted channel"
        options={['neither', 'reminders', 'timer'] as const}
        labelOf={String}
        value={shown.muted[0] ?? 'neither'}
        onChange={(channel) =>
          change(({ state }) => (state.muted = channel === 'neither' ? [] : [channel]))
        }
      />
      <Button
        variant="soft"
        label="Deliver the next reminder now"
        onPress={() => browserPhone.act(deliverNext)}
      />
      <Group label={`Tray (${tray.length})`}>
        {tray.map(({ request }) => (
          <NotificationCard key={request.id} request={request} browserPhone={browserPhone} />
        ))}
      </Group>
    </>
  );
}

function StandInControls(): ReactNode {
  const settings = useDevSettings();
  return (Object.keys(LABELS) as (keyof DevSettings)[]).map((key) => (
    <ChoiceField<string>
      key={key}
      label={LABELS[key]}
      options={DEV_CHOICES[key]}
      labelOf={String}
      value={settings[key]}
      onChange={(choice) => {
        useDevSettings.setState({ [key]: choice });
        void returnToApp();
      }}
    />
  ));
}

function describeTrigger({ trigger }: NotificationRequest, zone: string): string {
  if (trigger.type === 'weekly')
    return `${strings.weekdays.long[trigger.weekday]}s ${trigger.time}`;
  return trigger.type === 'date' ? momentAt(trigger.at, zone).stamp.slice(0, 19) : 'now';
}

function Schedule({ app }: { app: Runtime }): ReactNode {
  const snapshot = useAppStore((state) => state.snapshot);
  const [pending, setPending] = useState<NotificationRequest[]>([]);
  useEffect(
    () => void app.idle().then(app.device.notifier.pending).then(setPending),
    [app, snapshot],
  );
  return (
    <Group label={`Scheduled (${pending.length})`}>
      {pending.map((request) => (
        <Text key={request.id} variant="caption">
          {request.subject.kind}: {describeTrigger(request, app.device.clock.zone())}
        </Text>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  // It fits inside the screen's margin, clear of the app's controls.
  edge: { position: 'absolute', right: 0, top: '45%' },
  handle: {
    width: 12,
    height: 48,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#83928C55',
  },
});
