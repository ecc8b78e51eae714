import type {DraftOf} from '../entities/core/entity';
import {parseFields} from '../entities/core/parse';
import {Crop} from '../entities/Crop';
import {Cultivar} from '../entities/Cultivar';
import {Customer} from '../entities/Customer';
import {HarvestPlan} from '../entities/HarvestPlan';
import {InputPackage} from '../entities/InputPackage';
import {Plot} from '../entities/Plot';
import {Product} from '../entities/Product';
import {Property} from '../entities/Property';
import {StageSighting} from '../entities/StageSighting';
import {YieldEstimate} from '../entities/YieldEstimate';
import {t} from '../locales';
import {addDays, type CalendarDate, daysBetween} from '../rules/dates';
import {byId, groupBy, sumOf} from '../lib/lists';
import {withWholePlots} from '../rules/harvest/landUse';
import {stageCalendar, stageOn} from '../rules/harvest/stages';
import {starterCropId, type StarterCropKey} from '../rules/harvest/starterCrops';
import {type Season, seasonOf, shiftSeason, startYearOf} from '../rules/seasons';
import {catalogueOf} from '../services/harvest/catalogue';
import {withPackage} from '../services/harvest/revision';
import type {Sample} from './sample';

const SETBACKS = ['drought', 'excessRain', 'pests', 'disease', 'poorStand'] as const;

interface Sowing {
    property: Property;
    plots: Plot[];
    crop: StarterCropKey;
    season: Season;
    plantDate: CalendarDate;
    previous?: HarvestPlan;
}

function createPlanter(sample: Sample) {
    const {random, today, isDemo} = sample;
    const crops = byId(sample.all(Crop));
    const catalogue = catalogueOf(sample.all(Cultivar), sample.all(InputPackage), sample.all(Product));
    const cultivars = groupBy(catalogue.cultivars, cultivar => cultivar.cropId);
    const packages = groupBy(sample.all(InputPackage), recipe => recipe.cropId);
    const thisSeason = seasonOf(today);

    function follow(plan: HarvestPlan, crop: Crop): void {
        const {customerId, id: planId, startDate} = plan;
        const daysGrown = daysBetween(startDate, plan.endDate < today ? plan.endDate : today);
        let yieldKgHa = plan.yieldKgHa;
        for (let day = random.int(35, 55); day < daysGrown && random.chance(0.75); day += random.int(18, 30)) {
            const steps = random.int(-6, 4);
            const cause = steps < 0 ? random.pick(SETBACKS) : day > 75 ? 'fieldCount' : 'goodWeather';
            yieldKgHa += steps * 60;
            sample.add(YieldEstimate, {customerId, planId, date: addDays(startDate, day), yieldKgHa, cause});
        }
        const date = addDays(today, -random.int(8, 25));
        const stage = stageOn(addDays(date, -6), plan, stageCalendar(plan, crop, []));
        if (stage && random.chance(0.4)) {
            sample.add(StageSighting, {customerId, planId, date, stageCode: stage.code});
        }
    }

    function outcome(plantDate: CalendarDate, harvestDate: CalendarDate, kg: number) {
        if (plantDate > today) {
            return {};
        }
        const actualPlantDate = plantDate;
        if (addDays(plantDate, 60) < today && random.chance(0.02)) {
            return {actualPlantDate, status: 'lost', lostDate: addDays(plantDate, 60), lostReason: 'Granizo'} as const;
        }
        if (harvestDate > today) {
            return {actualPlantDate, status: 'planted'} as const;
        }
        const harvestedKg = Math.round((kg * random.between(0.82, 1.1)) / 60) * 60;
        const actualHarvestDate = addDays(harvestDate, -random.int(0, 4));
        return {actualPlantDate, status: 'harvested', actualHarvestDate, harvestedKg} as const;
    }

    return ({property, plots, crop: key, season, plantDate, previous}: Sowing): HarvestPlan => {
        const crop = crops.get(starterCropId(key)) as Crop;
        const uses = withWholePlots(
            plots.map(plot => ({plotId: plot.id, areaHa: plot.areaHa})),
            plots,
        );
        const areaHa = sumOf(uses, use => use.areaHa) || Math.floor((property.areaHa ?? 10) * 0.8);
        const yieldKgHa = Math.round(((crop.usualYieldKgHa ?? 0) * random.between(0.92, 1.15)) / 60) * 60;
        const harvestDate = addDays(plantDate, crop.cycleDays + random.int(-6, 6));
        const isDetailed = isDemo || season === thisSeason;
        const recipe = isDetailed && random.pick(packages.get(crop.id) ?? []);
        const costs: Partial<DraftOf<typeof HarvestPlan>> = isDetailed
            ? {
                  otherCosts: [
                      {name: t('sampleCatalogue.costs.machines'), centsPerHa: random.int(55, 80) * 10_00},
                      {name: t('sampleCatalogue.costs.labour'), centsPerHa: random.int(35, 55) * 10_00},
                  ],
                  rentKgHa: !previous && plots.length > 0 && plots.every(plot => plot.tenure === 'rented') ? 840 : null,
              }
            : {};
        const {name: cultivar, cultivarGroup} = random.pick(cultivars.get(crop.id) ?? []);
        const plan = sample.add(HarvestPlan, {
            customerId: property.customerId,
            propertyId: property.id,
            plots: uses,
            cropId: crop.id,
            season,
            cultivar,
            cultivarGroup,
            areaHa,
            yieldKgHa,
            plantDate,
            harvestDate,
            previousPlanId: previous?.id,
            secondCrop: !!previous && key === 'maize',
            water: 'rainfed',
            ...costs,
            ...outcome(plantDate, harvestDate, areaHa * yieldKgHa),
        });
        if (recipe) {
            Object.assign(plan, parseFields(HarvestPlan, withPackage(plan, recipe, catalogue)));
            follow(plan, crop);
        }
        return plan;
    };
}

/** Three seasons of western Paraná's rotation: soybean, then second-crop maize or wheat. Some growers have no plan yet. */
export function addHarvest(sample: Sample): void {
    const {random, isDemo} = sample;
    const plant = createPlanter(sample);
    const customers = byId(sample.all(Customer));
    const plotsOf = groupBy(sample.all(Plot), plot => plot.propertyId);
    const thisSeason = seasonOf(sample.today);

    sample.all(Property).forEach((property, index) => {
        const status = customers.get(property.customerId)?.status;
        const plots = plotsOf.get(property.id) ?? [];
        const blocks = isDemo && plots.length > 2 ? [plots.slice(0, -1), plots.slice(-1)] : [plots];
        const isUnplanned = status === 'inactive' || index % 13 === 9;
        const seasons = status === 'prospect' ? [] : isUnplanned ? [-2, -1] : [-2, -1, 0];

        for (const season of seasons.map(years => shiftSeason(thisSeason, years))) {
            const year = startYearOf(season);
            blocks.forEach((block, position) => {
                const land = {property, plots: block, season};
                const crop = position === 0 ? 'soybean' : (['beans', 'maize', 'soybean'] as const)[(year + index) % 3];
                const first = plant({...land, crop, plantDate: addDays(`${year}-09-16`, random.int(0, 36))});
                if (!random.chance(isDemo ? 0.9 : 0.13)) {
                    return;
                }
                const second =
                    crop === 'soybean' && first.harvestDate < `${year + 1}-02-18`
                        ? ({crop: 'maize', plantDate: addDays(first.harvestDate, random.int(0, 2))} as const)
                        : ({crop: 'wheat', plantDate: addDays(`${year + 1}-04-12`, random.int(0, 20))} as const);
                plant({...land, ...second, previous: first});
            });
        }
    });
}
