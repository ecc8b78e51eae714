import {useState} from 'react';
import {Banner} from '../../components/Banner';
import {Buttons} from '../../components/Buttons';
import {notifyWithUndo} from '../../components/feedback';
import {Loaded} from '../../components/Loaded';
import {useLongWork} from '../../components/LongWork';
import {Screen} from '../../components/Screen';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {acceptWeek, newVisitCount, proposeWeek, type WeekProposal} from '../../services/agenda/week';
import {useAgendaOwner} from './useAgendaOwner';
import {CustomerChoices, DayChoices} from './week/Choices';
import {Preview} from './week/Preview';
import {useWeekChoices} from './week/useWeekChoices';

export default function Week(params: Routes['Visits/Week']) {
    const {go, replace} = useNavigator();
    const {agentId, link, picker, name} = useAgendaOwner(params.agentId);
    const choices = useWeekChoices(agentId, params);
    const [proposal, setProposal] = useState<WeekProposal | null>(null);
    const [runLongWork, progress] = useLongWork();
    const isLoaded = !!choices.candidates && !!choices.working;

    async function preview() {
        const request = choices.request();
        setProposal(
            (await runLongWork(t('routing.week.planning'), onProgress => proposeWeek(request, onProgress))) ?? null,
        );
    }

    async function accept(accepted: WeekProposal) {
        const undo = await acceptWeek(accepted);
        replace('Visits/Agenda', {...link, view: 'week', date: accepted.request.dates[0]});
        notifyWithUndo(t('routing.week.accepted', {count: newVisitCount(accepted)}), undo);
    }

    if (proposal) {
        const actions = [
            {label: t('routing.week.accept'), icon: 'check', onPress: () => accept(proposal)},
            {label: t('routing.week.change'), onPress: () => setProposal(null)},
        ];
        return (
            <Screen
                title={t('routing.week.title')}
                subtitle={name}
                body="fill"
                footer={<Buttons centred actions={actions} />}>
                <Preview proposal={proposal} />
            </Screen>
        );
    }
    return (
        <Screen
            title={t('routing.week.title')}
            subtitle={name}
            footer={
                <Buttons
                    centred
                    actions={[
                        {label: t('routing.week.plan'), icon: 'map-marker-path', disabled: !isLoaded, onPress: preview},
                    ]}
                />
            }>
            <Loaded reading={{data: choices.working, error: choices.error}}>
                {working => (
                    <>
                        {picker}
                        {!working.base && (
                            <Banner action={{label: t('routing.setBase'), onPress: () => go('Visits/Hours', link)}}>
                                {t('routing.noBase')}
                            </Banner>
                        )}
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
