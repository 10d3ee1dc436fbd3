import {
  CONDITION_SCORES,
  dayOfMonth,
  rangeOfMonth,
  type Month,
  type MonthReport,
} from '@holdwell/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/use-theme';
import { strings } from '../../i18n';
import { Row } from '../Row';
import { Text } from '../Text';

const DAY_WIDTH = 10;
const BAR_WIDTH = 7;
const POINT_HEIGHT = 24;
const HEIGHT = POINT_HEIGHT * CONDITION_SCORES.length;

export function ConditionChart({
  month,
  scores,
}: {
  month: Month;
  scores: MonthReport['dailyCondition'];
}): ReactNode {
  const theme = useTheme();
  const { from, to } = rangeOfMonth(month);
  const width = dayOfMonth(to) * DAY_WIDTH;
  const spoken = scores.map(
    ({ date, score }) => `${strings.dates.brief(date)}: ${Number(score.toFixed(1))}`,
  );
  return (
    <>
      <Text variant="caption" tone="secondary">
        {strings.reports.chartScale}
      </Text>
      <View accessible role="img" aria-label={strings.reports.chartSpoken(spoken)}>
        <Svg
          width="100%"
          height={HEIGHT + 1}
          viewBox={`0 0 ${width} ${HEIGHT + 1}`}
          preserveAspectRatio="none"
        >
          {[0, ...CONDITION_SCORES].map((line) => (
            <Rect key={line} y={line * POINT_HEIGHT} width={width} height={1} fill={theme.border} />
          ))}
          {scores.map(({ date, score }) => (
            <Rect
              key={date}
              x={(dayOfMonth(date) - 0.5) * DAY_WIDTH - BAR_WIDTH / 2}
              y={HEIGHT - score * POINT_HEIGHT}
              width={BAR_WIDTH}
              height={score * POINT_HEIGHT}
              rx={2}
              fill={theme.accent}
            />
          ))}
        </Svg>
      </View>
      <Row spread>
        {[from, to].map((day) => (
          <Text key={day} variant="caption" tone="secondary">
            {strings.dates.brief(day)}
          </Text>
        ))}
      </Row>
    </>
  );
}
