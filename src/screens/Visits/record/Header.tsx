import {Banner} from '../../../components/detail/Banner';
import type {Actions} from '../../../components/overlays/feedback';
import {Summary} from '../../../components/detail/Summary';
import {useSession} from '../../../hooks/useSession';
import {visitStatus, zoneNote} from '../../../components/visits/visitStatus';
import {distanceText, sourceText, timesOf, timeText} from '../../../factories/visits/visitWording';
import {t} from '../../../locales';
import {formatDuration, joinDetails} from '../../../locales/format';
import {forgottenAt, isFar, minutesBetween} from '../../../rules/visits/checkIn';
import {shownStatus} from '../../../rules/visits/status';
import {isVisitor} from '../../../services/visits/record/reports';
import type {VisitFile} from '../../../services/visits/record/visitFile';
import {flagOf} from './flags';

function figuresOf({visit}: VisitFile) {
    const {checkIn, checkOut, zone, durationMin} = visit;
    if (!checkIn) {
        return [
            {label: t('visits.record.time'), value: timesOf(visit) || t('visits.record.anyTime')},
            {label: t('visits.record.duration'), value: formatDuration(durationMin)},
        ];
    }
    const {distanceM} = checkIn;
    const distance =
        distanceM === 0
            ? t('visits.record.onProperty')
            : !!distanceM && t('visits.record.away', {distance: distanceText(distanceM)});
    return [
        {
            label: t('visits.record.checkInNoun'),
            value: timeText(checkIn, zone),
            note: joinDetails(sourceText(checkIn), distance),
        },
        checkOut && {
            label: t('visits.record.checkOutNoun'),
            value: timeText(checkOut, zone),
            note: joinDetails(formatDuration(minutesBetween(checkIn.time, checkOut.time)), sourceText(checkOut)),
        },
    ];
}

interface Props {
    file: VisitFile;
    actions: Actions;
    /** Leaves the screen to the record, and shows only its warnings. */
    givesWay: boolean;
    /** Null for a user who may not close this visit. */
    onAskWhenLeft: (() => void) | null;
}

export function Header({file, actions, givesWay, onAskWhenLeft}: Props) {
    const {visit, customer, property, agent} = file;
    const {user} = useSession();
    const {checkIn} = visit;
    const status = shownStatus(visit, Date.now());
    const isForgotten = status === 'in_progress' && Date.now() > forgottenAt(checkIn?.time ?? 0, visit.durationMin);

    return (
        <>
            {!givesWay && (
                <Summary
                    title={customer.name}
                    subtitle={joinDetails(visit.purpose, property?.name, agent.id !== user.id && agent.name)}
                    statuses={[
                        visitStatus(visit),
                        flagOf(visit),
                        zoneNote(visit),
                        !!visit.signature && {label: t('visits.record.signature.signed'), tone: 'info'},
                    ]}
                    syncState={visit.syncState}
                    figures={figuresOf(file)}
                    actions={actions}
                />
            )}
            {isForgotten && (
                <Banner
                    tone="warning"
                    action={onAskWhenLeft && {label: t('visits.record.forgotten.answer'), onPress: onAskWhenLeft}}>
                    {t('visits.record.forgotten.title')}
                </Banner>
            )}
            {!!checkIn && isFar(checkIn) && (
                <Banner tone="warning">
                    {t('visits.record.banners.far', {distance: distanceText(checkIn.distanceM ?? 0)})}
                </Banner>
            )}
            {status === 'missed' && <Banner tone="warning">{t('visits.record.banners.missed')}</Banner>}
            {status === 'cancelled' && (
                <Banner tone="neutral">{t('visits.record.banners.cancelled', {reason: visit.cancelReason})}</Banner>
            )}
            {isVisitor(file) && <Banner>{t('visits.record.banners.visitor')}</Banner>}
        </>
    );
}
