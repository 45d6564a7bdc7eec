/** In the bar's order. `route` is a file in app/(member)/(tabs), `label` a phrase in text.ts. */
export const tabs = [
  { route: 'index', label: 'home', icon: 'home' },
  { route: 'market', label: 'market', icon: 'stats-chart' },
  { route: 'portfolio', label: 'portfolio', icon: 'pie-chart' },
  { route: 'garden', label: 'garden', icon: 'leaf' },
  { route: 'account', label: 'account', icon: 'person-circle' },
] as const;

export type Tab = (typeof tabs)[number];
