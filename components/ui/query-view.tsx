import type { ReactNode } from "react";
import { ErrorState } from "./empty-state";

type QueryViewProps<Data> = {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Shows a query's skeleton, its failure with a retry, or its data. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
  return query.data === undefined ? skeleton : children(query.data);
}
