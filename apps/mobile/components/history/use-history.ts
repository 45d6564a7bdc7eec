import { historyQuery, wholeHistory } from '@/lib/queries/conversations';
import { useJoinedPages } from '@/lib/store/use-joined-pages';

export const useHistory = () => useJoinedPages(historyQuery.useInfiniteQuery(wholeHistory));
