import { PREMIUM_FEATURES, type PremiumFeature } from '@holdwell/core';
import type { ReactNode } from 'react';
import { useRuntime } from '../../hooks/use-app';
import { useStoreRequest } from '../../hooks/use-store-request';
import { strings } from '../../i18n';
import { canPurchase } from '../../services/premium';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card, Group, ListCard } from '../Card';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Screen } from '../Screen';

const ICONS: Record<PremiumFeature, IconName> = {
  secondTreatment: 'leaf-outline',
  reports: 'stats-chart-outline',
  weekdayReminders: 'notifications-outline',
  export: 'share-outline',
  longNotes: 'create-outline',
  appearance: 'color-palette-outline',
  noAds: 'eye-off-outline',
};

export function Paywall({ wanted, tab }: { wanted?: PremiumFeature; tab?: boolean }): ReactNode {
  const text = strings.premium;
  const available = canPurchase(useRuntime());
  const [waiting, send] = useStoreRequest();
  const row = (feature: PremiumFeature): ReactNode => (
    <ListRow
      key={feature}
      icon={ICONS[feature]}
      title={text.features[feature].title}
      details={[text.features[feature].body]}
    />
  );
  return (
    <Screen
      tab={tab}
      title={text.title}
      subtitle={text.alwaysFree}
      footer={
        available ? (
          <Button
            label={waiting ? text.waiting : text.purchase}
            busy={waiting}
            onPress={() => send('purchase')}
          />
        ) : (
          <Banner kind="info" text={text.unavailable} />
        )
      }
    >
      {wanted && (
        <Card soft style={{ paddingVertical: 0 }}>
          {row(wanted)}
        </Card>
      )}
      <Group label={wanted ? text.alsoIncluded : text.included}>
        <ListCard>{PREMIUM_FEATURES.filter((feature) => feature !== wanted).map(row)}</ListCard>
      </Group>
      {available && <Button variant="plain" label={text.restore} onPress={() => send('restore')} />}
    </Screen>
  );
}
