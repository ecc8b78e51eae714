import {useState} from 'react';
import {Banner} from '../../components/detail/Banner';
import {Buttons} from '../../components/controls/Buttons';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {Loaded} from '../../components/page/Loaded';
import {useLongWork} from '../../components/overlays/LongWork';
import {Screen} from '../../components/page/Screen';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {acceptWeek, newVisitsOf, proposeWeek, type WeekProposal} from '../../services/visits/agenda/week';
import {useAgendaOwner} from './useAgendaOwner';
import {usePlanningLinks} from './usePlanningLinks';
import {CustomerChoices, DayChoices} from './week/Choices';
import {Preview} from './week/Preview';
import {useWeekChoices} from './week/useWeekChoices';

export default function Week(params: Routes['Visits/Week']) {
    const {replace} = useNavigator();
    const links = usePlanningLinks();
    const {agentId, link, picker, name} = useAgendaOwner(params.agentId);
    const choices = useWeekChoices(agentId, params);
    const [proposal, setProposal] = useState<WeekProposal | null>(null);
    const [runLongWork, progress] = useLongWork();
    const isLoaded = !!choices.candidates && !!choices.working;

    async function preview() {
        const request = choices.request();
        setProposal(
            (await runLongWork(t('visits.route.week.planning'), onProgress => proposeWeek(request, onProgress))) ??
                null,
        );
    }

    async function accept(accepted: WeekProposal) {
        const undo = await acceptWeek(accepted);
        replace('Visits/Agenda', {...link, view: 'week', date: accepted.request.dates[0]});
        notifyWithUndo(t('visits.route.week.accepted', {count: newVisitsOf(accepted).length}), undo);
    }

    if (proposal) {
        const actions = [
            {label: t('visits.route.week.accept'), icon: 'check', onPress: () => accept(proposal)},
            {label: t('visits.route.week.change'), onPress: () => setProposal(null)},
        ];
        return (
            <Screen
                title={t('visits.route.week.title')}
                subtitle={name}
                body="fill"
                footer={<Buttons centred actions={actions} />}>
                <Preview proposal={proposal} />
            </Screen>
        );
    }
    return (
        <Screen
            title={t('visits.route.week.title')}
            subtitle={name}
            footer={
                <Buttons
                    centred
                    actions={[
                        {
                            label: t('visits.route.week.plan'),
                            icon: 'map-marker-path',
                            disabled: !isLoaded,
                            onPress: preview,
                        },
                    ]}
                />
            }>
            <Loaded reading={{data: choices.working, error: choices.error}}>
                {working => (
                    <>
                        {picker}
                        {!working.base && <Banner action={links.setBase(link)}>{t('visits.route.noBase')}</Banner>}
                        <DayChoices choices={choices} />
                        <Loaded reading={{data: choices.candidates, error: null}}>
                            {() => <CustomerChoices choices={choices} />}
                        </Loaded>
                    </>
                )}
            </Loaded>
            {progress}
        </Screen>
    );
}
