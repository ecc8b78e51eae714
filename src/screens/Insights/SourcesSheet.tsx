import {useState} from 'react';
import {View} from 'react-native';
import {Chips} from '../../components/controls/Chips';
import {FilterBar} from '../../components/lists/FilterBar';
import {ListHeading} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {Sheet} from '../../components/overlays/Sheet';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {formatMass} from '../../locales/measures';
import {useNavigator} from '../../navigation/context';
import {type readEvaluation, totalOf} from '../../services/insights/evaluation';
import {type FigureName, figuresOf} from './figures';

const KINDS = {
    order: {route: 'Orders/Detail', title: 'orders.one'},
    receipt: {route: 'Receipts/Detail', title: 'receipts.one'},
    proposal: {route: 'Credit/Detail', title: 'credit.one'},
    plan: {route: 'Harvest/Detail', title: 'receipts.plan'},
} as const;

interface Props {
    card: Awaited<ReturnType<typeof readEvaluation>>;
    figure: FigureName;
    onClose(): void;
}

/** The records behind one figure of the evaluation card. */
export function SourcesSheet({card, figure, onClose}: Props) {
    const {go} = useNavigator();
    const [period, setPeriod] = useState<'latest' | 'earlier'>('latest');
    const {value, groups} = figuresOf(card[period])[figure];
    const periods = (['latest', 'earlier'] as const).map(each => ({
        value: each,
        label: figure === 'wallet' ? card[each].season : t(`evaluation.${each}`),
    }));
    const outlets = figure === 'deliveryShare' && card[period].deliveryShare?.basis === 'outlets' ? card.outlets : [];

    return (
        <Sheet
            title={`${t(`evaluation.figures.${figure}`)}: ${value}`}
            onClose={onClose}
            header={
                <FilterBar>
                    <Chips label={t('evaluation.period')} options={periods} value={period} onPress={setPeriod} />
                </FilterBar>
            }>
            {outlets.length > 0 && <ListHeading>{t('evaluation.otherOutlets')}</ListHeading>}
            {outlets.map(({name, yearlyKg}, index) => (
                <Row
                    key={index}
                    icon="silo-outline"
                    title={name}
                    value={yearlyKg === null ? undefined : formatMass(yearlyKg)}
                />
            ))}
            {groups.map(({title, sources, format}) => (
                <View key={title}>
                    <ListHeading>{joinDetails(t(title), format(totalOf(sources)))}</ListHeading>
                    {sources.map(({id, kind, date, season, cropName, amount}) => (
                        <Row
                            key={id}
                            date={date}
                            title={t(KINDS[kind].title)}
                            subtitle={joinDetails(cropName, season)}
                            value={format(amount)}
                            onPress={() => go(KINDS[kind].route, {id})}
                        />
                    ))}
                </View>
            ))}
        </Sheet>
    );
}
