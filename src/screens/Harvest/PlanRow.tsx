import {StyleSheet, View} from 'react-native';
import {Row} from '../../components/lists/Row';
import type {StatusProps} from '../../components/detail/Status';
import {t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import {planMeasures} from '../../locales/planMeasures';
import type {PlanStatus} from '../../rules/harvest/plan';
import type {PlanSummary} from '../../services/harvest/plans';
import type {Tone} from '../../styles/theme';

const TONES: Record<PlanStatus, Tone> = {planned: 'info', planted: 'good', harvested: 'neutral', lost: 'bad'};

export function planStatus(status: PlanStatus): StatusProps {
    return {label: t(`harvest.statuses.${status}`), tone: TONES[status]};
}

export function cropTitle({crop, secondCrop}: Pick<PlanSummary, 'crop' | 'secondCrop'>): string {
    return secondCrop ? t('harvest.secondCropOf', {crop: crop.name}) : crop.name;
}

interface Props {
    plan: PlanSummary;
    color: string;
    selected?: boolean;
    isFlagged?: boolean;
    onPress(): void;
}

export function PlanRow({plan, color, selected, isFlagged, onPress}: Props) {
    const show = planMeasures(plan, plan.crop);
    const dates = [plan.plantDate && plan.startDate, plan.lostDate ?? plan.currentHarvestDate];
    const status = planStatus(plan.status);
    const stage = plan.status === 'planted' && plan.stage?.code;
    return (
        <Row
            leading={<View style={[styles.stripe, {backgroundColor: color}]} />}
            title={joinDetails(cropTitle(plan), show.area(plan.areaHa))}
            subtitle={`${plan.propertyName}\n${dates
                .flatMap(date => (date ? formatDate(date, 'dayMonth') : []))
                .join(' – ')}`}
            value={show.mass(plan.currentKg)}
            status={
                isFlagged
                    ? {label: t('harvest.overArea'), tone: 'warning'}
                    : {...status, label: joinDetails(status.label, stage)}
            }
            syncState={plan.syncState}
            selected={selected}
            onPress={onPress}
        />
    );
}

const styles = StyleSheet.create({stripe: {width: 5, borderRadius: 3, alignSelf: 'stretch', marginRight: -4}});
