import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../constants/layout';
import { goBack } from '../hooks/navigation';
import { themedStyles } from '../hooks/use-theme';
import { strings } from '../i18n';
import { RoundButton } from './Button';
import { NoticeBar } from './NoticeBar';
import { Text } from './Text';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab has a large title and no way back, and leaves the bottom edge to the tab bar. */
  tab?: boolean;
  /** Null hides the back button. */
  onBack?: (() => void) | null;
  aboveTitle?: ReactNode;
  besideTitle?: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen(props: ScreenProps): ReactNode {
  const {
    title,
    subtitle,
    tab,
    onBack = tab ? null : goBack,
    aboveTitle,
    besideTitle,
    footer,
    children,
  } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: tab ? 0 : insets.bottom }]}
    >
      <KeyboardAvoidingView behavior="padding" enabled={!tab} style={styles.screen}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {aboveTitle}
          <View style={styles.header}>
            {onBack && (
              <RoundButton icon="chevron-back" label={strings.common.back} onPress={onBack} />
            )}
            <View style={styles.titles}>
              <Text variant={onBack ? 'headline' : 'title'} role="heading" aria-level={1}>
                {title}
              </Text>
              {subtitle !== undefined && <Text tone="secondary">{subtitle}</Text>}
            </View>
            {besideTitle}
          </View>
          {children}
        </ScrollView>
        <NoticeBar />
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.background },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  titles: { flex: 1, minWidth: '40%' },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: theme.border,
  },
}));
