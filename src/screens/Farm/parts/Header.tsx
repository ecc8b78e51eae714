import {Banner} from '../../../components/Banner';
import type {Actions} from '../../../components/feedback';
import {Summary} from '../../../components/Summary';
import {useSession} from '../../../components/useSession';
import {visitStatus, zoneNote} from '../../../components/visits/visitStatus';
import {distanceText, sourceText, timesOf, timeText} from '../../../factories/visitWording';
import {t} from '../../../locales';
import {formatDuration, joinDetails} from '../../../locales/format';
import {forgottenAt, isFar, MINUTE_MS} from '../../../rules/farm/checkIn';
import {shownStatus} from '../../../rules/visits/status';
import {isVisitor} from '../../../services/farm/reports';
import type {VisitFile} from '../../../services/farm/visitFile';
import {flagOf} from './flags';

function figuresOf({visit}: VisitFile) {
    const {checkIn, checkOut, zone, durationMin} = visit;
    if (!checkIn) {
        return [
            {label: t('farm.time'), value: timesOf(visit) || t('farm.anyTime')},
            {label: t('farm.duration'), value: formatDuration(durationMin)},
        ];
    }
    const {distanceM} = checkIn;
    const distance =
        distanceM === 0 ? t('farm.onProperty') : !!distanceM && t('farm.away', {distance: distanceText(distanceM)});
    return [
        {
            label: t('farm.checkInNoun'),
            value: timeText(checkIn, zone),
            note: joinDetails(sourceText(checkIn), distance),
        },
        checkOut && {
            label: t('farm.checkOutNoun'),
            value: timeText(checkOut, zone),
            note: joinDetails(formatDuration((checkOut.time - checkIn.time) / MINUTE_MS), sourceText(checkOut)),
        },
    ];
}

interface Props {
    file: VisitFile;
    actions: Actions;
    /** Null for a user who may not close this visit. */
    onAskWhenLeft: (() => void) | null;
}

export function Header({file, actions, onAskWhenLeft}: Props) {
    const {visit, customer, property, agent} = file;
    const {user} = useSession();
    const {checkIn} = visit;
    const status = shownStatus(visit, Date.now());
    const isForgotten = status === 'in_progress' && Date.now() > forgottenAt(checkIn?.time ?? 0, visit.durationMin);

    return (
        <>
            <Summary
                title={customer.name}
                subtitle={joinDetails(visit.purpose, property?.name, agent.id !== user.id && agent.name)}
                statuses={[
                    visitStatus(visit),
                    flagOf(visit),
                    zoneNote(visit),
                    !!visit.signature && {label: t('farm.signature.signed'), tone: 'info'},
                ]}
                syncState={visit.syncState}
                figures={figuresOf(file)}
                actions={actions}
            />
            {isForgotten && (
                <Banner
                    tone="warning"
                    action={onAskWhenLeft && {label: t('farm.forgotten.answer'), onPress: onAskWhenLeft}}>
                    {t('farm.forgotten.title')}
                </Banner>
            )}
            {!!checkIn && isFar(checkIn) && (
                <Banner tone="warning">
                    {t('farm.banners.far', {distance: distanceText(checkIn.distanceM ?? 0)})}
                </Banner>
            )}
            {status === 'missed' && <Banner tone="warning">{t('farm.banners.missed')}</Banner>}
            {status === 'cancelled' && (
                <Banner tone="neutral">{t('farm.banners.cancelled', {reason: visit.cancelReason})}</Banner>
            )}
            {isVisitor(file) && <Banner>{t('farm.banners.visitor')}</Banner>}
        </>
    );
}
