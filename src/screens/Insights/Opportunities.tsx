import {View} from 'react-native';
import {Chips} from '../../components/controls/Chips';
import {useExport} from '../../components/exporting';
import {Figures} from '../../components/detail/Figures';
import {FilterBar} from '../../components/lists/FilterBar';
import {SelectInput, useAgentOptions} from '../../components/form';
import {SeasonInput} from '../../components/harvest/CropField';
import {PagedList} from '../../components/lists/PagedList';
import {useParamFilter} from '../../components/lists/useParamFilter';
import {ProductInput} from '../../components/products/ProductField';
import {Screen} from '../../components/page/Screen';
import {usePages} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {mayWrite} from '../../entities/core/permissions';
import {TacticalAction} from '../../entities/TacticalAction';
import {optionsOf, t} from '../../locales';
import {formatMoney} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {tidy} from '../../rules/units';
import {today} from '../../services/session/clock';
import {listNeeds, listNeedsWithTotals, type Need} from '../../services/insights/needs';
import {currentSeasons} from '../../services/insights/signals';
import {layout} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {NeedRow} from './NeedRow';

const VIEWS = ['open', 'gaps', 'all'] as const;

export default function Opportunities({
    season,
    shown = 'open',
    agentId,
    productId,
    customerId,
}: Routes['Insights/Opportunities']) {
    const {go, setParams} = useNavigator();
    const {role} = useSession().user;
    const {colors} = useAppTheme();
    const agents = useAgentOptions();
    const query = {
        seasons: season ? [season] : currentSeasons(today()),
        today: today(),
        shown,
        agentId,
        productId,
        customerId,
    };
    const pages = usePages(listNeedsWithTotals, query);
    const totals = pages.data?.[0]?.totals;
    const filterBy = useParamFilter();
    const [exportAction, exportDialog] = useExport<Need>(async () => ({
        name: t('opportunities.title'),
        rows: await listNeeds(query),
        columns: [
            {title: t('common.customer'), value: need => need.customerName},
            {title: t('orders.product'), value: need => need.productName},
            {title: t('common.season'), value: need => need.season},
            {title: t('opportunities.needed'), value: need => tidy(need.needed)},
            {title: t('opportunities.ordered'), value: need => tidy(need.ordered)},
            {title: t('opportunities.missing'), value: need => tidy(need.gap)},
            {title: t('orders.unit'), value: need => need.doseUnit},
            {title: t('opportunities.gap'), value: need => need.gapCents, kind: 'money'},
            {title: t('opportunities.neededBy'), value: need => need.neededBy, kind: 'date'},
        ],
    }));
    const campaign = mayWrite(TacticalAction, role) && {
        label: t('actions.add'),
        icon: 'bullseye-arrow',
        onPress: () => go('Actions/Form', {productId, season}),
    };

    return (
        <Screen title={t('opportunities.title')} actions={[campaign, exportAction]} body="fill">
            <FilterBar>
                <Chips
                    scrolls
                    label={t('opportunities.show')}
                    options={optionsOf('opportunities.shown', VIEWS)}
                    value={shown}
                    onPress={view => setParams({shown: view})}
                />
                <View style={layout.wrap}>
                    <ProductInput {...filterBy('productId', productId)} />
                    <SeasonInput {...filterBy('season', season)} noneLabel={currentSeasons(today()).join(', ')} />
                    {role !== 'agent' && (
                        <SelectInput {...filterBy('agentId', agentId)} label={t('common.agent')} options={agents} />
                    )}
                </View>
            </FilterBar>
            <PagedList
                pages={pages}
                rowHeight={role === 'agent' ? 140 : 90}
                isFiltered={!!(productId || agentId)}
                empty={{
                    icon: 'lightbulb-on-outline',
                    title: t('opportunities.empty'),
                    message: t('opportunities.emptyHint'),
                    actions: [{label: t('opportunities.toPlans'), onPress: () => go('Harvest/List')}],
                }}
                header={
                    totals ? (
                        <View style={layout.padded}>
                            <Figures
                                figures={[
                                    shown === 'all' && {
                                        label: t('opportunities.potential'),
                                        value: formatMoney(totals.potentialCents),
                                    },
                                    shown === 'all' && {
                                        label: t('opportunities.sold'),
                                        value: formatMoney(totals.soldCents),
                                    },
                                    {label: t('opportunities.gap'), value: formatMoney(totals.gapCents)},
                                ]}
                            />
                        </View>
                    ) : undefined
                }
                row={need => (
                    <View style={{backgroundColor: colors.surface}}>
                        <NeedRow need={need} inFull={shown === 'all'} />
                    </View>
                )}
            />
            {exportDialog}
        </Screen>
    );
}
