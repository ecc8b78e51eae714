import type {StatusProps} from '../../../components/detail/Status';
import type {Visit} from '../../../entities/Visit';
import type {Severity} from '../../../entities/visitRecord';
import type {VisitReview} from '../../../entities/VisitReview';
import {t} from '../../../locales';
import type {Tone} from '../../../styles/theme';

const SEVERITY_TONES: Record<Severity, Tone> = {none: 'good', low: 'info', medium: 'warning', high: 'bad'};

export function flagOf({checkInFlag, lateEntry}: Visit): StatusProps | null {
    const flag = checkInFlag ?? (lateEntry ? 'late' : null);
    return flag && {label: t(`visits.record.flags.${flag}`), tone: 'warning'};
}

export function severityStatus(severity: Severity): StatusProps {
    return {label: t(`visits.record.severities.${severity}`), tone: SEVERITY_TONES[severity]};
}

export function outcomeStatus(outcome: VisitReview['outcome']): StatusProps {
    return {label: t(`team.outcomes.${outcome}`), tone: outcome === 'approved' ? 'good' : 'warning'};
}
