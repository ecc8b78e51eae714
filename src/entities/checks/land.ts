import {refuse} from '../../rules/refusal';
import {defineCheck} from '../core/check';
import {HarvestPlan} from '../HarvestPlan';
import {Plot} from '../Plot';
import {Property} from '../Property';
import {isOpen, Visit} from '../Visit';

export const propertyToVisitStays = defineCheck(Property, async ({after}, lookup) => {
    const visits = after.deleted ? await lookup.ofCustomer(Visit, after.customerId) : [];
    if (visits.some(visit => visit.propertyId === after.id && isOpen(visit))) {
        refuse('land.hasOpenVisits');
    }
});

export const plannedPlotStays = defineCheck(Plot, async ({after}, lookup) => {
    const plans = after.deleted ? await lookup.ofCustomer(HarvestPlan, after.customerId) : [];
    if (plans.some(plan => plan.plots.some(({plotId}) => plotId === after.id))) {
        refuse('land.plotIsPlanned');
    }
});
