import { countUnreadAlerts, listAlerts, markAlertRead, markAllAlertsRead } from '@wontak/contracts/alerts';
import { defineMutation, definePagedQuery, defineQuery } from '../store/api';

export const alertRoutes = [listAlerts, countUnreadAlerts];

export const alertsQuery = definePagedQuery(listAlerts, { saved: true });
export const unreadQuery = defineQuery(countUnreadAlerts, { saved: true });
export const markReadMutation = defineMutation(markAlertRead, { refetches: alertRoutes });
export const markAllReadMutation = defineMutation(markAllAlertsRead, { refetches: alertRoutes });
