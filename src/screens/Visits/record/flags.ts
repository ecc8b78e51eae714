import type {StatusProps} from '../../../components/detail/Status';
import type {Visit} from '../../../entities/Visit';
import type {Observation} from '../../../entities/visitRecord';
import type {VisitReview} from '../../../entities/VisitReview';
import {flagText, severityText, verdictWord} from '../../../factories/visits/visitWording';
import {t} from '../../../locales';
import {verdictOf} from '../../../rules/scouting/verdict';

const SEVERITY_TONES = {low: 'info', medium: 'warning', high: 'bad'} as const;
export const VERDICT_TONES = {below: 'good', near: 'warning', act: 'bad'} as const;

export function flagOf(visit: Visit): StatusProps | null {
    const label = flagText(visit);
    return label ? {label, tone: 'warning'} : null;
}

/** Its verdict and its severity, as far as it has them. */
export function findingTags(seen: Observation): (StatusProps | false)[] {
    const [verdict, label] = [verdictOf(seen), verdictWord(seen)];
    return [
        !!label && {label, tone: verdict ? VERDICT_TONES[verdict] : 'neutral'},
        seen.severity !== 'none' && {label: severityText(seen), tone: SEVERITY_TONES[seen.severity]},
    ];
}

export function outcomeStatus(outcome: VisitReview['outcome']): StatusProps {
    return {label: t(`team.outcomes.${outcome}`), tone: outcome === 'approved' ? 'good' : 'warning'};
}
