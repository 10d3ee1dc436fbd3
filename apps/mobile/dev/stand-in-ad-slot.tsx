import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../src/components/Text';
import { themedStyles } from '../src/hooks/use-theme';
import type { AdSlot } from '../src/platform/device';
import { useDevSettings } from './dev-settings';

function Placeholder(): ReactNode {
  return (
    <View role="complementary" aria-label="Advertisement" testID="ad" style={useStyles().banner}>
      <Text variant="group" tone="secondary">
        Advertisement
      </Text>
    </View>
  );
}

function Broken(): ReactNode {
  throw new Error('The ad crashed while drawing');
}

export const standInAdSlot: AdSlot = {
  async load() {
    const { ad } = useDevSettings.getState();
    if (ad === 'fails') throw new Error('No ad could be loaded');
    if (ad === 'none') return null;
    if (ad === 'slow') await new Promise((resolve) => setTimeout(resolve, 4000));
    return ad === 'throws' ? Broken : Placeholder;
  },
};

const useStyles = themedStyles((theme) => ({
  banner: {
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.background,
  },
}));
