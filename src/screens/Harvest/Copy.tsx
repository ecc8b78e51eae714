import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {ActionButton} from '../../components/Buttons';
import {Meter} from '../../components/charts/Meter';
import {CustomerInput} from '../../components/customers/CustomerField';
import {notifyWithUndo} from '../../components/feedback';
import {FilterBar} from '../../components/FilterBar';
import {SeasonInput} from '../../components/harvest/CropField';
import {FormFigure} from '../../components/harvest/FormFigure';
import {Hint} from '../../components/Hint';
import {useLongWork} from '../../components/LongWork';
import {PagedList} from '../../components/PagedList';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {describeProblem, t} from '../../locales';
import {formatDate, joinDetails} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {type Season, shiftSeason} from '../../rules/seasons';
import {type Copy, copyPlans, previewCopy, undoCopy} from '../../services/harvest/copySeason';
import {layout} from '../../styles/layout';
import {seasonParam} from './filterParams';

/** It is worked out once for each choice, not after every write, and stops when the choice changes. */
function usePreview(season: Season, customerId?: string) {
    const [state, setState] = useState<{data?: Copy[]; error?: unknown; fraction?: number}>({});
    useEffect(() => {
        let isWanted = true;
        const show = (next: typeof state) => isWanted && setState(next);
        async function onProgress(fraction: number) {
            show({fraction});
            await new Promise<void>(resume => setTimeout(resume, 0));
            if (!isWanted) {
                throw new Error('No longer wanted');
            }
        }
        previewCopy(season, customerId, onProgress).then(
            data => show({data}),
            error => show({error}),
        );
        return () => void (isWanted = false);
    }, [season, customerId]);
    return {data: state.data, error: state.error, fraction: state.fraction};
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
    const {setParams, replace} = useNavigator();
    const season = seasonParam(params.season);
    const former = shiftSeason(season, -1);
    const preview = usePreview(season, customerId);
    const [leftOut, setLeftOut] = useState<ReadonlySet<string>>(new Set());
    const [run, progress] = useLongWork();
    const isChosen = ({id, problem}: Copy) => !problem && !leftOut.has(id);
    const plans = preview.data?.filter(isChosen).map(copy => copy.plan) ?? [];
    const toggle = (id: string) =>
        setLeftOut(new Set(leftOut.has(id) ? [...leftOut].filter(other => other !== id) : [...leftOut, id]));

    async function save() {
        const outcome = await run(t('harvest.copy.working'), onProgress => copyPlans(plans, onProgress));
        if (outcome) {
            const {savedIds, refused} = outcome;
            const message = [
                t('harvest.copy.done', {count: savedIds.length}),
                refused.length > 0 && `${t('harvest.copy.leftOut')}: ${refused.length}. ${describeProblem(refused[0])}`,
            ];
            notifyWithUndo(joinDetails(...message), () => undoCopy(savedIds));
        }
        replace('Harvest/Plans', {season});
    }

    const footer = (
        <View style={layout.row}>
            <View style={layout.fill}>
                <FormFigure
                    label={t('harvest.plans', {count: plans.length})}
                    value={formatArea(plans.reduce((sum, plan) => sum + plan.areaHa, 0))}
                />
            </View>
            <ActionButton
                mode="contained"
                label={t('harvest.copy.action')}
                disabled={plans.length === 0}
                onPress={save}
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
                    <SeasonInput
                        compact
                        label={t('harvest.copy.target')}
                        value={season}
                        onChange={value => setParams({season: value ?? undefined})}
                    />
                    <CustomerInput
                        compact
                        noneLabel={t('harvest.copy.allGrowers')}
                        value={customerId ?? null}
                        onChange={value => setParams({customerId: value ?? undefined})}
                    />
                </View>
                <Hint small>{t('harvest.copy.hint')}</Hint>
                {!!preview.fraction && <Meter label={t('common.loading')} fraction={preview.fraction} />}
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
