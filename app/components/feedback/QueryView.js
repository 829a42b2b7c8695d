import { ErrorState } from './ErrorState';
import { CardListSkeleton } from './Skeleton';

/** Renders `children(data)` once `query` has data, and its skeleton or error until then. */
export function QueryView({ query, skeleton = <CardListSkeleton />, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
