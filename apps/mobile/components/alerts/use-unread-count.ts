import { listAlerts } from '@wontak/contracts/alerts';
import { useEffect, useRef } from 'react';
import { unreadQuery } from '@/lib/queries/alerts';
import { refetchRoutes } from '@/lib/store/api';
import { useAppDispatch } from '@/lib/store/hooks';
import { usePolling } from '@/lib/store/use-polling';

const COUNT_EVERY_MS = 10_000;

/** Only the count is polled, while its screen is in view. When it rises, the list is fetched again. */
export function useUnreadCount() {
  const dispatch = useAppDispatch();
  const unread = unreadQuery.useQuery({}, { ...usePolling(COUNT_EVERY_MS), refetchOnMountOrArgChange: true })
    .data?.unread;

  const known = useRef(unread);
  useEffect(() => {
    if (unread && unread > (known.current ?? unread)) dispatch(refetchRoutes(listAlerts));
    known.current = unread;
  }, [unread, dispatch]);
  return unread ?? 0;
}
