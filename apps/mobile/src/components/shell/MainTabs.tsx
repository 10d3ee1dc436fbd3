import { TabList, Tabs, TabSlot, TabTrigger, type TabTriggerSlotProps } from 'expo-router/ui';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../hooks/use-theme';
import { strings } from '../../i18n';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { AdBanner } from './AdBanner';

const TABS = [
  { name: 'home', href: '/', icon: 'home' },
  { name: 'calendar', href: '/calendar', icon: 'calendar' },
  { name: 'reports', href: '/reports', icon: 'stats-chart' },
  { name: 'settings', href: '/settings', icon: 'settings' },
] as const;

export function MainTabs(): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs style={[styles.tabs, { paddingBottom: bottom }]}>
      <View style={styles.fill}>
        <TabSlot style={styles.fill} />
      </View>
      <AdBanner />
      <TabList asChild>
        <TabBar>
          {TABS.map((tab) => (
            <TabTrigger key={tab.name} name={tab.name} href={tab.href} asChild>
              <TabButton tab={tab} />
            </TabTrigger>
          ))}
        </TabBar>
      </TabList>
    </Tabs>
  );
}

function TabBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <View role="navigation">
      <View role="tablist" aria-label={strings.tabs.label} style={useStyles().bar}>
        {children}
      </View>
    </View>
  );
}

function TabButton({
  tab,
  isFocused,
  onPress,
}: TabTriggerSlotProps & { tab: (typeof TABS)[number] }): ReactNode {
  const styles = useStyles();
  const tone = isFocused ? 'strong' : 'secondary';
  return (
    <Pressable
      role="tab"
      aria-label={strings.tabs[tab.name]}
      aria-selected={isFocused}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <Icon name={isFocused ? tab.icon : `${tab.icon}-outline`} size={24} tone={tone} />
      <Text variant="tiny" tone={tone}>
        {strings.tabs[tab.name]}
      </Text>
    </Pressable>
  );
}

const useStyles = themedStyles((theme) => ({
  tabs: { flex: 1, backgroundColor: theme.card },
  fill: { flex: 1, flexShrink: 1 },
  bar: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1, borderTopColor: theme.border },
  tab: {
    flexGrow: 1,
    minWidth: 60,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  pressed: { backgroundColor: theme.soft },
}));
