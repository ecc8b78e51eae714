import {useState} from 'react';
import {type Actions, confirm, givenActions, notify} from '../../../components/feedback';
import {useLongWork} from '../../../components/LongWork';
import {useSession} from '../../../components/useSession';
import {CancelVisitSheet} from '../../../components/visits/CancelVisitSheet';
import {shareFile} from '../../../device/files';
import {Visit} from '../../../entities/Visit';
import {t} from '../../../locales';
import {formatDate} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import {dateAt} from '../../../rules/dates';
import {forgottenAt} from '../../../rules/farm/checkIn';
import {forbid} from '../../../rules/refusal';
import {actsAs, FIELD_STAFF} from '../../../rules/roles';
import {db, updateRecord} from '../../../services/database';
import {checkIn, checkOut, markDone, undoCheckIn, visitsUnderWay} from '../../../services/farm/checkIn';
import type {KeptReport} from '../../../services/farm/keptReportTable';
import type {Recorder} from '../../../services/farm/recorder';
import {isVisitor, makeReport} from '../../../services/farm/reports';
import {fileOf, type VisitFile} from '../../../services/farm/visitFile';
import {readFile} from '../../../services/files';
import {draftOrderForVisit} from '../../../services/insights/followUp';
import {AssignSheet, WhenLeftSheet} from './sheets';
import {useWhereabouts} from './useWhereabouts';
import {removeWithUndo} from '../../../components/removeWithUndo';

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
    const [runLong, progress] = useLongWork();
    const [sheet, setSheet] = useState<'whenLeft' | 'assign' | 'cancel' | null>(null);
    const [isCorrecting, setCorrecting] = useState(false);

    const isHers = visit.agentId === actor.userId;
    const isSupervisor = actsAs(actor.role, ['supervisor']);
    const mayPlan = actsAs(actor.role, FIELD_STAFF) && status === 'planned';
    const mayRecord = isHers || isSupervisor;
    const today = dateAt(Date.now(), visit.zone);
    const settle = () => (isDemo ? undefined : recorder.settle());

    async function mayStart(): Promise<boolean> {
        const [underWay] = await visitsUnderWay();
        if (underWay) {
            const message = t('farm.errors.stillCheckedIn', {customer: underWay.customerName});
            if (await confirm({title: t('farm.forgotten.title'), message, yes: t('farm.forgotten.open')})) {
                go('Visits/Detail', {id: underWay.id});
            }
            return false;
        }
        const doubts = [
            visit.date !== today && t('farm.confirm.otherDay', {date: formatDate(visit.date)}),
            !isHers && t('farm.confirm.takeOver', {agent: file.agent.name}),
        ].filter(Boolean);
        return (
            doubts.length === 0 ||
            confirm({title: t('farm.confirm.checkIn'), message: doubts.join(' '), yes: t('farm.checkIn')})
        );
    }

    async function arrive() {
        // The write would be refused anyway, but only after asking for the visitor's location.
        if (isDemo) {
            forbid('errors.demo');
        }
        const whereabouts = (await mayStart()) && (await askWhereabouts(t('farm.checkIn')));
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
                title: t('farm.forgotten.stillThere'),
                yes: t('farm.forgotten.leavingNow'),
                no: t('farm.forgotten.leftEarlier'),
            };
            if (!isHers || !(await confirm(question))) {
                return setSheet('whenLeft');
            }
        }
        const whereabouts = await askWhereabouts(t('farm.checkOut'));
        if (whereabouts) {
            await checkOut(id, whereabouts);
            notify(t('farm.checkedOut'));
        }
    }

    async function finishWithoutCheckIn() {
        await settle();
        if (
            visit.kind === 'call' ||
            (await confirm({title: t('farm.enterLate'), message: t('farm.confirm.late'), yes: t('farm.markDone')}))
        ) {
            await markDone(id);
            setParams({view: undefined});
        }
    }

    async function shareReport() {
        await settle();
        const saved = await fileOf(await db.require(Visit, id));
        const report = await runLong(t('farm.makingReport'), onProgress => makeReport(saved, onProgress));
        await (report && shareFile(report));
    }

    const remove = () => removeWithUndo(Visit, id, back);

    async function orderAdvice() {
        await settle();
        go('Orders/Detail', {id: (await draftOrderForVisit(id)).id});
    }

    const maySell = actsAs(actor.role, FIELD_STAFF) && !isVisitor(file);
    const isCall = visit.kind === 'call';
    const mayFinish = mayRecord && status === 'planned' && visit.date <= today;
    const report = {label: t('farm.shareReport'), icon: 'share-variant-outline', onPress: shareReport};
    const stopCorrecting = async () => {
        await settle();
        setCorrecting(false);
    };
    const main: Actions = [
        mayRecord &&
            status === 'planned' &&
            !isCall && {label: t('farm.checkIn'), icon: 'map-marker-check-outline', onPress: arrive},
        mayFinish && isCall && {label: t('farm.markDone'), icon: 'check', onPress: finishWithoutCheckIn},
        mayRecord && status === 'in_progress' && {label: t('farm.checkOut'), icon: 'flag-checkered', onPress: leave},
        isCorrecting && {label: t('common.done'), icon: 'check', onPress: stopCorrecting},
        status === 'done' && report,
        status === 'done' &&
            isHers && {
                label: t('farm.editRecord'),
                icon: 'pencil-outline',
                onPress: () => {
                    setCorrecting(true);
                    setParams({view: undefined});
                },
            },
        mayPlan && {label: t('farm.move'), icon: 'calendar-edit-outline', onPress: () => go('Visits/Form', {id})},
        mayRecord &&
            status === 'cancelled' && {
                label: t('farm.restore'),
                onPress: () => updateRecord(Visit, id, {status: 'planned'}),
            },
    ];
    const menu: Actions = [
        {
            label: t('farm.openCustomer'),
            icon: 'account-outline',
            onPress: () => go('Customers/Detail', {id: customer.id}),
        },
        maySell && {
            label: t('farm.newOrder'),
            icon: 'cart-plus',
            onPress: () => go('Orders/Form', {customerId: customer.id, actionId: visit.actionId ?? undefined}),
        },
        maySell &&
            visit.recommendations.length > 0 && {
                label: t('opportunities.orderAdvice'),
                icon: 'cart-arrow-down',
                onPress: orderAdvice,
            },
        status === 'in_progress' && report,
        mayFinish && !isCall && {label: t('farm.enterLate'), icon: 'clock-edit-outline', onPress: finishWithoutCheckIn},
        isSupervisor &&
            status === 'planned' && {
                label: t('team.assign'),
                icon: 'account-switch-outline',
                onPress: () => setSheet('assign'),
            },
        mayRecord &&
            status === 'in_progress' && {label: t('farm.undoCheckIn'), icon: 'undo', onPress: () => undoCheckIn(id)},
        mayPlan && {
            label: t('farm.cancelVisit'),
            icon: 'calendar-remove-outline',
            destructive: true,
            onPress: () => setSheet('cancel'),
        },
        mayRecord &&
            status === 'done' &&
            !visit.checkIn && {label: t('common.delete'), icon: 'delete-outline', destructive: true, onPress: remove},
    ];
    const onClose = () => setSheet(null);

    return {
        main: givenActions(main),
        menu,
        isEditable: isHers && status !== 'cancelled' && (status !== 'done' || isCorrecting),
        askWhenLeft: mayRecord ? askWhenLeft : null,
        overlay: (
            <>
                {whereaboutsSheet}
                {progress}
                {sheet === 'whenLeft' && <WhenLeftSheet file={file} onClose={onClose} />}
                {sheet === 'assign' && <AssignSheet file={file} onClose={onClose} />}
                {sheet === 'cancel' && <CancelVisitSheet visit={visit} onClose={onClose} />}
            </>
        ),
    };
}
