import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Bar, BarList} from '../../../components/charts/BarList';
import {useCropColor, useCrops} from '../../../components/harvest/CropField';
import {Section} from '../../../components/detail/Section';
import {NotLoaded} from '../../../components/page/Loaded';
import type {Crop} from '../../../entities/Crop';
import {useRead} from '../../../hooks/useRead';
import {t} from '../../../locales';
import {formatDate, formatMoney, joinDetails} from '../../../locales/format';
import {formatArea, formatYield} from '../../../locales/measures';
import {formatProduction} from '../../../locales/planMeasures';
import {type Group, inputDemand, type SeasonDashboard} from '../../../services/harvest/dashboard';
import {layout, useIsWide} from '../../../styles/layout';
import type {FilterParams} from '../filterParams';
import {DemandSection} from './DemandSection';

export const MEASURES = ['areaHa', 'kg', 'inputsCents'] as const;
const SHOWN_AT_FIRST = 12;

interface Props {
    dashboard: SeasonDashboard;
    measure: (typeof MEASURES)[number];
    /** The crop that the dashboard is narrowed to. */
    crop?: Crop;
    openPlans(narrowing: FilterParams): void;
}

function Bars({title, bars}: {title: string; bars: Bar[]}) {
    const [showsAll, setShowsAll] = useState(false);
    const isCut = !showsAll && bars.length > SHOWN_AT_FIRST;
    return (
        <Section
            rows
            title={title}
            emptyText={bars.length === 0 && t('harvest.dashboard.noDemand')}
            actions={[isCut && {label: t('common.seeAll'), onPress: () => setShowsAll(true)}]}>
            <BarList
                bars={isCut ? bars.slice(0, SHOWN_AT_FIRST) : bars}
                full={Math.max(...bars.map(bar => bar.amount))}
            />
        </Section>
    );
}

/** One measure by crop, month, municipality and agent, then the demand by product. Each bar leads to its plans. */
export function Breakdowns({dashboard, measure, crop, openPlans}: Props) {
    const crops = useCrops();
    const colorOf = useCropColor();
    const isWide = useIsWide();
    // It is the slowest to sum, so it has a read of its own.
    const demand = useRead(inputDemand, dashboard.filter);
    const format = {
        areaHa: formatArea,
        kg: (kg: number) => formatProduction(kg, crop),
        inputsCents: (cents: number) => formatMoney(cents, 0),
    }[measure];
    const bar = (label: string, amount: number, narrowing: FilterParams): Bar => ({
        label,
        amount,
        text: format(amount),
        onPress: () => openPlans(narrowing),
    });
    const ranked = (groups: Group[]) => [...groups].sort((a, b) => b[measure] - a[measure]);
    const named = (groups: Group[], field: 'municipalityId' | 'agentId', unnamed: string) =>
        ranked(groups).map(group =>
            bar(group.name ?? unnamed, group[measure], {[field]: group.key, label: group.name ?? unnamed}),
        );

    const byCrop = ranked(dashboard.byCrop).map(group => ({
        ...bar(group.name ?? '', group[measure], {cropId: group.key}),
        color: colorOf(group.key),
        detail: joinDetails(
            t('harvest.plans', {count: group.plans}),
            formatYield(group.kg / group.areaHa, crops?.find(each => each.id === group.key)?.sackKg),
        ),
    }));
    const monthField = measure === 'inputsCents' ? 'inputMonth' : 'harvestMonth';
    const months =
        measure === 'inputsCents'
            ? demand.data?.byMonth
            : dashboard.byHarvestMonth.map(group => ({key: group.key, amount: group[measure]}));
    const byMonth = months?.map(({key, amount}) => {
        const month = formatDate(`${key}-01`, 'monthYear');
        return bar(month, amount, {[monthField]: key, label: `${t(`harvest.dashboard.${monthField}`)}: ${month}`});
    });

    const column = [layout.stack, isWide && layout.fill];
    return (
        <>
            <View style={[layout.stack, isWide && styles.columns]}>
                <View style={column}>
                    <Bars title={t('harvest.dashboard.byCrop')} bars={byCrop} />
                    {byMonth ? (
                        <Bars title={t(`harvest.dashboard.${monthField}`)} bars={byMonth} />
                    ) : (
                        <NotLoaded {...demand} />
                    )}
                </View>
                <View style={column}>
                    <Bars
                        title={t('harvest.dashboard.byMunicipality')}
                        bars={named(dashboard.byMunicipality, 'municipalityId', t('harvest.dashboard.noMunicipality'))}
                    />
                    <Bars
                        title={t('harvest.dashboard.byAgent')}
                        bars={named(dashboard.byAgent, 'agentId', t('common.none'))}
                    />
                </View>
            </View>
            <DemandSection reading={demand} openPlans={openPlans} />
        </>
    );
}

const styles = StyleSheet.create({columns: {flexDirection: 'row'}});
