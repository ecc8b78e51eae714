import {useState} from 'react';
import {useDeleteAction} from '../../components/controls/commonActions';
import {Banner} from '../../components/detail/Banner';
import {Facts, Figures} from '../../components/detail/Figures';
import {NumberField, ReasonSheet, RecordForm} from '../../components/form';
import {Loaded} from '../../components/page/Loaded';
import {confirm} from '../../components/overlays/feedback';
import {Screen} from '../../components/page/Screen';
import {Summary} from '../../components/detail/Summary';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {mayStep} from '../../entities/core/permissions';
import {isTripEditable, Trip} from '../../entities/Trip';
import {describeProblem, t} from '../../locales';
import {formatDate, formatMoney, formatNumber, joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import {tripTotals} from '../../rules/trade/trips';
import {updateRecord} from '../../services/database';
import {stopTrip} from '../../services/trips/track';
import {decideTrip, readTrip} from '../../services/trips/trips';
import {Expenses} from './Expenses';
import {Track} from './Track';
import {formatDistance, tripStatus} from './tripRow';

function StopSheet({id, onClose}: {id: string; onClose(): void}) {
    const {kmRateCents} = useSession().organization;
    return (
        <RecordForm
            entity={Trip}
            id={id}
            draftKey={`stopTrip/${id}`}
            title={t('trips.stop')}
            saveLabel={t('trips.stop')}
            save={({endOdo}) => stopTrip(id, endOdo)}
            onClose={onClose}
            figure={trip =>
                (trip.endOdo ?? -1) >= trip.startOdo && (
                    <Figures
                        figures={[
                            {
                                label: t('trips.reimbursement'),
                                value: formatMoney(tripTotals({...trip, kmRateCents}).reimbursementCents),
                            },
                        ]}
                    />
                )
            }>
            <NumberField name="endOdo" label={t('trips.endOdo')} suffix="km" hint={t('trips.stopHint')} />
        </RecordForm>
    );
}

async function confirmApproval(trip: Trip): Promise<void> {
    const message = t('trips.approveHint', {amountCents: trip.reimbursementCents});
    if (await confirm({title: t('trips.approveQuestion'), message, yes: t('credit.approve')})) {
        await decideTrip(trip, 'approved');
    }
}

function TripPage({trip, agent, decider, needsAnother, doubts}: NonNullable<Awaited<ReturnType<typeof readTrip>>>) {
    const {id, status, endOdo} = trip;
    const {go} = useNavigator();
    const {
        user: {role, id: userId},
        organization,
    } = useSession();
    const [open, setOpen] = useState<'stop' | 'reject' | null>(null);
    const remove = useDeleteAction(Trip, id);
    // A supervisor can stop a trip that was left running, but a rejected one is its author's to correct.
    const mayEdit =
        isTripEditable(trip) && mayStep(Trip, role, status, 'closed') && (status === 'open' || trip.agentId === userId);
    const mayDecide = !needsAnother && mayStep(Trip, role, status, 'approved');

    return (
        <Screen title={t('trips.one')} menu={[mayEdit && remove]}>
            <Summary
                title={trip.purpose || t('trips.one')}
                subtitle={joinDetails(formatDate(trip.date), agent?.name)}
                statuses={[tripStatus(trip)]}
                syncState={trip.syncState}
                figures={[
                    {label: t('trips.distance'), value: endOdo === null ? '—' : formatDistance(trip.km)},
                    {label: t('trips.reimbursement'), value: formatMoney(trip.reimbursementCents)},
                ]}
                actions={[
                    mayEdit && status === 'open' && {label: t('trips.stop'), onPress: () => setOpen('stop')},
                    mayEdit &&
                        status === 'rejected' && {
                            label: t('trips.sendAgain'),
                            onPress: () => updateRecord(Trip, id, {status: 'closed'}),
                        },
                    mayEdit && {label: t('common.edit'), onPress: () => go('Trips/Form', {id})},
                    mayDecide && {label: t('credit.approve'), onPress: () => confirmApproval(trip)},
                    mayDecide && {label: t('credit.reject'), destructive: true, onPress: () => setOpen('reject')},
                ]}>
                <Facts
                    facts={[
                        [t('trips.startOdo'), formatNumber(trip.startOdo)],
                        [t('trips.endOdo'), endOdo !== null && formatNumber(endOdo)],
                        [t('trips.kmRate'), formatMoney(trip.kmRateCents)],
                        [
                            t('trips.rateToday'),
                            trip.kmRateCents !== organization.kmRateCents && formatMoney(organization.kmRateCents),
                        ],
                        [
                            t('credit.decidedBy'),
                            status !== 'closed' &&
                                joinDetails(
                                    decider?.name,
                                    status === 'approved' && trip.decidedBy === trip.agentId && t('trips.selfApproved'),
                                ),
                        ],
                    ]}
                />
            </Summary>
            {status === 'closed' && !mayDecide && (
                <Banner>{t(needsAnother && role !== 'agent' ? 'trips.ownTrip' : 'trips.locked')}</Banner>
            )}
            {doubts.map(doubt => (
                <Banner key={doubt.key} tone="warning">
                    {describeProblem(doubt)}
                </Banner>
            ))}
            {status === 'rejected' && (
                <Banner tone="warning">
                    {t(mayEdit ? 'trips.rejectedHint' : 'trips.returned', {reason: trip.reason})}
                </Banner>
            )}
            <Expenses trip={trip} mayEdit={mayEdit} />
            {(trip.track.length > 0 || (trip.recordsTrack && status === 'open')) && <Track track={trip.track} />}
            {open === 'stop' && <StopSheet id={id} onClose={() => setOpen(null)} />}
            {open === 'reject' && (
                <ReasonSheet
                    title={t('credit.reject')}
                    save={reason => decideTrip(trip, 'rejected', reason)}
                    onClose={() => setOpen(null)}
                />
            )}
        </Screen>
    );
}

export default function Detail({id}: {id: string}) {
    return (
        <Loaded reading={useRead(readTrip, id)} screenTitle={t('trips.one')}>
            {page => <TripPage {...page} />}
        </Loaded>
    );
}
