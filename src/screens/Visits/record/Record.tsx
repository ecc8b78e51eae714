import {View} from 'react-native';
import {useStore} from 'zustand';
import {AttachmentList} from '../../../components/attachments';
import {addAction} from '../../../components/controls/commonActions';
import {Banner} from '../../../components/detail/Banner';
import {TextBox, TypedTextsContext} from '../../../components/form';
import {SprayRow} from '../../../components/scouting/SprayRow';
import {Section} from '../../../components/detail/Section';
import {TaskSection} from '../../../components/tasks/TaskSection';
import {Text} from '../../../components/text/Text';
import {useRead} from '../../../hooks/useRead';
import {observation, recommendation} from '../../../entities/visitRecord';
import {describeProblem, t} from '../../../locales';
import {useNavigator} from '../../../navigation/context';
import {newId} from '../../../lib/ids';
import {isBlankObservation, isBlankRecommendation} from '../../../services/visits/record/blankParts';
import type {Recorder} from '../../../services/visits/record/recorder';
import {cropsInTheGround, growingOnFarm, type VisitFile} from '../../../services/visits/record/visitFile';
import {layout} from '../../../styles/layout';
import {SiteMap} from './Briefing';
import {EarlierReturn, NextVisit} from './NextVisit';
import {ObservationEditor} from './ObservationEditor';
import {PartList} from './PartList';
import {RecommendationEditor} from './RecommendationEditor';
import {ObservationRow, RecommendationRow} from './rows';
import {Signature} from './Signature';

interface Props {
    file: VisitFile;
    recorder: Recorder;
    isEditable: boolean;
    /** Saves what was typed and questions it, before the grower signs. */
    settle(): Promise<void>;
}

function Sprays({file: {visit}, recorder, isEditable}: Props) {
    const {go} = useNavigator();
    async function open(id?: string) {
        await recorder.save();
        go('Scouting/Spray', {visitId: visit.id, id});
    }
    return (
        <Section
            rows
            title={t('sprays.title')}
            emptyText={visit.sprays.length === 0 && t('sprays.empty')}
            actions={[isEditable && addAction(t('sprays.add'), () => open())]}>
            {visit.sprays.map(spray => (
                <SprayRow
                    key={spray.id}
                    visit={visit}
                    spray={spray}
                    onPress={isEditable ? () => open(spray.id) : undefined}
                />
            ))}
        </Section>
    );
}

function Findings(record: Props) {
    const {file, recorder, isEditable} = record;
    const {visit, property, plots, attachments} = file;
    const {typed, problems} = useStore(recorder.state);
    const {observations, recommendations} = {...visit, ...typed};
    const plans = useRead(cropsInTheGround, visit.id).data ?? [];
    const itsPlots = plots.filter(plot => plot.propertyId === property?.id);
    const context = {file, growingOn: growingOnFarm(file, plans)};
    const hasPhotos = (partId: string) => attachments.some(photo => photo.partId === partId);

    function nextObservation() {
        const firstPlotId = (itsPlots.find(plot => context.growingOn(plot.id).cropId) ?? itsPlots[0])?.id ?? null;
        const first = {plotId: firstPlotId, cropId: context.growingOn(firstPlotId).cropId, stage: ''};
        const {plotId, cropId, stage} = observations[observations.length - 1] ?? first;
        return observation.parse({id: newId(), plotId, cropId, stage});
    }
    function nextRecommendation() {
        const plotId = observations[observations.length - 1]?.plotId ?? null;
        return recommendation.parse({id: newId(), plotId, areaHa: context.growingOn(plotId).areaHa});
    }

    return (
        <TypedTextsContext value={recorder}>
            <PartList
                field="observations"
                parts={observations}
                problems={problems}
                onChange={isEditable ? parts => recorder.change({observations: parts}) : undefined}
                create={nextObservation}
                isBlank={seen => isBlankObservation(seen, observations, attachments)}
                editor={(props, addNext) => <ObservationEditor {...props} {...context} addNext={addNext} />}
                row={(seen, props) => (
                    <>
                        <ObservationRow {...props} seen={seen} file={file} />
                        {!props.selected && hasPhotos(seen.id) && (
                            <View style={layout.padded}>
                                <AttachmentList
                                    readOnly
                                    customerId={visit.customerId}
                                    recordId={visit.id}
                                    partId={seen.id}
                                />
                            </View>
                        )}
                    </>
                )}
            />
            {(visit.sprays.length > 0 || (isEditable && observations.length > 0)) && <Sprays {...record} />}
            <EarlierReturn file={{...file, visit: {...visit, observations}}} />
            <PartList
                field="recommendations"
                parts={recommendations}
                problems={problems}
                onChange={isEditable ? parts => recorder.change({recommendations: parts}) : undefined}
                create={nextRecommendation}
                isBlank={isBlankRecommendation}
                editor={props => <RecommendationEditor {...props} {...context} />}
                row={(advice, props) => <RecommendationRow {...props} advice={advice} file={file} />}
            />
        </TypedTextsContext>
    );
}

function Notes({file, recorder, isEditable, field}: Props & {field: 'notes' | 'internalNotes'}) {
    const text = useStore(recorder.state, state => state.typed[field]) ?? file.visit[field];
    const problem = useStore(recorder.state, state => state.problems.find(({path}) => path === field));
    if (!isEditable) {
        return (
            text !== '' && (
                <Section title={t(`visits.record.${field}`)}>
                    <Text variant="bodyLarge" selectable>
                        {text}
                    </Text>
                </Section>
            )
        );
    }
    return (
        <Section>
            <TextBox
                multiline
                label={t(`visits.record.${field}`)}
                hint={t(`visits.record.${field}Hint`)}
                value={text}
                error={problem && describeProblem(problem)}
                onChange={next => recorder.change({[field]: next ?? ''})}
            />
        </Section>
    );
}

export function Record(props: Props) {
    const {file, isEditable} = props;
    const {visit, tasks, nextVisit, attachments} = file;
    const signedParts = {...props, isEditable: isEditable && !visit.signature};

    return (
        <>
            {isEditable && !!visit.signature && <Banner>{t('visits.record.errors.signed')}</Banner>}
            <Findings {...signedParts} />
            <Notes {...signedParts} field="notes" />
            <Notes {...props} field="internalNotes" />
            {(isEditable || attachments.some(photo => !photo.partId)) && (
                <Section title={t('visits.record.photos')}>
                    <AttachmentList
                        photosOnly
                        readOnly={!signedParts.isEditable}
                        customerId={visit.customerId}
                        recordId={visit.id}
                    />
                </Section>
            )}
            <TaskSection
                title={t('visits.record.needs')}
                emptyText={t('visits.record.empty.needs')}
                addLabel={t('visits.record.add.needs')}
                tasks={tasks}
                about={{customerId: visit.customerId, visitId: visit.id}}
            />
            {(isEditable || !!nextVisit) && <NextVisit {...props} />}
            {(!!visit.signature || (isEditable && visit.kind !== 'call')) && <Signature {...props} />}
            {!isEditable && visit.kind !== 'call' && <SiteMap file={file} />}
        </>
    );
}
