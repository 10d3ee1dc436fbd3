import { isAboutDose, type NotificationRequest, type NotificationResponse } from '@holdwell/core';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../src/components/Button';
import { Card } from '../src/components/Card';
import { Row } from '../src/components/Row';
import { Text } from '../src/components/Text';
import { Touchable } from '../src/components/Touchable';
import { COLUMN_WIDTH, space } from '../src/constants/layout';
import { strings } from '../src/i18n';
import { useTray, type BrowserPhone } from './browser-phone';
import { usePanelOpen } from './dev-settings';

const SHOWN_MS = 10_000;

/** Shows the latest delivery for a while, above the app so that it covers no control. */
export function NotificationBanners({ browserPhone }: { browserPhone: BrowserPhone }): ReactNode {
  const latest = useTray(({ tray }) => tray.at(-1));
  const [hiddenUpTo, setHiddenUpTo] = useState(0);
  useEffect(() => {
    const timeout =
      latest &&
      setTimeout(() => setHiddenUpTo((time) => Math.max(time, latest.deliveredAt)), SHOWN_MS);
    return () => clearTimeout(timeout);
  }, [latest]);

  if (!latest || latest.deliveredAt <= hiddenUpTo) return null;
  return (
    <View role="region" aria-label="Notification" style={styles.shade}>
      <NotificationCard request={latest.request} browserPhone={browserPhone} />
    </View>
  );
}

export function NotificationCard({
  request,
  browserPhone,
}: {
  request: NotificationRequest;
  browserPhone: BrowserPhone;
}): ReactNode {
  const { buttons } = strings.notifications;
  function press(action: NotificationResponse['action']): void {
    usePanelOpen.setState(false);
    // The second half of a double tap finds it gone.
    const stillThere = useTray.getState().tray.some((each) => each.request.id === request.id);
    if (stillThere) void browserPhone.act((phone) => phone.press(request.id, action));
  }
  return (
    <Card style={styles.card}>
      <Touchable label={request.title} onPress={() => press('open')}>
        <Text variant="label">{request.title}</Text>
        <Text tone="secondary">{request.body}</Text>
      </Touchable>
      {isAboutDose(request.subject) && (
        <Row>
          <Button
            grow
            variant="soft"
            label={buttons.log}
            spokenLabel={`${buttons.log} from the notification`}
            onPress={() => press('log')}
          />
          <Button grow variant="soft" label={buttons.snooze} onPress={() => press('snooze')} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  shade: { alignItems: 'center', padding: space.sm, backgroundColor: '#2C3531' },
  card: { width: '100%', maxWidth: COLUMN_WIDTH, gap: space.sm, padding: space.md },
});
