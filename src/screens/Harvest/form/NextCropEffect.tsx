import {Fragment} from 'react';
import {Banner} from '../../../components/detail/Banner';
import {useCrops} from '../../../components/harvest/CropField';
import {WindowCheck} from '../../../components/windows/WindowCheck';
import type {HarvestPlan} from '../../../entities/HarvestPlan';
import {t} from '../../../locales';
import {formatDate} from '../../../locales/format';
import {spanOf} from '../../../rules/harvest/plan';
import {postponementsAfter} from '../../../rules/harvest/sequence';
import type {PlannedLand} from '../../../services/harvest/land';

/** Says, before saving, which crops a later harvest will put off, and whether they stay in their planting windows. */
export function NextCropEffect({plan, here}: {plan: HarvestPlan; here: PlannedLand}) {
    const crops = useCrops();
    const span = spanOf(plan);
    if (!span.startDate || !span.endDate) {
        return null;
    }
    return postponementsAfter({...plan, ...span}, here.plans, here.land).map(({plan: next, formerPlantDate, days}) => (
        <Fragment key={next.id}>
            <Banner tone="warning">
                {t('harvest.putOff', {
                    count: days,
                    crop: crops?.find(crop => crop.id === next.cropId)?.name ?? '',
                    from: formatDate(formerPlantDate, 'dayMonth'),
                    to: formatDate(next.startDate, 'dayMonth'),
                    harvest: formatDate(next.harvestDate, 'dayMonth'),
                })}
            </Banner>
            <WindowCheck {...next} />
        </Fragment>
    ));
}
