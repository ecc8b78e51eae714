import {useState} from 'react';
import {View} from 'react-native';
import {ActionButton} from '../../components/controls/Buttons';
import {CustomerInput} from '../../components/customers/CustomerField';
import {useParamChoice} from '../../components/lists/useParamFilter';
import {confirm, notify, notifyWithUndo} from '../../components/overlays/feedback';
import {FilterBar} from '../../components/lists/FilterBar';
import {SeasonInput} from '../../components/harvest/CropField';
import {FormFigure} from '../../components/harvest/FormFigure';
import {Hint} from '../../components/text/Hint';
import {useLongWork} from '../../components/overlays/LongWork';
import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {Screen} from '../../components/page/Screen';
import {type Pages, readsGeneration, usePages, useReadWhen} from '../../hooks/useRead';
import type {HarvestPlan} from '../../entities/HarvestPlan';
import {sumOf} from '../../lib/lists';
import {describeProblem, t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import type {Problem} from '../../rules/refusal';
import {shiftSeason} from '../../rules/seasons';
import {checkCopy, type Copy, type CopyChoice, previewCopy, totalToCopy} from '../../services/harvest/copyPreview';
import {copyPlans} from '../../services/harvest/copySeason';
import {layout} from '../../styles/layout';
import {seasonParam} from './filterParams';
import {reasonsFor} from './leftOut';
import {useUnwanted} from './useUnwanted';

const areaOfAll = (plans: {areaHa: number}[]) => sumOf(plans, plan => plan.areaHa);

/** The listed plans count as they were judged, and those below them as if all could be copied. */
function useListedFigures(choice: CopyChoice, {data: listed, isCurrent, isOfOldFilter}: Pages<Copy>, chosen: Copy[]) {
    const {data: total} = useReadWhen(isCurrent, totalToCopy, choice);
    if (!listed || isOfOldFilter || total?.season !== choice.season || total.customerId !== choice.customerId) {
        return null;
    }
    const unlisted = Math.max(0, total.plans - listed.length);
    const unlistedHa = unlisted && listed.reduce((rest, copy) => rest - copy.formerAreaHa, total.areaHa);
    return {
        count: chosen.length + unlisted,
        areaHa: areaOfAll(chosen.map(copy => copy.plan)) + unlistedHa,
        isExact: unlisted === 0,
    };
}

function CopyRow({
    copy: {plan, cropName, propertyName, problem},
    isChosen,
    onPress,
}: {
    copy: Copy;
    isChosen: boolean;
    onPress(): void;
}) {
    const dates = [plan.plantDate, plan.harvestDate].flatMap(date => (date ? formatDate(date) : [])).join(' – ');
    return (
        <Row
            icon={problem ? 'minus-circle-outline' : isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={isChosen ? 'good' : undefined}
            title={joinDetails(cropName, formatArea(plan.areaHa), propertyName)}
            subtitle={problem ? describeProblem(problem) : dates}
            status={!isChosen && {label: t('harvest.copy.leftOut')}}
            onPress={problem ? undefined : onPress}
        />
    );
}

export default function CopySeason({customerId, ...params}: Routes['Harvest/Copy']) {
    const {replace} = useNavigator();
    const inParam = useParamChoice();
    const season = seasonParam(params.season);
    const former = shiftSeason(season, -1);
    const choice = {season, customerId};
    const preview = usePages(previewCopy, choice);
    const [unwanted, toggle] = useUnwanted();
    const [run, progress] = useLongWork();
    const isChosen = ({id, problem}: Copy) => !problem && !unwanted.has(id);
    const listed = useListedFigures(choice, preview, preview.data?.filter(isChosen) ?? []);
    // What a whole check found holds until the choice or the data changes.
    const basis = JSON.stringify([choice, [...unwanted], readsGeneration()]);
    const [found, setFound] = useState<{basis: string; count: number; areaHa: number}>();
    const figures = found?.basis === basis ? {...found, isExact: true} : listed;

    async function save(plans: HarvestPlan[], leftOut: Problem[]) {
        const outcome = await run(t('harvest.copy.working'), onProgress => copyPlans(plans, onProgress));
        if (outcome) {
            const {savedIds, refused, undo} = outcome;
            const lines = [t('harvest.copy.done', {count: savedIds.length}), ...reasonsFor(leftOut.concat(refused))];
            notifyWithUndo(lines.join('\n'), undo);
        }
        replace('Harvest/Plans', {season});
    }

    async function checkAndSave() {
        const checked = await run(t('harvest.copy.checking'), onProgress => checkCopy(choice, unwanted, onProgress));
        if (!checked) {
            return;
        }
        const {plans, leftOut} = checked;
        setFound({basis, count: plans.length, areaHa: areaOfAll(plans)});
        if (plans.length === 0) {
            return notify([t('harvest.copy.nothing'), ...reasonsFor(leftOut)].join('\n'));
        }
        const question = {
            title: t('harvest.copy.confirm', {count: plans.length, area: formatArea(areaOfAll(plans))}),
            message: reasonsFor(leftOut).join('\n'),
            yes: t('harvest.copy.yes'),
        };
        const wasShown = figures?.isExact && figures.count === plans.length;
        if (wasShown || (await confirm(question))) {
            await save(plans, leftOut);
        }
    }

    const footer = (
        <View style={layout.row}>
            <View style={layout.fill}>
                <FormFigure
                    label={
                        figures
                            ? t(figures.isExact ? 'harvest.plans' : 'harvest.copy.upTo', {count: figures.count})
                            : t('common.loading')
                    }
                    value={figures ? formatArea(figures.areaHa) : '–'}
                />
            </View>
            <ActionButton
                mode="contained"
                label={t('harvest.copy.action')}
                disabled={!preview.data || figures?.count === 0}
                onPress={checkAndSave}
            />
        </View>
    );

    return (
        <Screen
            title={t('harvest.copy.title')}
            subtitle={t('harvest.copy.fromTo', {from: former, to: season})}
            body="fill"
            footer={footer}>
            <FilterBar>
                <View style={layout.wrap}>
                    <SeasonInput {...inParam('season', season)} label={t('harvest.copy.target')} />
                    <CustomerInput {...inParam('customerId', customerId)} noneLabel={t('harvest.copy.allGrowers')} />
                </View>
                <Hint small>{t('harvest.copy.hint')}</Hint>
            </FilterBar>
            <PagedList
                pages={preview}
                sectionOf={copy => copy.customerName}
                empty={{
                    icon: 'content-copy',
                    title: t('harvest.empty', {season: former}),
                    message: t('harvest.copy.emptyHint'),
                }}
                row={copy => <CopyRow copy={copy} isChosen={isChosen(copy)} onPress={() => toggle(copy.id)} />}
            />
            {progress}
        </Screen>
    );
}
