import './page.css';
import type * as Native from './system-chrome';

export const matchSystemChrome: typeof Native.matchSystemChrome = ({ theme, language }) => {
  const root = document.documentElement;
  root.lang = language;
  root.style.colorScheme = theme.scheme;
  root.style.backgroundColor = theme.colors.page;
};
