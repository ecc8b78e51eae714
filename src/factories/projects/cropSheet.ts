import type {CropSheet} from '../../entities/lenderParts';
import type {ProjectCrop} from '../../entities/projectParts';
import {t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import {formatArea, formatYield} from '../../locales/measures';
import {describeSpans, soilName} from '../../locales/windowWords';
import type {Fact} from './facts';
import {orNotGiven} from './projectFile';

function describeVerdict(risks: number[]): string {
    const outcomes = risks.map(risk => (risk ? t('lender.sheet.inside', {risk}) : t('lender.sheet.outside')));
    return risks.length === 1 ? outcomes[0] : t('lender.sheet.depends', {outcomes: outcomes.join('; ')});
}

function zoningFacts(zoning: CropSheet['zoning'] | undefined): Fact[] {
    if (!zoning) {
        return [[t('lender.sheet.zoning'), t('lender.sheet.unchecked')]];
    }
    const {risks, bestRisks, town, season, isExample} = zoning;
    const levels = [...new Set(bestRisks.filter(Boolean))].sort((a, b) => a - b);
    return [
        [t('lender.sheet.zoning'), describeVerdict(risks)],
        [t('lender.sheet.table'), joinDetails(town, season, isExample && t('finance.example'))],
        ...levels.map(
            (risk): Fact => [
                t('lender.sheet.risk', {risk}),
                describeSpans(bestRisks.map(other => (other === risk ? risk : 0))),
            ],
        ),
    ];
}

export function cropFacts(crop: ProjectCrop, sheets: CropSheet[]): Fact[] {
    const {cultivar, cultivarGroup, soil, zoning} = sheets.find(sheet => sheet.cropKey === crop.key) ?? {};
    const {plantDate, harvestDate, insurance} = crop;
    return [
        [t('projects.crops.area'), formatArea(crop.areaHa)],
        [
            t('lender.sheet.cultivar'),
            orNotGiven(joinDetails(cultivar, cultivarGroup && t('windows.group', {group: cultivarGroup}))),
        ],
        [t('lender.sheet.soil'), orNotGiven(soil?.split(',').map(soilName).join(', '))],
        [t('lender.sheet.planting'), orNotGiven(plantDate && formatDate(plantDate, 'numeric'))],
        [t('projects.crops.harvest'), orNotGiven(harvestDate && formatDate(harvestDate, 'numeric'))],
        [t('projects.crops.yield'), formatYield(crop.yieldKgHa, crop.sackKg)],
        [
            t('finance.insurance'),
            orNotGiven(
                insurance?.kind &&
                    joinDetails(
                        t(`lender.sheet.insurances.${insurance.kind}`),
                        insurance.kind === 'insurer' && insurance.policy,
                    ),
            ),
        ],
        ...zoningFacts(zoning),
    ];
}
