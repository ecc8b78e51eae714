import {View} from 'react-native';
import {Buttons} from '../../components/controls/Buttons';
import {useParamChoice} from '../../components/lists/useParamFilter';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {SelectInput} from '../../components/form';
import {PagedList} from '../../components/lists/PagedList';
import {Row} from '../../components/lists/Row';
import {SplitView} from '../../components/page/SplitView';
import {Status} from '../../components/detail/Status';
import {usePages, useReadWhen} from '../../hooks/useRead';
import {optionsOf, t} from '../../locales';
import {joinDetails} from '../../locales/format';
import type {Routes} from '../../navigation/routes';
import {datesOf} from '../../rules/visits/tally';
import {today} from '../../services/session/clock';
import {approveVisits, REVIEW_FILTERS, unflaggedToReview, visitsToReview} from '../../services/team/team';
import {layout} from '../../styles/layout';
import {flagOf, outcomeStatus} from '../Visits/record/flags';
import {AgentFilter, PeriodFilter, TeamScreen} from './TeamScreen';

async function approve(ids: string[]) {
    const {count, undo} = await approveVisits(ids);
    notifyWithUndo(t('team.approved', {count}), undo);
}

export default function Reviews({period = 'last30', agentId, team, ...params}: Routes['Team/Reviews']) {
    const choice = useParamChoice();
    const filter = REVIEW_FILTERS.find(known => known === params.filter) ?? 'waiting';
    const query = {...datesOf(period, today()), agentId, team};
    const pages = usePages(visitsToReview, {...query, filter});
    const unflagged = useReadWhen(filter === 'waiting' && !!pages.data, unflaggedToReview, query).data ?? [];
    const filters = (
        <>
            <SelectInput
                {...choice('filter', filter)}
                label={t('team.show')}
                options={optionsOf('team.filters', REVIEW_FILTERS)}
            />
            <PeriodFilter value={period} />
            <AgentFilter value={agentId} />
        </>
    );

    return (
        <SplitView detail="Visits/Detail">
            {(open, selectedId) => (
                <TeamScreen dates={query} filters={filters}>
                    <PagedList
                        pages={pages}
                        empty={{
                            icon: 'check-all',
                            title: t('team.nothingToReview'),
                            message: t('team.nothingToReviewHint'),
                        }}
                        row={visit => (
                            <Row
                                date={visit.date}
                                title={visit.customerName}
                                subtitle={joinDetails(visit.agentName, visit.purpose)}
                                selected={visit.id === selectedId}
                                onPress={() => open(visit.id)}>
                                <View style={layout.wrap}>
                                    {[flagOf(visit), visit.outcome && outcomeStatus(visit.outcome)].map(
                                        status => status && <Status key={status.label} {...status} />,
                                    )}
                                </View>
                            </Row>
                        )}
                    />
                    {filter === 'waiting' && unflagged.length > 0 && (
                        <View style={layout.padded}>
                            <Buttons
                                actions={[
                                    {
                                        label: t('team.approveUnflagged', {count: unflagged.length}),
                                        icon: 'check-all',
                                        onPress: () => approve(unflagged),
                                    },
                                ]}
                            />
                        </View>
                    )}
                </TeamScreen>
            )}
        </SplitView>
    );
}
