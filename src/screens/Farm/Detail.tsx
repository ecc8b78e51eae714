import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {Buttons} from '../../components/Buttons';
import {Chips} from '../../components/Chips';
import {EmptyState} from '../../components/EmptyState';
import {attempt} from '../../components/feedback';
import {NotLoaded} from '../../components/Loaded';
import {InspectionBanner} from '../../components/projects/InspectionBanner';
import {Screen} from '../../components/Screen';
import {useRead} from '../../components/useRead';
import {t} from '../../locales';
import {formatDate} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {createRecorder} from '../../services/farm/recorder';
import {keptReports} from '../../services/farm/reports';
import {loadVisitFile, type VisitFile} from '../../services/farm/visitFile';
import {Briefing} from './parts/Briefing';
import {Header} from './parts/Header';
import {Record} from './parts/Record';
import {Reviews} from './parts/Reviews';
import {SaveState} from './parts/SaveState';
import {shareKeptReport, useVisitActions} from './parts/useVisitActions';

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
    const {main, menu, isEditable, askWhenLeft, overlay} = useVisitActions(file, recorder);
    const canCorrect = isEditable && !visit.signature;
    useEffect(() => void attempt(() => recorder.resume(canCorrect)), [recorder, canCorrect]);
    const isUnderWay = visit.status === 'in_progress';
    const view = chosenView ?? (isUnderWay || visit.status === 'done' ? 'record' : 'briefing');
    const views = (['briefing', 'record'] as const).map(value => ({value, label: t(`farm.views.${value}`)}));
    const showsFooter = isEditable && (isUnderWay || view === 'record');

    return (
        <Screen
            title={t(`farm.kinds.${visit.kind}`)}
            subtitle={formatDate(visit.date, 'long')}
            menu={menu}
            footer={
                showsFooter && (
                    <SaveState recorder={recorder}>
                        <Buttons actions={main.slice(0, 1)} />
                    </SaveState>
                )
            }>
            <Header file={file} actions={showsFooter ? [] : main} onAskWhenLeft={askWhenLeft} />
            {!!visit.projectId && <InspectionBanner visit={visit} />}
            {visit.status === 'done' && <Reviews visit={visit} />}
            <Chips
                label={t('farm.views.label')}
                options={views}
                value={view}
                onPress={next => setParams({view: next})}
            />
            {view === 'record' ? (
                <Record file={file} recorder={recorder} isEditable={isEditable} />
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

    if (reading.data?.visit.id === id) {
        return <VisitPage key={id} file={reading.data} chosenView={view} />;
    }
    return (
        <Screen title={t('farm.kinds.visit')}>
            {kept && reading.data === null ? (
                <EmptyState
                    icon="file-check-outline"
                    title={t('farm.kept.title')}
                    message={t('farm.kept.message', {customer: kept.customerName})}
                    actions={[
                        {
                            label: t('farm.shareReport'),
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
