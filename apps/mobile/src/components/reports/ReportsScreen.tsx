import { monthOf, type Month } from '@holdwell/core';
import { useState, type ReactNode } from 'react';
import { useShownTreatment, useToday } from '../../hooks/use-app';
import { useLiveQuery } from '../../hooks/use-query';
import { strings } from '../../i18n';
import { loadReport } from '../../services/history';
import { EmptyState } from '../EmptyState';
import { LoadFailure } from '../LoadFailure';
import { PremiumOnly } from '../paywall/PremiumOnly';
import { Screen } from '../Screen';
import { TreatmentSelector } from '../TreatmentSelector';
import { MonthPicker } from './MonthPicker';
import { ReportCards } from './ReportCards';

export function ReportsScreen(): ReactNode {
  return (
    <PremiumOnly tab feature="reports">
      <Reports />
    </PremiumOnly>
  );
}

function Reports(): ReactNode {
  const thisMonth = monthOf(useToday());
  const [month = thisMonth, setMonth] = useState<Month>();
  const query = useLiveQuery(
    loadReport,
    useShownTreatment(({ id }) => id),
    month,
  );
  return (
    <Screen tab title={strings.tabs.reports}>
      <TreatmentSelector />
      <LoadFailure query={query} />
      {query.status === 'ready' && (
        <>
          <MonthPicker
            month={month}
            first={query.data.firstMonth}
            last={thisMonth}
            onChange={setMonth}
          />
          {query.data.report ? (
            <ReportCards month={query.data.month} {...query.data.report} />
          ) : (
            <EmptyState
              icon="stats-chart-outline"
              title={strings.reports.empty}
              body={strings.reports.emptyBody}
            />
          )}
        </>
      )}
    </Screen>
  );
}
