import { dayOfMonth, type Day } from '@holdwell/core';
import { router } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { radius, space, TARGET_SIZE } from '../../constants/layout';
import { themedStyles } from '../../hooks/use-theme';
import { strings } from '../../i18n';
import type { MonthMarks } from '../../services/history';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Mark, MARK_KINDS } from './Mark';

export interface GridData {
  treatmentId: string;
  today: Day;
  marks: MonthMarks;
}

export const GridContext = createContext<GridData | null>(null);

export function DayCell({ date }: { date?: DateData }): ReactNode {
  const styles = useStyles();
  const grid = use(GridContext);
  if (!grid || !date) return null;

  // The library's timestamp is UTC; only its dateString is the day on screen.
  const day = date.dateString as Day;
  const { doseDays, symptomDays, appointmentDays } = grid.marks;
  const daysWith = { dose: doseDays, symptoms: symptomDays, appointment: appointmentDays };
  const kinds = MARK_KINDS.filter((kind) => daysWith[kind].includes(day));
  const isToday = day === grid.today;

  const { spoken } = strings.calendar;
  const records = kinds.length > 0 ? kinds.map((kind) => spoken[kind]) : [spoken.none];
  return (
    <Touchable
      testID={`day-${day}`}
      label={[strings.dates.full(day), ...(isToday ? [spoken.today] : []), ...records].join(', ')}
      onPress={() =>
        router.navigate({
          pathname: '/day/[date]',
          params: { date: day, treatment: grid.treatmentId },
        })
      }
      style={[styles.cell, isToday && styles.today]}
    >
      <Text variant={isToday ? 'label' : 'body'} tone={day > grid.today ? 'secondary' : 'text'}>
        {dayOfMonth(day)}
      </Text>
      <View style={styles.marks}>
        {kinds.map((kind) => (
          <Mark key={kind} kind={kind} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  cell: {
    alignSelf: 'stretch',
    minHeight: TARGET_SIZE + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  today: { borderWidth: 1, borderColor: theme.strong, backgroundColor: theme.soft },
  marks: { height: 14, flexDirection: 'row', alignItems: 'center', gap: 1 },
}));
