import { getMe } from '@wontak/contracts/account';
import { countUnreadAlerts } from '@wontak/contracts/alerts';
import { listConversations } from '@wontak/contracts/conversations';
import { listRevisits } from '@wontak/contracts/follow-up';
import { getGarden } from '@wontak/contracts/garden';
import { getNotice } from '@wontak/contracts/notices';
import { formatDayWithWeekday } from '@wontak/rules/format-date';
import { meQuery } from '@/lib/queries/account';
import { useRefresh } from '@/lib/store/use-refresh';
import { useLanguage } from '@/lib/text/i18n';
import { useToday } from '@/lib/use-today';
import { AlertBell } from '../alerts/AlertBell';
import { RevisitCard } from '../follow-up/RevisitCard';
import { CheckInCard } from '../garden/CheckInCard';
import { NoticePopup } from '../notice/NoticePopup';
import { useShellText } from '../shell/text';
import { TabHeader } from '../ui/Headers';
import { OfflineNotice } from '../ui/OfflineNotice';
import { Screen } from '../ui/Screen';
import { ScreenScroll } from '../ui/ScreenScroll';
import { NewDebateCard } from './NewDebateCard';
import { RecentDebates } from './RecentDebates';
import { WebVersionLink } from './WebVersionLink';

/** What the cards read. Each card fetches for itself, so that one failure leaves the others standing. */
const shownRoutes = [getMe, countUnreadAlerts, listConversations, listRevisits, getGarden, getNotice];

export function HomeScreen() {
  const shell = useShellText();
  const today = formatDayWithWeekday(useToday(), useLanguage());
  const refresh = useRefresh(shownRoutes);
  const { fulfilledTimeStamp } = meQuery.useQuery({});
  return (
    <Screen inTabs>
      <ScreenScroll onRefresh={refresh}>
        <TabHeader title={shell('home')} subtitle={today} actions={<AlertBell />} />
        <OfflineNotice asOf={fulfilledTimeStamp} />
        <NewDebateCard />
        <RevisitCard />
        <CheckInCard />
        <RecentDebates />
        <WebVersionLink />
      </ScreenScroll>
      <NoticePopup />
    </Screen>
  );
}
