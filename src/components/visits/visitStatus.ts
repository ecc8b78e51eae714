import {t} from '../../locales';
import {type ShownStatus, shownStatus} from '../../rules/visits/status';
import type {Tone} from '../../styles/theme';

const TONES: Record<ShownStatus, Tone> = {
    planned: 'info',
    in_progress: 'warning',
    done: 'good',
    missed: 'bad',
    cancelled: 'neutral',
};

/** A visit's status as it stands now, as a word and a colour. */
export function visitStatus(visit: Parameters<typeof shownStatus>[0]): {label: string; tone: Tone} {
    const status = shownStatus(visit, Date.now());
    return {label: t(`planning.status.${status}`), tone: TONES[status]};
}
