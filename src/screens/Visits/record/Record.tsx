import {useState} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {AttachmentList} from '../../../components/attachments';
import {Banner} from '../../../components/detail/Banner';
import {TextBox, TypedTextsContext} from '../../../components/form';
import {Row} from '../../../components/lists/Row';
import {Section} from '../../../components/detail/Section';
import {TaskSection} from '../../../components/tasks/TaskSection';
import {Text} from '../../../components/text/Text';
import {useRead} from '../../../hooks/useRead';
import {propertyAreaHa} from '../../../entities/Property';
import {observation, recommendation} from '../../../entities/visitRecord';
import {describeProblem, t} from '../../../locales';
import {useNavigator} from '../../../navigation/context';
import {growingOn} from '../../../rules/visits/advice';
import {newId} from '../../../lib/ids';
import type {Recorder} from '../../../services/visits/record/recorder';
import {cropsInTheGround, type VisitFile} from '../../../services/visits/record/visitFile';
import {layout} from '../../../styles/layout';
import {SiteMap} from './Briefing';
import {ObservationEditor, RecommendationEditor} from './editors';
import {PartList} from './PartList';
import {ObservationRow, RecommendationRow} from './rows';
import {NextVisitSheet} from './sheets';
import {Signature} from './Signature';

interface Props {
    file: VisitFile;
    recorder: Recorder;
    isEditable: boolean;
}

function Findings({file, recorder, isEditable}: Props) {
    const {visit, property, plots, attachments} = file;
    const {typed, problems} = useStore(recorder.state);
    const {observations, recommendations} = {...visit, ...typed};
    const plans = useRead(cropsInTheGround, visit.id).data ?? [];
    const itsPlots = plots.filter(plot => plot.propertyId === property?.id);
    const areaOf = (plotId: string | null) =>
        plotId
            ? plots.find(plot => plot.id === plotId)?.areaHa ?? null
            : property && propertyAreaHa(property, itsPlots);
    const context = {file, growingOn: (plotId: string | null) => growingOn(plotId, plans, areaOf(plotId))};
    const hasPhotos = (partId: string) => attachments.some(photo => photo.partId === partId);

    function nextObservation() {
        const plotId = itsPlots.find(plot => !observations.some(seen => seen.plotId === plot.id))?.id ?? null;
        return observation.parse({id: newId(), plotId, cropId: context.growingOn(plotId).cropId});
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
                isBlank={seen =>
                    !seen.stage &&
                    !seen.problem &&
                    !seen.note &&
                    seen.count === null &&
                    seen.severity === 'none' &&
                    !hasPhotos(seen.id)
                }
                editor={props => <ObservationEditor {...props} {...context} />}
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
            <PartList
                field="recommendations"
                parts={recommendations}
                problems={problems}
                onChange={isEditable ? parts => recorder.change({recommendations: parts}) : undefined}
                create={nextRecommendation}
                isBlank={advice => !advice.productId && !advice.note}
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
    const {go} = useNavigator();
    const [isBooking, setBooking] = useState(false);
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
            {(isEditable || !!nextVisit) && (
                <Section
                    rows
                    title={t('visits.record.nextVisit')}
                    emptyText={!nextVisit && t('visits.record.empty.nextVisit')}
                    actions={[
                        isEditable && {
                            label: t('visits.record.add.nextVisit'),
                            icon: 'calendar-plus-outline',
                            onPress: () => setBooking(true),
                        },
                    ]}>
                    {!!nextVisit && (
                        <Row
                            date={nextVisit.date}
                            title={nextVisit.purpose || t('visits.record.kinds.visit')}
                            onPress={() => go('Visits/Detail', {id: nextVisit.id})}
                        />
                    )}
                </Section>
            )}
            {(!!visit.signature || (isEditable && visit.kind !== 'call')) && <Signature {...props} />}
            {!isEditable && visit.kind !== 'call' && <SiteMap file={file} />}
            {isBooking && <NextVisitSheet file={file} onClose={() => setBooking(false)} />}
        </>
    );
}
