export { CacheAge } from './CacheAge';
export { ConfirmSheet } from './ConfirmSheet';
export { EmptyState } from './EmptyState';
export { ErrorState } from './ErrorState';
export { OfflineBanner } from './OfflineBanner';
export { PagedList } from './PagedList';
export { QueryView } from './QueryView';
export { Sheet } from './Sheet';
export { CardListSkeleton, Skeleton, SkeletonGroup } from './Skeleton';
