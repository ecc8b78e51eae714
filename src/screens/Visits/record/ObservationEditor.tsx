import {useState} from 'react';
import {AttachmentList} from '../../../components/attachments';
import {Buttons} from '../../../components/controls/Buttons';
import {Chips, type Option} from '../../../components/controls/Chips';
import {LabelledChips} from '../../../components/controls/LabelledChips';
import {Banner} from '../../../components/detail/Banner';
import {CheckInput, FieldRow, NumberInput, SelectInput, TextBox} from '../../../components/form';
import {CropInput} from '../../../components/harvest/CropField';
import {Hint} from '../../../components/text/Hint';
import {COUNT_UNITS, type CountUnit, type Observation, type Scouting, SEVERITIES} from '../../../entities/visitRecord';
import {countText, countUnitText} from '../../../factories/visits/visitWording';
import {useRead} from '../../../hooks/useRead';
import {fold} from '../../../lib/text';
import {describeProblem, optionsOf, t} from '../../../locales';
import {joinDetails} from '../../../locales/format';
import {formatArea} from '../../../locales/measures';
import {isFound, LARGEST_SAMPLED_HA, meanOf, PRESENCE} from '../../../rules/scouting/verdict';
import {oddCount} from '../../../services/scouting/oddCount';
import {aimedAt, listTargets} from '../../../services/scouting/targets';
import {recentProblems} from '../../../services/visits/record/suggestions';
import type {GrowingOn, VisitFile} from '../../../services/visits/record/visitFile';
import type {EditorProps} from './PartList';
import {PlotInput} from './PlotInput';
import {PointCounter} from './PointCounter';
import {Verdict} from './Verdict';

const SUGGESTIONS = 5;

type Props = EditorProps<Observation>;

interface ChoiceProps<Value> {
    label: string;
    options: Option<Value>[];
    value: Value | null;

    /** Tapping the chosen one again gives null. */
    onChange(value: Value | null): void;
}

function OptionalChoice<Value>({onChange, ...props}: ChoiceProps<Value>) {
    return (
        props.options.length > 0 && (
            <LabelledChips {...props} onPress={pressed => onChange(pressed === props.value ? null : pressed)} />
        )
    );
}

function CountInput({part, onChange, errorOf}: Props) {
    return (
        <NumberInput
            label={t('visits.record.count')}
            name={`${part.id}.count`}
            suffix={part.scouting && countUnitText(part.countUnit)}
            value={part.count}
            error={errorOf('count')}
            onChange={count => onChange({count})}
        />
    );
}

function CountAndUnit(props: Props) {
    return (
        <FieldRow>
            <CountInput {...props} />
            <SelectInput
                label={t('visits.record.countUnit')}
                options={COUNT_UNITS.map(value => ({value, label: countUnitText(value)}))}
                value={props.part.countUnit}
                onChange={countUnit => props.onChange({countUnit: countUnit as CountUnit})}
            />
        </FieldRow>
    );
}

function FreeText({part, onChange, errorOf}: Props) {
    const suggestions = (useRead(recentProblems).data ?? [])
        .filter(({problem}) => problem !== part.problem && fold(problem).includes(fold(part.problem)))
        .slice(0, SUGGESTIONS);
    return (
        <>
            <TextBox
                label={t('visits.record.problem')}
                value={part.problem}
                error={errorOf('problem')}
                onChange={problem => onChange({problem: problem ?? ''})}
            />
            {suggestions.length > 0 && (
                <Chips
                    scrolls
                    label={t('visits.record.recentProblems')}
                    options={suggestions.map(found => ({value: found.problem, label: found.problem}))}
                    value={null}
                    onPress={problem => onChange({...suggestions.find(found => found.problem === problem)})}
                />
            )}
        </>
    );
}

function Presence({part, onChange, scouting}: Props & {scouting: Scouting}) {
    return (
        <OptionalChoice
            label={t('scouting.presence')}
            options={[true, false].map(value => ({
                value,
                label: t(value ? 'scouting.found' : 'scouting.notFound'),
            }))}
            value={isFound(part)}
            onChange={found =>
                onChange({
                    scouting: {...scouting, found, points: []},
                    count: null,
                    ...(!found && {severity: 'none'}),
                })
            }
        />
    );
}

function Counting({scouting, isLarge, ...props}: Props & {scouting: Scouting; isLarge: boolean}) {
    const {part, onChange} = props;
    const [isCounting, setCounting] = useState(false);
    if (scouting.level === PRESENCE) {
        return (
            <>
                <Presence {...props} scouting={scouting} />
                {(scouting.found || part.count !== null) && <CountInput {...props} />}
            </>
        );
    }
    return (
        <>
            <Buttons
                actions={[{label: t('scouting.counter.open'), icon: 'counter', onPress: () => setCounting(true)}]}
            />
            {isLarge && <Hint small>{t('scouting.counter.large', {area: formatArea(LARGEST_SAMPLED_HA)})}</Hint>}
            {scouting.points.length > 0 ? <Hint>{countText(part)}</Hint> : <CountInput {...props} />}
            {isCounting && (
                <PointCounter
                    seen={part}
                    scouting={scouting}
                    onChange={points => onChange({scouting: {...scouting, points}, count: meanOf(points)})}
                    onClose={() => setCounting(false)}
                />
            )}
        </>
    );
}

interface EditorContext {
    file: VisitFile;
    growingOn: GrowingOn;
    addNext(adjust: (blank: Observation) => Observation): void;
}

export function ObservationEditor({part, onChange, errorOf, file, growingOn, addNext}: Props & EditorContext) {
    const {crops, visit} = file;
    const {scouting} = part;
    const stages = crops.find(crop => crop.id === part.cropId)?.stages ?? [];
    const targets = (useRead(listTargets).data ?? []).filter(
        ({id, cropId, active}) => cropId === part.cropId && (active || id === scouting?.targetId),
    );
    const target = targets.find(({id}) => id === scouting?.targetId);
    const {areaHa, expectedStage} = growingOn(part.plotId, part.cropId);
    const stageName = stages.find(({code}) => code === part.stage)?.name;

    /** For what the action level and the number of points depend on. */
    function rejudge(changes: Partial<Observation>, aim = target) {
        const seen = {...part, ...changes};
        if (seen.cropId !== part.cropId) {
            return onChange({...changes, stage: '', scouting: undefined});
        }
        onChange(aim ? aimedAt(seen, aim, stages, growingOn(seen.plotId, seen.cropId).areaHa) : changes);
    }
    const isNotedHere = (targetId: string) =>
        [part, ...visit.observations].some(seen => seen.plotId === part.plotId && seen.scouting?.targetId === targetId);
    const others = part.problem ? targets.filter(({id}) => !isNotedHere(id)) : [];
    function lookFor(at: number) {
        const {plotId, cropId, stage} = part;
        addNext(blank => aimedAt({...blank, plotId, cropId, stage}, others[at], stages, areaHa));
    }
    const props = {part, onChange, errorOf};
    const doubt = oddCount(part);

    return (
        <>
            <FieldRow>
                {file.plots.length > 0 && (
                    <PlotInput
                        file={file}
                        value={part.plotId}
                        onChange={plotId => rejudge({plotId, cropId: growingOn(plotId).cropId ?? part.cropId})}
                    />
                )}
                <CropInput noneLabel={t('common.none')} value={part.cropId} onChange={cropId => rejudge({cropId})} />
            </FieldRow>
            <OptionalChoice
                label={joinDetails(
                    t('visits.record.stage'),
                    stageName ?? (expectedStage && t('visits.record.expectedStage', {stage: expectedStage})),
                )}
                options={stages.map(({code}) => ({value: code, label: code}))}
                value={part.stage}
                onChange={stage => rejudge({stage: stage ?? ''})}
            />
            <OptionalChoice
                label={t('scouting.target')}
                options={(target ? [target] : targets).map(({id, name}) => ({value: id, label: name}))}
                value={target?.id ?? null}
                onChange={id =>
                    id
                        ? rejudge(
                              {},
                              targets.find(one => one.id === id),
                          )
                        : onChange({problem: '', scouting: undefined})
                }
            />
            {!scouting && <FreeText {...props} />}
            {scouting && target?.levels.length ? (
                <>
                    <Counting {...props} scouting={scouting} isLarge={(areaHa ?? 0) > LARGEST_SAMPLED_HA} />
                    <Verdict seen={part} />
                    {target.levels.some(level => level.seed !== null) && (
                        <CheckInput
                            label={t('scouting.forSeed')}
                            value={scouting.forSeed}
                            onChange={forSeed => rejudge({scouting: {...scouting, forSeed}})}
                        />
                    )}
                </>
            ) : (
                <>
                    {scouting && <Presence {...props} scouting={scouting} />}
                    <CountAndUnit {...props} />
                </>
            )}
            {doubt && <Banner tone="warning">{`${describeProblem(doubt)} ${t('doubts.title')}`}</Banner>}
            <OptionalChoice
                label={t('visits.record.severity')}
                options={optionsOf(
                    'visits.record.severities',
                    SEVERITIES.filter(value => value !== 'none'),
                )}
                value={part.severity}
                onChange={severity => onChange({severity: severity ?? 'none'})}
            />
            <TextBox
                multiline
                label={t('visits.record.note')}
                value={part.note}
                error={errorOf('note')}
                onChange={note => onChange({note: note ?? ''})}
            />
            <AttachmentList photosOnly customerId={visit.customerId} recordId={visit.id} partId={part.id} />
            <OptionalChoice
                label={t('scouting.nextTarget')}
                options={others.map(({name}, at) => ({value: at, label: name}))}
                value={null}
                onChange={at => lookFor(at ?? 0)}
            />
        </>
    );
}
