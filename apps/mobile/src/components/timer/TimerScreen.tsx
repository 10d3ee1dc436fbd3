import { formatCountdown, timeOf, type TimerLength } from '@holdwell/core';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/layout';
import { goHome } from '../../hooks/navigation';
import { useRuntime, useSnapshot } from '../../hooks/use-app';
import { useCountdown } from '../../hooks/use-countdown';
import { strings } from '../../i18n';
import { cancelTimer, startTimer } from '../../services/timer';
import { attempt, showNotice } from '../../store/notice-store';
import { Button } from '../Button';
import { DeliveryWarnings } from '../DeliveryWarnings';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Screen } from '../Screen';
import { LiveText, Text } from '../Text';
import { UndoDose } from '../UndoDose';
import { ProgressRing } from './ProgressRing';
import { TimerButtons } from './TimerButtons';

/** The figure is already very large, and must stay inside its ring. */
const LARGEST_FIGURE_SCALE = 1.3;

export function TimerScreen(): ReactNode {
  const timer = useSnapshot((snapshot) => snapshot.timer);
  const secondsLeft = useCountdown(timer);

  if (!timer || timer.state === 'cancelled') {
    return (
      <Screen title={strings.timer.title}>
        <EmptyState
          icon="timer-outline"
          title={strings.timer.none}
          body={strings.timer.chooseLength}
        >
          <TimerButtons />
        </EmptyState>
      </Screen>
    );
  }

  const { durationSec, endsAt } = timer;
  const running = secondsLeft > 0;
  return (
    <Screen title={strings.timer.title} besideTitle={<UndoDose label={strings.timer.undoDose} />}>
      <View style={styles.stage}>
        <ProgressRing key={endsAt} secondsLeft={secondsLeft} totalSeconds={durationSec}>
          {!running && <Icon name="checkmark" size={44} />}
          <Text
            variant="countdown"
            testID={running ? 'countdown' : undefined}
            maxFontSizeMultiplier={LARGEST_FIGURE_SCALE}
          >
            {running ? formatCountdown(secondsLeft) : strings.timer.done}
          </Text>
        </ProgressRing>
        <LiveText tone="secondary" centered>
          {running
            ? strings.timer.running(durationSec)
            : strings.timer.finished(durationSec, timeOf(endsAt))}
        </LiveText>
        <View style={styles.controls}>
          {running ? <WhileRunning length={durationSec} /> : <WhenDone length={durationSec} />}
        </View>
      </View>
    </Screen>
  );
}

function WhileRunning({ length }: { length: TimerLength }): ReactNode {
  const app = useRuntime();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function cancel(): Promise<void> {
    await cancelTimer(app);
    goHome();
    showNotice(strings.timer.cancelled);
  }

  return (
    <>
      <Row>
        <Button
          grow
          variant="outline"
          label={strings.timer.cancel}
          onPress={() => attempt(cancel)}
        />
        <Button
          grow
          variant="soft"
          label={strings.timer.restart}
          onPress={() => attempt(() => startTimer(app, length))}
        />
      </Row>
      <DeliveryWarnings channel="timer" />
    </>
  );
}

function WhenDone({ length }: { length: TimerLength }): ReactNode {
  const app = useRuntime();
  return (
    <>
      {length === 60 && (
        <Button
          icon="play"
          label={strings.timer.startLong}
          onPress={() => attempt(() => startTimer(app, 300))}
        />
      )}
      <Button variant="soft" label={strings.common.goHome} onPress={goHome} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
  controls: { alignSelf: 'stretch', minHeight: 108, gap: space.md },
});
