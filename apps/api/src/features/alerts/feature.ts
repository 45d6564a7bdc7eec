import { countUnreadAlerts, listAlerts, markAlertRead, markAllAlertsRead } from '@wontak/contracts/alerts';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../feature';
import { countUnread, markAllRead, markRead, readAlerts, type AlertsDeps } from './inbox';

export function alertsFeature(deps: AlertsDeps): Feature {
  const { db } = deps;
  return {
    endpoints: [
      endpoint(listAlerts, (call) => readAlerts(deps, call, call.query.cursor)),
      endpoint(countUnreadAlerts, ({ userId }) => countUnread(db, userId)),
      endpoint(markAlertRead, ({ userId, params }) => markRead(db, userId, params.id)),
      endpoint(markAllAlertsRead, ({ userId, query }) => markAllRead(db, userId, query.upTo)),
    ],
  };
}
