import {formatPercent} from '../../locales/format';

const LOW_SHARE = 0.6;

export const percent = (share: number | null) => (share === null ? '–' : formatPercent(share));

export const toneOfShare = (share: number | null) => ((share ?? 1) < LOW_SHARE ? ('bad' as const) : undefined);
