export { AlertsScreen as default } from '@/components/alerts/AlertsScreen';
