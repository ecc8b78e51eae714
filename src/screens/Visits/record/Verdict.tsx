import {Banner} from '../../../components/detail/Banner';
import type {Observation} from '../../../entities/visitRecord';
import {inCountUnit, verdictText} from '../../../factories/visits/visitWording';
import {t} from '../../../locales';
import {verdictOf} from '../../../rules/scouting/verdict';
import {VERDICT_TONES} from './flags';

/** The verdict or, until there is one, what it waits for. */
export function Verdict({seen}: {seen: Observation}) {
    const [verdict, level] = [verdictOf(seen), seen.scouting?.level ?? null];
    if (verdict) {
        return <Banner tone={VERDICT_TONES[verdict]}>{verdictText(seen)}</Banner>;
    }
    if (level === null) {
        return <Banner tone="neutral">{t(seen.stage ? 'scouting.noLevelNow' : 'scouting.chooseStage')}</Banner>;
    }
    return (
        level > 0 && <Banner tone="neutral">{t('scouting.actAt', {level: inCountUnit(level, seen.countUnit)})}</Banner>
    );
}
