import { monthOf, rangeOfMonth, type Month } from '@holdwell/core';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { space } from '../../constants/layout';
import { useToday } from '../../hooks/use-app';
import { useLiveQuery } from '../../hooks/use-query';
import { strings } from '../../i18n';
import { loadMonthMarks } from '../../services/history';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { LoadFailure } from '../LoadFailure';
import { MonthStepper } from '../MonthStepper';
import { Row } from '../Row';
import { LiveText, Text } from '../Text';
import { DayCell, GridContext, type GridData } from './DayCell';
import { Mark, MARK_KINDS } from './Mark';

// The library fixes its styles at mount, so it only lays out the grid and our cells hold every colour.
const BARE_GRID = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

const Grid = memo(function Grid(data: GridData): ReactNode {
  return (
    <GridContext value={data}>
      <Calendar
        key={data.marks.month}
        current={rangeOfMonth(data.marks.month).from}
        hideExtraDays
        customHeader={WeekdayNames}
        dayComponent={DayCell}
        theme={BARE_GRID}
        style={styles.grid}
      />
    </GridContext>
  );
});

function WeekdayNames(): ReactNode {
  return (
    <View aria-hidden style={styles.weekdays}>
      {strings.weekdays.short.map((name) => (
        <Text key={name} variant="tiny" tone="secondary" centered style={styles.weekday}>
          {name}
        </Text>
      ))}
    </View>
  );
}

export function MonthCalendar({ treatmentId }: { treatmentId: string }): ReactNode {
  const today = useToday();
  const [month = monthOf(today), setMonth] = useState<Month>();
  const query = useLiveQuery(loadMonthMarks, treatmentId, month);
  const marks = query.status === 'ready' ? query.data : null;

  if (query.status === 'failed') return <LoadFailure query={query} />;
  return (
    <>
      {marks?.anyRecords === 0 && <Banner kind="info" text={strings.calendar.empty} />}
      <Card style={styles.card}>
        <MonthStepper month={month} onChange={setMonth}>
          <LiveText variant="cardTitle" centered role="heading" aria-level={2}>
            {strings.dates.month(month)}
          </LiveText>
        </MonthStepper>
        {/* The grid turns with its marks, so a logged day never shows as empty on the way. */}
        {marks && <Grid treatmentId={treatmentId} today={today} marks={marks} />}
        <Row style={styles.legend}>
          {MARK_KINDS.map((kind) => (
            <View key={kind} style={styles.legendEntry}>
              <Mark kind={kind} />
              <Text variant="caption" tone="secondary">
                {strings.calendar.legend[kind]}
              </Text>
            </View>
          ))}
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, paddingBottom: space.md, gap: space.md },
  grid: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', marginBottom: space.xs },
  weekday: { flex: 1 },
  legend: { justifyContent: 'center', columnGap: space.lg },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
