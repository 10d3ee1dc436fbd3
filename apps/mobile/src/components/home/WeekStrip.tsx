import { dayOfMonth, doseOn, weekdayOf, weekEndingOn, type Day } from '@holdwell/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../constants/layout';
import { openDose } from '../../hooks/navigation';
import { useShownTreatment, useToday } from '../../hooks/use-app';
import { themedStyles } from '../../hooks/use-theme';
import { strings } from '../../i18n';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function WeekStrip(): ReactNode {
  const styles = useStyles();
  const today = useToday();
  return (
    <View role="group" aria-label={strings.home.week} style={styles.strip}>
      {weekEndingOn(today).map((day) => (
        <DayTile key={day} day={day} isToday={day === today} />
      ))}
    </View>
  );
}

function DayTile({ day, isToday }: { day: Day; isToday: boolean }): ReactNode {
  const styles = useStyles();
  const { id, logged } = useShownTreatment((treatment) => ({
    id: treatment.id,
    logged: doseOn(treatment, day) !== undefined,
  }));
  return (
    <View style={styles.day}>
      <Text variant="tiny" aria-hidden centered tone={isToday ? 'strong' : 'secondary'}>
        {strings.weekdays.short[weekdayOf(day)]}
      </Text>
      <Touchable
        label={strings.home.dayState(strings.dates.heading(day), logged)}
        onPress={() => openDose(id, day)}
        style={[styles.tile, logged && styles.logged, isToday && styles.today]}
      >
        <Text variant="label">{dayOfMonth(day)}</Text>
        <Icon
          name={logged ? 'checkmark-circle' : 'ellipse-outline'}
          size={16}
          tone={logged ? 'strong' : 'secondary'}
        />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  // Seven 44-point targets leave 3 between each two on a 360 screen.
  strip: { flexDirection: 'row', gap: 3 },
  day: { flex: 1, gap: 2 },
  tile: {
    alignItems: 'center',
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: radius.control,
    backgroundColor: theme.card,
  },
  logged: { borderColor: theme.soft, backgroundColor: theme.soft },
  today: { borderColor: theme.strong },
}));
