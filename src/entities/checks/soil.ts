import {dateAt} from '../../rules/dates';
import {refuse} from '../../rules/refusal';
import {defineDeviceCheck, defineRemovalCheck, type Lookup} from '../core/check';
import {Plot} from '../Plot';
import {Property} from '../Property';
import {SoilAnalysis} from '../SoilAnalysis';

export const analysisIsOfItsLand = defineDeviceCheck(SoilAnalysis, async ({after, now}, lookup) => {
    if (after.date > dateAt(now)) {
        refuse('errors.future', 'date');
    }
    if (after.plotId && (await lookup.get(Plot, after.plotId))?.propertyId !== after.propertyId) {
        refuse('harvest.errors.foreignPlot', 'plotId');
    }
});

async function assertNotAnalysed({id, customerId}: Plot | Property, lookup: Lookup): Promise<void> {
    const analyses = await lookup.ofCustomer(SoilAnalysis, customerId);
    if (analyses.some(({propertyId, plotId}) => propertyId === id || plotId === id)) {
        refuse('soil.errors.hasAnalyses');
    }
}

export const analysedPlotStays = defineRemovalCheck(Plot, assertNotAnalysed);
export const analysedPropertyStays = defineRemovalCheck(Property, assertNotAnalysed);
