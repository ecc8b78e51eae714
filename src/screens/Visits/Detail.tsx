import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'zustand';
import {Buttons} from '../../components/controls/Buttons';
import {Chips} from '../../components/controls/Chips';
import {EmptyState} from '../../components/lists/EmptyState';
import {Hint} from '../../components/text/Hint';
import {attempt} from '../../components/overlays/feedback';
import {NotLoaded} from '../../components/page/Loaded';
import {InspectionBanner} from '../../components/projects/InspectionBanner';
import {Screen} from '../../components/page/Screen';
import {useRead} from '../../hooks/useRead';
import {optionsOf, t} from '../../locales';
import {formatDate} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {createRecorder} from '../../services/visits/record/recorder';
import {keptReports} from '../../services/visits/record/reports';
import {loadVisitFile, type VisitFile} from '../../services/visits/record/visitFile';
import {Briefing} from './record/Briefing';
import {Header} from './record/Header';
import {Record} from './record/Record';
import {Reviews} from './record/Reviews';
import {SaveState} from './record/SaveState';
import {shareKeptReport, useVisitActions} from './record/useVisitActions';

function useRecorder({id, updatedAt}: VisitFile['visit']) {
    const [recorder] = useState(() => createRecorder(id));
    useEffect(() => void recorder.follow(updatedAt), [recorder, updatedAt]);
    useEffect(() => {
        const leaving = AppState.addEventListener('change', recorder.save);
        return () => {
            leaving.remove();
            void recorder.save();
        };
    }, [recorder]);
    return recorder;
}

function VisitPage({file, chosenView}: {file: VisitFile; chosenView?: string}) {
    const {visit} = file;
    const {setParams} = useNavigator();
    const recorder = useRecorder(visit);
    const {main, menu, isEditable, canAdvise, settle, askWhenLeft, overlay} = useVisitActions(file, recorder);
    useEffect(() => void attempt(() => recorder.resume(canAdvise)), [recorder, canAdvise]);
    const isUnderWay = visit.status === 'in_progress';
    const view = chosenView ?? (isUnderWay || visit.status === 'done' ? 'record' : 'briefing');
    const views = optionsOf('visits.record.views', ['briefing', 'record']);
    const showsFooter = isEditable && (isUnderWay || view === 'record');
    const hasFindings = useStore(recorder.state, ({typed}) => (typed.observations ?? visit.observations).length > 0);
    const isRecording = isUnderWay && isEditable && view === 'record' && hasFindings;

    return (
        <Screen
            title={isRecording ? file.customer.name : t(`visits.record.kinds.${visit.kind}`)}
            subtitle={isRecording ? t('visits.record.atTheFarm') : formatDate(visit.date, 'long')}
            menu={menu}
            footer={
                showsFooter && (
                    <>
                        {isUnderWay && !hasFindings && <Hint small>{t('visits.record.checkOutIsFinal')}</Hint>}
                        <SaveState recorder={recorder}>
                            <Buttons actions={main.slice(0, 1)} />
                        </SaveState>
                    </>
                )
            }>
            <Header file={file} givesWay={isRecording} actions={showsFooter ? [] : main} onAskWhenLeft={askWhenLeft} />
            {!!visit.projectId && <InspectionBanner visit={visit} />}
            {visit.status === 'done' && <Reviews visit={visit} />}
            <Chips
                label={t('visits.record.views.label')}
                options={views}
                value={view}
                onPress={next => setParams({view: next})}
            />
            {view === 'record' ? (
                <Record file={file} recorder={recorder} isEditable={isEditable} settle={settle} />
            ) : (
                <Briefing file={file} />
            )}
            {overlay}
        </Screen>
    );
}

export default function Detail({id, view}: {id: string; view?: string}) {
    const reading = useRead(loadVisitFile, id);
    const reports = useRead(keptReports).data;
    const kept = reports?.find(report => report.visitId === id);

    if (reading.data && reading.data.visit.id === id) {
        return <VisitPage key={id} file={reading.data} chosenView={view} />;
    }
    return (
        <Screen title={t('visits.record.kinds.visit')}>
            {kept && reading.data === null ? (
                <EmptyState
                    icon="file-check-outline"
                    title={t('visits.record.kept.title')}
                    message={t('visits.record.kept.message', {customer: kept.customerName})}
                    actions={[
                        {
                            label: t('visits.record.shareReport'),
                            icon: 'share-variant-outline',
                            onPress: () => shareKeptReport(kept),
                        },
                    ]}
                />
            ) : (
                <NotLoaded data={reports && reading.data} error={reading.error} />
            )}
        </Screen>
    );
}
