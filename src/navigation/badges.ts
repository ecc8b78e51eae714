import {createStore} from 'zustand/vanilla';
import type {TabName} from './routes';

/** The number on each tab, such as the visits still to make today. */
export const tabBadges = createStore<Partial<Record<TabName, number>>>(() => ({}));
