import {View} from 'react-native';
import {Meter} from '../../components/charts/Meter';
import {Figures} from '../../components/detail/Figures';
import {SeasonInput, useCropColor} from '../../components/harvest/CropField';
import {useParamChoice} from '../../components/lists/useParamFilter';
import {Loaded} from '../../components/page/Loaded';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/detail/Section';
import {Table} from '../../components/lists/Table';
import {useRead, useReadWhen} from '../../hooks/useRead';
import {t} from '../../locales';
import {formatMoney, formatNumber, formatPercent} from '../../locales/format';
import {formatMass} from '../../locales/measures';
import {useNavigator} from '../../navigation/context';
import {seasonOf} from '../../rules/seasons';
import {today} from '../../services/session/clock';
import {type NamedTotals, readGlance, readSeasonSales} from '../../services/insights/glance';
import {layout} from '../../styles/layout';

const MEASURES = ['potential', 'sold', 'gap'] as const;

function Glance({season, glance}: {season: string; glance: Awaited<ReturnType<typeof readGlance>>}) {
    const {converted, prospects, covered, customers} = glance;
    const {data, error} = useReadWhen(glance.season === season, readSeasonSales, season);
    // They come later than the rest, and another season's must not stand beside it meanwhile.
    const sales = data?.season === glance.season ? data : undefined;
    const {go} = useNavigator();
    const colorOf = useCropColor();
    const crops = glance.crops.filter(crop => crop.expectedKg + crop.deliveredKg > 0);
    const openNeeds = (narrowing = {}) => go('Insights/Opportunities', {season, shown: 'all', ...narrowing});

    const totalsTable = (title: string, first: string, items: NamedTotals[], param: string) => (
        <Section title={title} rows emptyText={items.length === 0 && t('opportunities.emptyHint')}>
            <Table
                wraps
                label={title}
                items={items}
                onPress={({id}) => openNeeds({[param]: id})}
                columns={[
                    {title: first, isText: true, width: 150, cell: item => item.name},
                    ...MEASURES.map(measure => ({
                        title: t(`opportunities.${measure}`),
                        width: 124,
                        cell: (item: NamedTotals) => formatMoney(item[`${measure}Cents`], 0),
                    })),
                ]}
            />
        </Section>
    );

    return (
        <>
            <Section>
                <Figures
                    figures={[
                        ...MEASURES.map(measure => ({
                            label: t(`opportunities.${measure}`),
                            value: sales ? formatMoney(sales.totals[`${measure}Cents`], 0) : '…',
                            onPress: () => openNeeds(),
                        })),
                        {
                            label: t('evaluation.glance.converted'),
                            value: formatNumber(converted),
                            note: t('evaluation.glance.prospectsLeft', {count: prospects}),
                            onPress: () => go('Insights/Converted', {season}),
                        },
                        customers > 0 && {
                            label: t('evaluation.glance.coverage'),
                            value: formatPercent(covered / customers),
                            note: t('evaluation.glance.covered', {covered, customers}),
                            onPress: () => go('Team/Results'),
                        },
                    ]}
                />
            </Section>
            <Section title={t('evaluation.glance.grain')} rows emptyText={crops.length === 0 && t('receipts.empty')}>
                {crops.map(({id: cropId, name, sackKg, expectedKg, deliveredKg}) => (
                    <Row
                        key={cropId}
                        title={name}
                        subtitle={t('evaluation.glance.deliveredOf', {
                            delivered: formatMass(deliveredKg, sackKg),
                            expected: formatMass(expectedKg, sackKg),
                        })}
                        onPress={() => go('Receipts/List', {cropId, season})}
                        actions={[
                            {
                                label: t('evaluation.glance.openPlans', {crop: name}),
                                icon: 'sprout-outline',
                                onPress: () => go('Harvest/Plans', {season, cropId}),
                            },
                        ]}>
                        <Meter label={name} fraction={deliveredKg / expectedKg} color={colorOf(cropId)} />
                    </Row>
                ))}
            </Section>
            <Loaded reading={{data: sales, error}}>
                {({byAgent, byProduct}) => (
                    <>
                        {totalsTable(t('evaluation.glance.byAgent'), t('common.agent'), byAgent, 'agentId')}
                        {totalsTable(t('evaluation.glance.byProduct'), t('orders.product'), byProduct, 'productId')}
                    </>
                )}
            </Loaded>
        </>
    );
}

export default function Season({season = seasonOf(today())}: {season?: string}) {
    const {go} = useNavigator();
    const choice = useParamChoice();
    return (
        <Screen
            title={t('evaluation.glance.title')}
            body="wide"
            actions={[{label: t('evaluation.classes.title'), icon: 'podium', onPress: () => go('Insights/Classes')}]}>
            <View style={layout.wrap}>
                <SeasonInput {...choice('season', season)} />
            </View>
            <Loaded reading={useRead(readGlance, season, today())}>
                {glance => <Glance season={season} glance={glance} />}
            </Loaded>
        </Screen>
    );
}
