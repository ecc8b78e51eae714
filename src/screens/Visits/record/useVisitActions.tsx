import {useState} from 'react';
import {useActionLink} from '../../../components/actions/useActionLink';
import {deleteAction, editAction, useOpenCustomer} from '../../../components/controls/commonActions';
import {type Actions, confirm, givenActions, notify} from '../../../components/overlays/feedback';
import {useLongWork} from '../../../components/overlays/LongWork';
import {useSession} from '../../../hooks/useSession';
import {CancelVisitSheet} from '../../../components/visits/CancelVisitSheet';
import {shareFile} from '../../../device/files/files';
import {mayStep, mayWrite} from '../../../entities/core/permissions';
import {SalesOrder} from '../../../entities/SalesOrder';
import {hasTakenPlace, isAhead, mayAssign, mayRecord, Visit} from '../../../entities/Visit';
import {t} from '../../../locales';
import {formatDate} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import {dateAt} from '../../../rules/dates';
import {forgottenAt} from '../../../rules/visits/checkIn';
import {forbid} from '../../../rules/refusal';
import {db} from '../../../services/database';
import {backToPlanned} from '../../../services/visits/agenda/scheduling';
import {checkIn, checkOut, markDone, visitsUnderWay} from '../../../services/visits/record/checkIn';
import type {KeptReport} from '../../../services/visits/record/keptReportTable';
import type {Recorder} from '../../../services/visits/record/recorder';
import {isVisitor, makeReport} from '../../../services/visits/record/reports';
import {fileOf, type VisitFile} from '../../../services/visits/record/visitFile';
import {readFile} from '../../../services/files';
import {draftOrderForVisit} from '../../../services/insights/followUp';
import {AssignSheet, WhenLeftSheet} from './sheets';
import {useAdviceCheck} from './useAdviceCheck';
import {useWhereabouts} from './useWhereabouts';

export async function shareKeptReport({file}: KeptReport) {
    await shareFile(await readFile(file));
}

/** What this user can do with the visit as it now stands, and the sheets that doing it opens. */
export function useVisitActions(file: VisitFile, recorder: Recorder) {
    const {visit, customer} = file;
    const {id, status} = visit;
    const {actor, isDemo} = useSession();
    const {go, back, setParams} = useNavigator();
    const [askWhereabouts, whereaboutsSheet] = useWhereabouts(file.property);
    const openCustomer = useOpenCustomer(customer.id, t('visits.record.openCustomer'));
    const checkAdvice = useAdviceCheck(id);
    const [linkAction, actionSheet] = useActionLink(Visit, visit);
    const [runLong, progress] = useLongWork();
    const [sheet, setSheet] = useState<'whenLeft' | 'assign' | 'cancel' | null>(null);
    const [isCorrecting, setCorrecting] = useState(false);

    const isHers = visit.agentId === actor.userId;
    const isRecorder = mayRecord(actor, visit);
    const mayBecome = (next: Visit['status']) => mayStep(Visit, actor.role, status, next);
    const mayPlan = mayBecome('cancelled');
    const isEditable = isHers && status !== 'cancelled' && (status !== 'done' || isCorrecting);
    const canAdvise = isEditable && !visit.signature;

    async function settle() {
        if (!isDemo) {
            await recorder.settle(canAdvise);
            await (canAdvise && checkAdvice());
        }
    }

    async function mayStart(): Promise<boolean> {
        const [underWay] = await visitsUnderWay();
        if (underWay) {
            const message = t('visits.record.errors.stillCheckedIn', {customer: underWay.customerName});
            if (
                await confirm({
                    title: t('visits.record.forgotten.title'),
                    message,
                    yes: t('visits.record.forgotten.open'),
                })
            ) {
                go('Visits/Detail', {id: underWay.id});
            }
            return false;
        }
        const doubts = [
            visit.date !== dateAt(Date.now(), visit.zone) &&
                t('visits.record.confirm.otherDay', {date: formatDate(visit.date)}),
            !isHers && t('visits.record.confirm.takeOver', {agent: file.agent.name}),
        ].filter(Boolean);
        return (
            doubts.length === 0 ||
            confirm({
                title: t('visits.record.confirm.checkIn'),
                message: doubts.join(' '),
                yes: t('visits.record.checkIn'),
            })
        );
    }

    async function arrive() {
        // The write would be refused anyway, but only after asking for the visitor's location.
        if (isDemo) {
            forbid('errors.demo');
        }
        const whereabouts = (await mayStart()) && (await askWhereabouts(t('visits.record.checkIn')));
        if (whereabouts) {
            await checkIn(id, whereabouts);
            setParams({view: undefined});
        }
    }

    async function askWhenLeft() {
        await settle();
        setSheet('whenLeft');
    }

    async function leave() {
        await settle();
        const isLate = Date.now() > forgottenAt(visit.checkIn?.time ?? 0, visit.durationMin);
        if (!isHers || isLate) {
            const question = {
                title: t('visits.record.forgotten.stillThere'),
                yes: t('visits.record.forgotten.leavingNow'),
                no: t('visits.record.forgotten.leftEarlier'),
            };
            if (!isHers || !(await confirm(question))) {
                return setSheet('whenLeft');
            }
        }
        const whereabouts = await askWhereabouts(t('visits.record.checkOut'));
        if (whereabouts) {
            await checkOut(id, whereabouts);
            notify(t('visits.record.checkedOut'));
        }
    }

    async function finishWithoutCheckIn() {
        await settle();
        if (
            visit.kind === 'call' ||
            (await confirm({
                title: t('visits.record.enterLate'),
                message: t('visits.record.confirm.late'),
                yes: t('visits.record.markDone'),
            }))
        ) {
            await markDone(id);
            setParams({view: undefined});
        }
    }

    async function shareReport() {
        await settle();
        const saved = await fileOf(await db.require(Visit, id));
        const report = await runLong(t('visits.record.makingReport'), onProgress => makeReport(saved, onProgress));
        await (report && shareFile(report));
    }

    async function orderAdvice() {
        await settle();
        go('Orders/Detail', {id: (await draftOrderForVisit(id)).id});
    }

    const maySell = mayWrite(SalesOrder, actor.role) && !isVisitor(file);
    const isCall = visit.kind === 'call';
    const mayFinish = isRecorder && status === 'planned' && !isAhead(visit, Date.now());
    const report = {label: t('visits.record.shareReport'), icon: 'share-variant-outline', onPress: shareReport};
    const stopCorrecting = async () => {
        await settle();
        setCorrecting(false);
    };
    const main: Actions = [
        isRecorder &&
            mayBecome('in_progress') &&
            !isCall && {label: t('visits.record.checkIn'), icon: 'map-marker-check-outline', onPress: arrive},
        mayFinish && isCall && {label: t('visits.record.markDone'), icon: 'check', onPress: finishWithoutCheckIn},
        isRecorder &&
            status === 'in_progress' && {label: t('visits.record.checkOut'), icon: 'flag-checkered', onPress: leave},
        isCorrecting && {label: t('common.done'), icon: 'check', onPress: stopCorrecting},
        status === 'done' && report,
        status === 'done' &&
            isHers &&
            editAction(t('visits.record.editRecord'), () => {
                setCorrecting(true);
                setParams({view: undefined});
            }),
        mayPlan && {
            label: t('visits.record.move'),
            icon: 'calendar-edit-outline',
            onPress: () => go('Visits/Form', {id}),
        },
        isRecorder &&
            status === 'cancelled' && {
                label: t('visits.record.restore'),
                onPress: () => backToPlanned(id),
            },
    ];
    const menu: Actions = [
        openCustomer,
        maySell && {
            label: t('visits.record.newOrder'),
            icon: 'cart-plus',
            onPress: () => go('Orders/Form', {customerId: customer.id, actionId: visit.actionId ?? undefined}),
        },
        maySell &&
            visit.recommendations.length + visit.sprays.length > 0 && {
                label: t('opportunities.orderAdvice'),
                icon: 'cart-arrow-down',
                onPress: orderAdvice,
            },
        hasTakenPlace(visit) && linkAction,
        canAdvise && {label: t('sprays.add'), icon: 'spray', onPress: () => go('Scouting/Spray', {visitId: id})},
        status === 'in_progress' && report,
        mayFinish &&
            !isCall && {label: t('visits.record.enterLate'), icon: 'clock-edit-outline', onPress: finishWithoutCheckIn},
        mayAssign(actor) &&
            mayPlan && {
                label: t('team.assign'),
                icon: 'account-switch-outline',
                onPress: () => setSheet('assign'),
            },
        isRecorder &&
            status === 'in_progress' && {
                label: t('visits.record.undoCheckIn'),
                icon: 'undo',
                onPress: () => backToPlanned(id),
            },
        mayPlan && {
            label: t('visits.record.cancelVisit'),
            icon: 'calendar-remove-outline',
            destructive: true,
            onPress: () => setSheet('cancel'),
        },
        isRecorder && status === 'done' && !Visit.frozen?.(visit).includes('deleted') && deleteAction(Visit, id, back),
    ];
    const onClose = () => setSheet(null);

    return {
        main: givenActions(main),
        menu,
        isEditable,
        canAdvise,
        settle,
        askWhenLeft: isRecorder ? askWhenLeft : null,
        overlay: (
            <>
                {whereaboutsSheet}
                {progress}
                {actionSheet}
                {sheet === 'whenLeft' && <WhenLeftSheet file={file} onClose={onClose} />}
                {sheet === 'assign' && <AssignSheet file={file} onClose={onClose} />}
                {sheet === 'cancel' && <CancelVisitSheet visit={visit} onClose={onClose} />}
            </>
        ),
    };
}
