import {refuse} from '../../rules/refusal';
import {defineRemovalCheck} from '../core/check';
import {HarvestPlan} from '../HarvestPlan';
import {Municipality} from '../Municipality';
import {Plot} from '../Plot';
import {Property} from '../Property';
import {TacticalAction} from '../TacticalAction';
import {isOpen, Visit} from '../Visit';

export const propertyToVisitStays = defineRemovalCheck(Property, async (property, lookup) => {
    const visits = await lookup.ofCustomer(Visit, property.customerId);
    if (visits.some(visit => visit.propertyId === property.id && isOpen(visit))) {
        refuse('properties.hasOpenVisits');
    }
});

export const plannedPlotStays = defineRemovalCheck(Plot, async (plot, lookup) => {
    const plans = await lookup.ofCustomer(HarvestPlan, plot.customerId);
    if (plans.some(plan => plan.plots.some(({plotId}) => plotId === plot.id))) {
        refuse('properties.plotIsPlanned');
    }
});

export const usedMunicipalityStays = defineRemovalCheck(Municipality, async (town, lookup) => {
    const segments = (await lookup.all(TacticalAction)).map(action => action.segment);
    if ([...segments, ...(await lookup.all(Property))].some(({municipalityId}) => municipalityId === town.id)) {
        refuse('properties.towns.inUse');
    }
});
