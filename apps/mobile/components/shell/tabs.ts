/** In the bar's order. `route` is a file in app/(member)/(tabs), `label` a phrase in text.ts. */
export const tabs = [
  { route: 'index', href: '/', label: 'home', icon: 'home' },
  { route: 'market', href: '/market', label: 'market', icon: 'stats-chart' },
  { route: 'portfolio', href: '/portfolio', label: 'portfolio', icon: 'pie-chart' },
  { route: 'garden', href: '/garden', label: 'garden', icon: 'leaf' },
  { route: 'account', href: '/account', label: 'account', icon: 'person-circle' },
] as const;

export type Tab = (typeof tabs)[number];
