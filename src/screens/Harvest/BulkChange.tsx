import {useState} from 'react';
import {View} from 'react-native';
import {ActionButton} from '../../components/controls/Buttons';
import {SelectInput, useAgentOptions} from '../../components/form';
import {useCrop} from '../../components/harvest/CropField';
import {PagedList} from '../../components/lists/PagedList';
import {useParamChoice} from '../../components/lists/useParamFilter';
import {confirm, notify, notifyWithUndo} from '../../components/overlays/feedback';
import {useLongWork} from '../../components/overlays/LongWork';
import {Screen} from '../../components/page/Screen';
import {useMunicipalityOptions} from '../../components/properties/MunicipalityField';
import {Hint} from '../../components/text/Hint';
import {usePages} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {describeProblem, t} from '../../locales';
import {planMeasures} from '../../locales/planMeasures';
import {oddFigure} from '../../services/doubts/doubt';
import {applyBulkChange, type BulkOrder, checkBulkChange, previewBulkChange} from '../../services/harvest/bulkChange';
import {layout} from '../../styles/layout';
import {ChangeFields, changeIn, type TypedChange} from './bulk/ChangeFields';
import {ChangeRow} from './bulk/ChangeRow';
import {filterOf, type FilterParams} from './filterParams';
import {reasonsFor} from './leftOut';
import {PlanFilters} from './PlanFilters';
import {useUnwanted} from './useUnwanted';

const MOST_GROWERS_NAMED = 10;

export default function BulkChange(params: FilterParams) {
    const choice = useParamChoice();
    const [search, setSearch] = useState('');
    const [chosen, choose] = useState<TypedChange & {cropId?: string}>({kind: 'package'});
    const [unwantedIds, toggle] = useUnwanted();
    const [run, progress] = useLongWork();
    const [towns, agents] = [useMunicipalityOptions(), useAgentOptions()];
    const isAgent = useSession().user.role === 'agent';
    const filter = {...filterOf(params), search};
    const {cropId, season} = filter;
    const crop = useCrop(cropId);
    // A package, a cultivar or a price is of one crop.
    const typed = chosen.cropId === cropId ? chosen : {kind: chosen.kind};
    const change = changeIn(typed);
    const pages = usePages(previewBulkChange, {filter, change});

    async function apply(order: BulkOrder) {
        const checked = await run(t('harvest.copy.checking'), onProgress => checkBulkChange(order, onProgress));
        if (!checked) {
            return;
        }
        const {changed, putOff, outsideWindow, leftOut, refusedGrowers} = checked;
        const oddPrice =
            order.change.kind === 'price' &&
            oddFigure('', order.change.priceCents, crop?.priceCents, planMeasures({}).perSack);
        const message = [
            oddPrice && describeProblem(oddPrice),
            putOff > 0 && t('bulkChange.putOff', {count: putOff}),
            outsideWindow > 0 && t('bulkChange.outsideWindow', {count: outsideWindow}),
            ...reasonsFor(leftOut),
            refusedGrowers.length > 0 &&
                t('bulkChange.refusedFor', {names: refusedGrowers.slice(0, MOST_GROWERS_NAMED).join(', ')}),
        ]
            .filter(Boolean)
            .join('\n');
        if (changed === 0) {
            return notify(`${t('bulkChange.nothing')}\n${message}`);
        }
        const done =
            (await confirm({title: t('bulkChange.confirm', {count: changed}), message, yes: t('bulkChange.yes')})) &&
            (await run(t('bulkChange.working'), onProgress => applyBulkChange(order, onProgress)));
        if (done) {
            // Left as typed, a shift of dates would be one tap from being made twice.
            choose({kind: order.change.kind, cropId});
            notifyWithUndo(t('bulkChange.done', {count: done.result.changed}), done.undo);
        }
    }

    return (
        <Screen
            title={t('bulkChange.title')}
            body="fill"
            footer={
                <ActionButton
                    mode="contained"
                    label={t('bulkChange.apply')}
                    disabled={!change || !pages.data?.length}
                    onPress={() => change && apply({filter, change, unwantedIds})}
                />
            }>
            <PlanFilters params={params} search={search} onSearch={setSearch}>
                {!params.label && (
                    <SelectInput
                        label={t('properties.municipality')}
                        noneLabel={t('bulkChange.allTowns')}
                        options={towns}
                        {...choice('municipalityId', filter.municipalityId)}
                    />
                )}
                {!params.label && !isAgent && (
                    <SelectInput
                        label={t('common.agent')}
                        noneLabel={t('bulkChange.allAgents')}
                        options={agents}
                        {...choice('agentId', filter.agentId)}
                    />
                )}
            </PlanFilters>
            <View style={layout.padded}>
                <ChangeFields
                    key={cropId}
                    cropId={cropId}
                    value={typed}
                    onChange={value => choose({...value, cropId})}
                />
            </View>
            <PagedList
                pages={pages}
                header={
                    <Hint small style={layout.centredText}>
                        {t('bulkChange.hint')}
                    </Hint>
                }
                isFiltered={Object.values(filter).filter(Boolean).length > 1}
                sectionOf={({plan}) => plan.customerName}
                empty={{icon: 'sprout-outline', title: t('harvest.empty', {season})}}
                row={previewed => (
                    <ChangeRow
                        previewed={previewed}
                        isWanted={!unwantedIds.has(previewed.id)}
                        onPress={() => toggle(previewed.id)}
                    />
                )}
            />
            {progress}
        </Screen>
    );
}
