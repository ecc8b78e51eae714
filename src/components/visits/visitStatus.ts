import type {Visit} from '../../entities/Visit';
import {t} from '../../locales';
import {foreignOffset} from '../../rules/dates';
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
    return {label: t(`visits.planning.status.${status}`), tone: TONES[status]};
}

/** Warns that a visit's times are not on this device's clock. */
export function zoneNote({date, zone, timing, checkIn}: Pick<Visit, 'date' | 'zone' | 'timing' | 'checkIn'>) {
    const offset = (timing !== 'free' || !!checkIn) && foreignOffset(date, zone);
    return !!offset && {label: t('visits.agenda.inZone', {offset})};
}
