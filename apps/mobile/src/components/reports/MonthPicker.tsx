import { addMonths, monthsOfYear, yearOf, type Month } from '@holdwell/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../i18n';
import { Select } from '../form/Select';
import { Row } from '../Row';

interface Props {
  month: Month;
  first: Month;
  last: Month;
  onChange(month: Month): void;
}

/** Month and year apart, so that five years of treatment do not make a list of sixty. */
export function MonthPicker({ month, first, last, onChange }: Props): ReactNode {
  const year = yearOf(month);
  const newest = Math.max(year, yearOf(last));
  const years = Array.from({ length: newest - Math.min(year, yearOf(first)) + 1 }, (_, back) =>
    String(newest - back),
  );
  return (
    <Row>
      <View style={styles.month}>
        <Select
          label={strings.reports.month}
          options={monthsOfYear(month)}
          labelOf={strings.dates.monthName}
          value={month}
          onChange={onChange}
        />
      </View>
      <View style={styles.year}>
        <Select
          label={strings.reports.year}
          options={years}
          labelOf={String}
          value={String(year)}
          onChange={(chosen) => onChange(addMonths(month, 12 * (Number(chosen) - year)))}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  month: { flexGrow: 3, minWidth: 180 },
  year: { flexGrow: 1, minWidth: 130 },
});
