import type {Observation} from '../../entities/visitRecord';
import {inCountUnit} from '../../factories/visits/visitWording';
import {t} from '../../locales';
import type {Problem} from '../../rules/refusal';
import {tidy} from '../../rules/units';

const SLIP_FACTOR = 10;

/** A share of more than the whole, or a count that looks like a lost decimal mark. Its path is the observation's id. */
export function oddCount({id, problem, count, countUnit, scouting}: Observation): Problem | false {
    if (!count) {
        return false;
    }
    const params = {target: problem || t('visits.record.count'), counted: inCountUnit(count, countUnit)};
    if (countUnit.startsWith('percent') && count > 100) {
        return {path: id, key: 'scouting.doubts.overWhole', params};
    }
    const times = scouting?.level && scouting.points.length === 0 ? Math.floor(tidy(count / scouting.level)) : 0;
    return times >= SLIP_FACTOR && {path: id, key: 'scouting.doubts.farOver', params: {...params, times}};
}
