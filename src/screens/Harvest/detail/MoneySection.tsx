import {View} from 'react-native';
import {editAction} from '../../../components/controls/commonActions';
import {Facts, Figures} from '../../../components/detail/Figures';
import {Hint} from '../../../components/text/Hint';
import {Section} from '../../../components/detail/Section';
import {Table} from '../../../components/lists/Table';
import {t} from '../../../locales';
import {formatAmount, formatMoney, formatNumber} from '../../../locales/format';
import {planMeasures} from '../../../locales/planMeasures';
import {useNavigator} from '../../../navigation/context';
import {marginGrid, type Market} from '../../../rules/harvest/economics';
import type {PlanDetail} from '../../../services/harvest/detail';
import {breakEvenFacts, inputsInSacksFact, moneyTable, priceFact} from '../../../services/harvest/wording';
import {layout} from '../../../styles/layout';

const LINE_WIDTHS = [116, 80, 140];
/** Enough for a figure, which is bold if it is a loss, with the cell's padding. */
const widthFor = (text: string) => 16 + text.length * 8.3;
const toneOf = (cents: number) => (cents < 0 ? 'bad' : 'good');

function MarginGrid({plan, market}: {plan: PlanDetail['plan']; market: Market}) {
    const {units} = planMeasures(plan, plan.crop);
    const {pricesCents, rows} = marginGrid(plan, market);
    const printed = (centsPerHa: number) => formatNumber(centsPerHa / units.moneyPerArea.factor, 0);
    const texts = [...rows.flatMap(row => row.centsPerHa.map(printed)), ...pricesCents.map(formatAmount)];
    const width = Math.max(...texts.map(widthFor));
    type GridRow = (typeof rows)[number];
    return (
        <Section rows title={t('harvest.money.gridIn', {unit: units.moneyPerArea.label})}>
            <Table<GridRow>
                label={t('harvest.money.grid')}
                items={rows}
                columns={[
                    {
                        title: units.yield.label,
                        isText: true,
                        width: widthFor(units.yield.label),
                        cell: row => formatNumber(row.yieldKgHa / units.yield.factor, 1),
                    },
                    ...pricesCents.map((price, index) => ({
                        title: formatAmount(price),
                        width,
                        cell: (row: GridRow) => printed(row.centsPerHa[index]),
                        tone: (row: GridRow) => (row.centsPerHa[index] < 0 ? ('bad' as const) : undefined),
                    })),
                ]}
            />
            <Hint small style={layout.padded}>
                {t('harvest.money.gridHint')}
            </Hint>
        </Section>
    );
}

export function MoneySection({detail, mayPlan}: {detail: PlanDetail; mayPlan: boolean}) {
    const {plan, market, economics} = detail;
    const {go} = useNavigator();
    const {marginCents, costCents} = economics;
    const {titles, rows} = moneyTable(detail);
    const show = planMeasures(plan, plan.crop);
    return (
        <>
            <Section
                rows
                title={t('harvest.money.title')}
                emptyText={costCents === 0 && t('harvest.money.empty')}
                actions={[mayPlan && editAction(t('harvest.money.edit'), () => go('Harvest/Costs', {id: plan.id}))]}>
                <View style={layout.padded}>
                    <Figures
                        figures={[
                            market && {
                                label: t('harvest.money.margin'),
                                value: formatMoney(marginCents, 0),
                                note: show.moneyPerArea(marginCents / plan.areaHa),
                                tone: toneOf(marginCents),
                            },
                            ...[priceFact(detail), ...breakEvenFacts(detail)].map(
                                ([label, value]) => value && {label, value},
                            ),
                        ]}
                    />
                    <Facts facts={[inputsInSacksFact(detail)]} />
                    {!market && <Hint>{t('harvest.money.noPrice')}</Hint>}
                </View>
                <Table<string[]>
                    label={t('harvest.money.title')}
                    items={rows}
                    columns={titles.map((title, index) => ({
                        title,
                        isText: index === 0,
                        width: LINE_WIDTHS[index],
                        cell: row => row[index],
                    }))}
                />
            </Section>
            {!!market && costCents > 0 && market.yieldKgHa > 0 && <MarginGrid plan={plan} market={market} />}
        </>
    );
}
