import type { Month, MonthReport } from '@holdwell/core';
import type { ReactNode } from 'react';
import { space } from '../../constants/layout';
import { strings } from '../../i18n';
import { Card, Group } from '../Card';
import { FigureTile } from '../FigureTile';
import { Row } from '../Row';
import { Text } from '../Text';
import { ConditionChart } from './ConditionChart';

export function ReportCards(report: MonthReport & { month: Month }): ReactNode {
  const { month, adherence, longestStreak, averageCondition, symptomCounts, dailyCondition } =
    report;
  const text = strings.reports;
  return (
    <>
      <Row>
        <FigureTile
          testID="adherence"
          label={text.adherence}
          value={adherence ? text.percent(adherence.percent) : text.noFigure}
          caption={adherence ? text.dosesOfDays(adherence.doses, adherence.days) : text.beforeStart}
        />
        <FigureTile
          testID="longest-streak"
          label={text.longestStreak}
          value={longestStreak}
          caption={text.inARow(longestStreak)}
        />
        <FigureTile
          testID="average-condition"
          label={text.averageCondition}
          value={averageCondition?.toFixed(1) ?? text.noFigure}
          caption={averageCondition === null ? text.noSymptoms : strings.symptoms.scale}
        />
      </Row>
      {dailyCondition.length > 0 && (
        <>
          <Group label={text.chart}>
            <Card style={{ gap: space.xs }}>
              <ConditionChart month={month} scores={dailyCondition} />
            </Card>
          </Group>
          <Group label={text.symptomCounts}>
            <Card style={{ gap: space.md }}>
              {symptomCounts.map(({ type, count }) => (
                <Row key={type} spread accessible>
                  <Text tone={count > 0 ? 'text' : 'secondary'}>
                    {strings.symptoms.types[type]}
                  </Text>
                  <Text
                    variant="label"
                    tone={count > 0 ? 'text' : 'secondary'}
                    testID={`count-${type}`}
                  >
                    {count}
                  </Text>
                </Row>
              ))}
            </Card>
          </Group>
        </>
      )}
    </>
  );
}
