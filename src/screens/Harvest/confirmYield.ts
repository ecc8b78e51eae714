import {confirm} from '../../components/overlays/feedback';
import type {Crop} from '../../entities/Crop';
import {t} from '../../locales';
import type {PlanMeasures} from '../../locales/planMeasures';
import {isUnusualYield} from '../../rules/harvest/yields';

/** Asks about a yield far from the crop's usual one. A missing or zero yield is left for the record's own rules. */
export async function confirmYield(
    yieldKgHa: number | null | undefined,
    crop: Pick<Crop, 'name' | 'usualYieldKgHa'> | undefined,
    show: Pick<PlanMeasures, 'yield'>,
): Promise<boolean> {
    if (!crop?.usualYieldKgHa || !yieldKgHa || yieldKgHa < 0 || !isUnusualYield(yieldKgHa, crop.usualYieldKgHa)) {
        return true;
    }
    return confirm({
        title: t('doubts.title'),
        message: t('harvest.unusualYield', {
            crop: crop.name,
            typed: show.yield(yieldKgHa),
            usual: show.yield(crop.usualYieldKgHa),
        }),
        yes: t('doubts.yes'),
        no: t('doubts.no'),
    });
}
