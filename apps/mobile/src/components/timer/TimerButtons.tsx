import { TIMER_LENGTHS } from '@holdwell/core';
import type { ReactNode } from 'react';
import { useStartTimer } from '../../hooks/use-start-timer';
import { strings } from '../../i18n';
import { Button } from '../Button';
import { Row } from '../Row';

export function TimerButtons(): ReactNode {
  const start = useStartTimer();
  return (
    <Row>
      {TIMER_LENGTHS.map((length) => (
        <Button
          key={length}
          grow
          variant="soft"
          label={strings.timer.length(length)}
          onPress={() => start(length)}
        />
      ))}
    </Row>
  );
}
