import type { ReactNode } from 'react';
import { useRuntime } from '../hooks/use-app';
import { strings } from '../i18n';
import type { Channel, DeliveryProblem } from '../services/notification-sync';
import { fixDelivery } from '../services/reminders';
import { useAppStore } from '../store/app-store';
import { attempt } from '../store/notice-store';
import { Banner } from './Banner';
import { Button } from './Button';

/** Each reason why the phone may not ring on time, with the button that fixes it. */
export function DeliveryWarnings({
  channel,
  only,
}: {
  channel: Channel;
  only?: DeliveryProblem;
}): ReactNode {
  const app = useRuntime();
  const problems = useAppStore(({ delivery }) => delivery[channel]);
  return problems
    .filter((problem) => only === undefined || problem === only)
    .map((problem) => (
      <Banner key={problem} kind="caution" text={strings.delivery[channel][problem]}>
        <Button
          variant="outline"
          label={strings.delivery.fixes[problem]}
          onPress={() => attempt(() => fixDelivery(app, problem))}
        />
      </Banner>
    ));
}
