import './page.css';
import { i18n } from '../text/i18n';
import type * as Native from './system-chrome';

export const matchSystemChrome: typeof Native.matchSystemChrome = ({ theme, language }) => {
  const root = document.documentElement;
  root.lang = language;
  root.style.colorScheme = theme.scheme;
  root.style.backgroundColor = theme.colors.page;
  document.title = i18n.t('common:appName', { lng: language });
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', theme.colors.page);
};
