import { endedRecently, formatCountdown, offersTimer, timeOf } from '@holdwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, space } from '../../constants/layout';
import { useSnapshot } from '../../hooks/use-app';
import { useCountdown } from '../../hooks/use-countdown';
import { useStartTimer } from '../../hooks/use-start-timer';
import { strings } from '../../i18n';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { TimerButtons } from '../timer/TimerButtons';

export function TimerPanel(): ReactNode {
  return (
    <Card style={styles.card}>
      <TimerLine />
      <TimerButtons />
    </Card>
  );
}

/** The heading, the offer or the countdown: all one height, so that the buttons below never move. */
function TimerLine(): ReactNode {
  const start = useStartTimer();
  const { timer, offered, justEnded } = useSnapshot((snapshot) => ({
    timer: snapshot.timer,
    offered: offersTimer(snapshot) ? snapshot.settings.defaultTimerSec : null,
    justEnded: snapshot.timer !== null && endedRecently(snapshot.timer, snapshot.moment.now),
  }));
  const secondsLeft = useCountdown(timer);

  if (secondsLeft > 0) {
    return (
      <Button
        icon="timer-outline"
        label={strings.timer.left(formatCountdown(secondsLeft))}
        spokenLabel={strings.timer.open}
        onPress={() => router.navigate('/timer')}
      />
    );
  }
  if (offered)
    return (
      <Button icon="play" label={strings.timer.offer(offered)} onPress={() => start(offered)} />
    );
  return (
    <View style={styles.heading}>
      <Icon name={justEnded ? 'checkmark' : 'timer-outline'} size={24} />
      <Text variant="cardTitle">
        {timer && justEnded ? strings.timer.doneAt(timeOf(timer.endsAt)) : strings.timer.idle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
  heading: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
});
