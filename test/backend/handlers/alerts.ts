import { countUnreadAlerts, listAlerts, markAlertRead, markAllAlertsRead } from '@wontak/contracts/alerts';
import { handle } from '../handle';
import type { Records } from '../records';

const countUnread = ({ alerts }: Records) => ({ unread: alerts.filter(({ read }) => !read).length });

function markRead(records: Records, matches) {
  records.alerts = records.alerts.map((alert) => (matches(alert) ? { ...alert, read: true } : alert));
}

export const alertHandlers = [
  handle(listAlerts, (records) => ({ items: records.alerts, next: null, ...countUnread(records) })),
  handle(countUnreadAlerts, countUnread),
  handle(markAlertRead, (records, { params }) => markRead(records, ({ id }) => id === params.id)),
  handle(markAllAlertsRead, (records, { query: { upTo } }) =>
    markRead(records, ({ createdAt }) => !upTo || createdAt <= upTo),
  ),
];
