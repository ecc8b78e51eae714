import {addAction} from '../../components/controls/commonActions';
import {Banner} from '../../components/detail/Banner';
import {Chart, type Series} from '../../components/charts/Chart';
import {useExport} from '../../components/exporting';
import {Figures} from '../../components/detail/Figures';
import {useCropColor} from '../../components/harvest/CropField';
import {Hint} from '../../components/text/Hint';
import {Loaded} from '../../components/page/Loaded';
import {Screen} from '../../components/page/Screen';
import {Section} from '../../components/detail/Section';
import {type Column, Table} from '../../components/lists/Table';
import {useRead} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {Load} from '../../entities/Load';
import {Warehouse} from '../../entities/Warehouse';
import {sum, sumOf} from '../../lib/lists';
import {t} from '../../locales';
import {formatDate, formatNumber, joinDetails} from '../../locales/format';
import {formatIn} from '../../locales/measures';
import {useNavigator} from '../../navigation/context';
import {today} from '../../services/session/clock';
import {type Board as Figured, type BoardMonth, listNextLoads, readBoard} from '../../services/logistics/logistics';
import {useAppTheme} from '../../styles/theme';
import {LoadLine, tonnes} from './LoadLine';

const inTonnes = (kg: number) => formatIn(tonnes(), kg, 0);
const monthName = ({month}: BoardMonth) => formatDate(month, 'monthYear');

const allCrops = (kgByCrop: Record<string, number>) => sum(Object.values(kgByCrop));
const cellOf = (kg: number) => (kg === 0 ? '–' : formatNumber(kg / 1000, Math.abs(kg) < 1e6 ? 1 : 0));
const INTAKES = ['received', 'expected'] as const;

interface Measure {
    title: string;
    isRare?: boolean;
    kgOf(month: BoardMonth): number;
}

/** The figures of a month, for the table and the export alike. */
const totals = (): Measure[] => [
    {title: t('logistics.stock'), kgOf: month => month.stockKg},
    ...INTAKES.map((kind): Measure => ({title: t(`logistics.${kind}`), kgOf: month => allCrops(month[`${kind}Kg`])})),
    {title: t('logistics.arriving'), kgOf: month => month.arrivingKg, isRare: true},
    {title: t('logistics.leaving'), kgOf: month => month.leavingKg},
];

const intakeOf = ({id, name}: Figured['crops'][number]): Measure => ({
    title: name,
    kgOf: month => month.receivedKg[id] + month.expectedKg[id],
});

function ByCrop({board: {crops, months}}: {board: Figured}) {
    const items = months.flatMap(month =>
        crops.filter(crop => intakeOf(crop).kgOf(month) > 0).map(crop => ({month, crop})),
    );
    return (
        <Section title={t('logistics.byCrop')} rows>
            <Table
                label={t('logistics.byCrop')}
                items={items}
                columns={[
                    {
                        title: t('logistics.month'),
                        isText: true,
                        width: 150,
                        cell: ({month, crop}) => joinDetails(monthName(month), crop.name),
                    },
                    ...INTAKES.map(
                        (kind): Column<(typeof items)[number]> => ({
                            title: t(`logistics.${kind}`),
                            width: 80,
                            cell: ({month, crop}) => cellOf(month[`${kind}Kg`][crop.id]),
                        }),
                    ),
                ]}
            />
        </Section>
    );
}

function Outlook({board}: {board: Figured}) {
    const {crops, months, capacityKg, openingKg} = board;
    const {go} = useNavigator();
    const {colors} = useAppTheme();
    const colorOf = useCropColor();
    const addWarehouse = useMayWrite(Warehouse) && {
        label: t('logistics.warehouses'),
        onPress: () => go('Logistics/Warehouses'),
    };
    const isOver = (month: BoardMonth) => capacityKg > 0 && month.stockKg > capacityKg;
    const firstOver = months.find(isOver);
    const valuesOf = (kgOf: (month: BoardMonth) => number) => months.map(month => kgOf(month) / 1000);

    const series: Series[] = [
        ...crops.map(crop => ({label: crop.name, color: colorOf(crop.id), values: valuesOf(intakeOf(crop).kgOf)})),
        {label: t('logistics.stock'), kind: 'line', color: colors.onSurface, values: valuesOf(month => month.stockKg)},
    ];
    const capacity: Series = {
        label: t('logistics.capacity'),
        kind: 'limit',
        color: colors.error,
        values: valuesOf(() => capacityKg),
    };
    // Five columns are tight on a phone, and most organisations bring no loads in.
    const columns = totals()
        .filter(({isRare, kgOf}) => !isRare || months.some(kgOf))
        .map(
            ({title, kgOf}, index): Column<BoardMonth> => ({
                title,
                width: 84,
                cell: month => cellOf(kgOf(month)),
                tone: month => (index === 0 && isOver(month) ? 'bad' : undefined),
            }),
        );

    return (
        <>
            {capacityKg === 0 && <Banner action={addWarehouse}>{t('logistics.noCapacity')}</Banner>}
            {firstOver && (
                <Banner tone="warning">
                    {t('logistics.overCapacity', {
                        month: monthName(firstOver),
                        excess: inTonnes(firstOver.stockKg - capacityKg),
                    })}
                </Banner>
            )}
            <Section
                title={t('logistics.intake')}
                emptyText={crops.length === 0 && months.every(month => month.stockKg === 0) && t('logistics.empty')}>
                <Figures
                    figures={[
                        {label: t('logistics.opening'), value: inTonnes(openingKg)},
                        {label: t('logistics.receivedNow'), value: inTonnes(allCrops(months[0].receivedKg))},
                        {
                            label: t('logistics.stillExpected'),
                            value: inTonnes(sumOf(months, month => allCrops(month.expectedKg))),
                        },
                        {
                            label: t('logistics.peak'),
                            value: inTonnes(Math.max(...months.map(month => month.stockKg))),
                            tone: firstOver && 'bad',
                        },
                        {label: t('logistics.capacity'), value: inTonnes(capacityKg)},
                    ]}
                />
                <Chart
                    stacked
                    height={240}
                    label={t('logistics.intake')}
                    categories={months.map(({month}) => formatDate(month, 'month'))}
                    series={capacityKg > 0 ? [...series, capacity] : series}
                />
                <Table
                    wraps
                    label={t('logistics.intake')}
                    items={months}
                    columns={[{title: t('logistics.month'), isText: true, width: 90, cell: monthName}, ...columns]}
                />
                <Hint small>{t('logistics.explanation')}</Hint>
            </Section>
            {crops.length > 0 && <ByCrop board={board} />}
        </>
    );
}

export default function Board() {
    const {go} = useNavigator();
    const board = useRead(readBoard, today());
    const {data: loads} = useRead(listNextLoads);
    const add = useMayWrite(Load) && addAction(t('logistics.addLoad'), () => go('Logistics/LoadForm'));
    const [exportAction, exportDialog] = useExport<BoardMonth>(async () => {
        const figured = await readBoard(today());
        const measures = [...totals(), ...figured.crops.map(intakeOf)].map(({title, kgOf}) => ({
            title: `${title} (kg)`,
            value: (month: BoardMonth) => Math.round(kgOf(month)),
        }));
        return {
            name: t('logistics.board'),
            rows: figured.months,
            columns: [{title: t('logistics.month'), value: monthName}, ...measures],
        };
    });

    return (
        <Screen title={t('logistics.board')} actions={[exportAction, add]} body="wide">
            <Loaded reading={board}>{figured => <Outlook board={figured} />}</Loaded>
            <Section
                title={t('logistics.nextLoads')}
                rows
                actions={[{label: t('common.seeAll'), onPress: () => go('Logistics/Loads')}]}
                emptyText={loads?.length === 0 && t('logistics.noNextLoads')}>
                {loads?.map(load => (
                    <LoadLine key={load.id} load={load} />
                ))}
            </Section>
            {exportDialog}
        </Screen>
    );
}
