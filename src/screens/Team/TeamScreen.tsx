import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Chips} from '../../components/controls/Chips';
import {FilterBar} from '../../components/lists/FilterBar';
import {SelectInput, useAgentOptions} from '../../components/form';
import {Screen, type ScreenProps} from '../../components/page/Screen';
import {t} from '../../locales';
import {useNavigator, usePlace} from '../../navigation/context';
import {PERIODS} from '../../rules/visits/tally';
import {layout} from '../../styles/layout';

const VIEWS = ['Agenda', 'Results', 'Reviews'] as const;

/** The frame that the team's three views share. */
export function TeamScreen({
    filters,
    actions,
    children,
}: Pick<ScreenProps, 'actions' | 'children'> & {filters: ReactNode}) {
    const {go, replace} = useNavigator();
    const {route} = usePlace();
    return (
        <Screen
            title={t('team.title')}
            body="fill"
            actions={actions}
            menu={[
                {label: t('team.handover.title'), icon: 'account-switch-outline', onPress: () => go('Team/Handover')},
            ]}>
            <FilterBar>
                <Chips
                    scrolls
                    label={t('team.title')}
                    options={VIEWS.map(view => ({value: `Team/${view}` as const, label: t(`team.views.${view}`)}))}
                    value={route as `Team/${(typeof VIEWS)[number]}`}
                    onPress={next => replace(next)}
                />
                <ScrollView horizontal showsHorizontalScrollIndicator={false}>
                    <View style={layout.row}>{filters}</View>
                </ScrollView>
            </FilterBar>
            {children}
        </Screen>
    );
}

export function AgentFilter({value}: {value?: string}) {
    const {setParams} = useNavigator();
    return (
        <SelectInput
            compact
            label={t('common.agent')}
            noneLabel={t('common.all')}
            options={useAgentOptions()}
            value={value ?? null}
            onChange={id => setParams({agentId: id ?? undefined})}
        />
    );
}

export function PeriodFilter({value}: {value: string}) {
    const {setParams} = useNavigator();
    const options = PERIODS.map(period => ({value: period, label: t(`team.periods.${period}`)}));
    return (
        <SelectInput
            compact
            label={t('team.period')}
            options={options}
            value={value}
            onChange={period => setParams({period: period ?? undefined})}
        />
    );
}
