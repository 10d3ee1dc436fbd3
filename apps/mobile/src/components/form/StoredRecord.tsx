import type { ReactNode } from 'react';
import { useQueryOnce } from '../../hooks/use-query';
import type { Runtime } from '../../services/runtime';
import { LoadFailure } from '../LoadFailure';
import { MissingScreen } from '../MissingScreen';
import { Screen } from '../Screen';

interface Props<Stored> {
  title: string;
  id: string;
  load(app: Runtime, id: string): Promise<Stored | null>;
  children(record: Stored): ReactNode;
}

/** Loads the record that a link names, for its form. */
export function StoredRecord<Stored>({ title, id, load, children }: Props<Stored>): ReactNode {
  const query = useQueryOnce(load, id);
  if (query.status === 'ready')
    return query.data ? children(query.data) : <MissingScreen what="record" />;
  return (
    <Screen title={title}>
      <LoadFailure query={query} />
    </Screen>
  );
}
