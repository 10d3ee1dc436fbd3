import { useIsFocused, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CONTROL_HEIGHT, radius, space, TARGET_SIZE } from '../constants/layout';
import { themedStyles } from '../hooks/use-theme';
import { strings } from '../i18n';
import { attempt, clearNotice, useNoticeStore, type Notice } from '../store/notice-store';
import { LiveText, Text } from './Text';
import { Touchable } from './Touchable';

/** The latest message, at the foot of the screen in front. */
export function NoticeBar(): ReactNode {
  const notice = useNoticeStore((state) => state.notice);
  return notice && <Bar {...notice} />;
}

function Bar({ kind, text, retry }: Notice): ReactNode {
  const styles = useStyles();
  const saidByScreen = usePathname() === '/timer' && kind === 'timer';
  if (!useIsFocused() || saidByScreen) return null;

  const actions = retry && [
    { label: strings.common.dismiss, onPress: clearNotice },
    { label: strings.common.retry, onPress: () => attempt(retry) },
  ];
  return (
    <View role="status" style={styles.bar}>
      <LiveText tone="background" style={styles.text}>
        {text}
      </LiveText>
      {actions?.map(({ label, onPress }) => (
        <Touchable key={label} label={label} onPress={onPress} style={styles.action}>
          <Text variant="label" tone="background" style={styles.actionLabel}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xl,
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    backgroundColor: theme.text,
  },
  text: { flexGrow: 1, paddingVertical: space.md },
  action: {
    minWidth: TARGET_SIZE,
    minHeight: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
