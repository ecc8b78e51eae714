import {confirm, notifyWithUndo} from '../../components/overlays/feedback';
import type {MapMarker} from '../../device/map/scene';
import {t} from '../../locales';
import {formatInstant, joinDetails} from '../../locales/format';
import {type ListedClosure, reopenRoad} from '../../services/roads/localKnowledge';

export const closureTitle = ({reason}: ListedClosure) => reason || t('roads.closures.closed');

export const closedBy = ({authorName, closedAt, updatedAt}: ListedClosure) =>
    joinDetails(authorName, formatInstant(closedAt ?? updatedAt));

export function closureMarker(closure: ListedClosure, color: string): MapMarker {
    return {...closure.point, id: closure.id, label: '!', title: closureTitle(closure), color, isLandmark: true};
}

export async function reopen({id}: ListedClosure): Promise<void> {
    notifyWithUndo(t('roads.closures.reopened'), await reopenRoad(id));
}

export async function offerToReopen(closure: ListedClosure): Promise<void> {
    if (await confirm({title: closureTitle(closure), message: closedBy(closure), yes: t('roads.closures.reopen')})) {
        await reopen(closure);
    }
}
