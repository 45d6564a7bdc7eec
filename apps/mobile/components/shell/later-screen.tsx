import type { ComponentType } from 'react';
import * as laterScreens from './later-screens';

export type LaterScreens = Record<keyof typeof laterScreens, ComponentType>;

const screens: LaterScreens = laterScreens;

/** The component for any route but the first few. */
export const laterScreen = (name: keyof LaterScreens) => screens[name];

/** A phone has every screen's code from the start. */
export const fetchLaterScreensWhenIdle = (): void => undefined;
