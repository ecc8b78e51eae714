import type {CalendarDate} from '../../rules/dates';
import type {Overuse} from '../../rules/harvest/landUse';
import type {Problem} from '../../rules/refusal';
import type {Crop} from '../Crop';
import type {HarvestPlan} from '../HarvestPlan';

const MAX_PLANS_NAMED = 5;

const dayFirst = (date: CalendarDate) => date.split('-').reverse().join('/');

export type Named = Pick<HarvestPlan, 'cropId' | 'season' | 'startDate' | 'endDate'>;

export function overuseProblem(overuse: Overuse<Named>, crops: Crop[], path = 'areaHa'): Problem {
    const {name: land, limitHa: limit, askedHa: area, takenHa, inTheWay} = overuse;
    if (inTheWay.length === 0) {
        return {path, key: 'harvest.errors.overArea', params: {land, limit, area}};
    }
    const names = inTheWay.slice(0, MAX_PLANS_NAMED).map(({cropId, season, startDate, endDate}) => {
        const crop = crops.find(({id}) => id === cropId);
        return `${crop?.name} ${season} (${dayFirst(startDate)} – ${dayFirst(endDate)})`;
    });
    const plans = names.join(', ') + (inTheWay.length > MAX_PLANS_NAMED ? '…' : '');
    return {path, key: 'harvest.errors.landTaken', params: {land, limit, free: Math.max(0, limit - takenHa), plans}};
}
