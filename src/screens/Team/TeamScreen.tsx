import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {ActionIcon} from '../../components/controls/Buttons';
import {Chips} from '../../components/controls/Chips';
import {useExport} from '../../components/exporting';
import {FilterBar} from '../../components/lists/FilterBar';
import {SelectInput, useAgentOptions} from '../../components/form';
import {useParamChoice, useParamFilter} from '../../components/lists/useParamFilter';
import {Screen, type ScreenProps} from '../../components/page/Screen';
import {Text} from '../../components/text/Text';
import {useRead} from '../../hooks/useRead';
import {optionsOf, t} from '../../locales';
import {useNavigator, usePlace} from '../../navigation/context';
import {type Period, PERIODS} from '../../rules/visits/tally';
import {visitSheet} from '../../services/team/sheets';
import {listTeams} from '../../services/team/team';
import {layout} from '../../styles/layout';

const VIEWS = {
    'Team/Agenda': 'team.views.Agenda',
    'Team/Results': 'team.views.Results',
    'Team/Reviews': 'team.views.Reviews',
    'Team/Scorecard': 'team.views.Scorecard',
    'Scouting/Outbreaks': 'scouting.outbreaks.title',
} as const;
type TeamView = keyof typeof VIEWS;

interface Props extends Pick<ScreenProps, 'actions' | 'children'> {
    filters: ReactNode;
    /** The days whose visits can be exported. */
    dates?: Period;
}

function TeamFilter({value}: {value?: string}) {
    const {setParams} = useNavigator();
    const teams = useRead(listTeams).data ?? [];
    return (
        (teams.length > 0 || !!value) && (
            <SelectInput
                compact
                label={t('team.filterByTeam')}
                noneLabel={t('team.allTeams')}
                chosenLabel={value}
                options={teams.map(team => ({value: team, label: team}))}
                value={value ?? null}
                onChange={team => setParams({team: team ?? undefined, agentId: undefined})}
            />
        )
    );
}

/** The frame that the team's views share. The chosen team stays from one to the next. */
export function TeamScreen({filters, dates, actions, children}: Props) {
    const {go, replace} = useNavigator();
    const {route, params} = usePlace();
    const {team, agentId} = params;
    const [exportVisits, exportDialog] = useExport(
        () => visitSheet({...(dates as Period), team, agentId}),
        t('team.exportVisits'),
    );
    return (
        <Screen
            title={t('team.title')}
            subtitle={team}
            body="fill"
            actions={actions}
            menu={[
                dates && exportVisits,
                {label: t('team.handover.title'), icon: 'account-switch-outline', onPress: () => go('Team/Handover')},
            ]}>
            <FilterBar>
                <Chips
                    label={t('team.title')}
                    options={(Object.keys(VIEWS) as TeamView[]).map(value => ({value, label: t(VIEWS[value])}))}
                    value={route as TeamView}
                    onPress={next => replace(next, {team})}
                />
                <ScrollView horizontal showsHorizontalScrollIndicator={false}>
                    <View style={layout.row}>
                        {filters}
                        <TeamFilter value={team} />
                    </View>
                </ScrollView>
            </FilterBar>
            {children}
            {exportDialog}
        </Screen>
    );
}

export function DateStepper({
    text,
    labels,
    onStep,
}: {
    text: string;
    labels: [string, string];
    onStep(by: 1 | -1): void;
}) {
    return (
        <View style={teamStyles.stepper}>
            <ActionIcon label={labels[0]} icon="chevron-left" repeats onPress={() => onStep(-1)} />
            <Text variant="titleMedium">{text}</Text>
            <ActionIcon label={labels[1]} icon="chevron-right" repeats onPress={() => onStep(1)} />
        </View>
    );
}

export function AgentFilter({value}: {value?: string}) {
    const filterBy = useParamFilter();
    return <SelectInput {...filterBy('agentId', value)} label={t('common.agent')} options={useAgentOptions()} />;
}

export function PeriodFilter({value}: {value: string}) {
    const choice = useParamChoice();
    const options = optionsOf('team.periods', PERIODS);
    return <SelectInput {...choice('period', value)} label={t('team.period')} options={options} />;
}

export const teamStyles = StyleSheet.create({
    stepper: {flexDirection: 'row', alignItems: 'center'},
    list: {width: 420},
    page: {width: '100%', maxWidth: 1200, alignSelf: 'center'},
});
