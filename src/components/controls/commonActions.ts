import type {Entity} from '../../entities/core/entity';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Action} from '../overlays/feedback';
import {removeWithUndo} from '../overlays/removeWithUndo';

const withIcon = (icon: string) => (label: string, onPress: Action['onPress']) => ({label, icon, onPress});

export const addAction = withIcon('plus');
export const editAction = withIcon('pencil-outline');
export const importAction = withIcon('tray-arrow-up');

export const removeAction = (label: string, onPress: Action['onPress']): Action => ({
    ...withIcon('delete-outline')(label, onPress),
    destructive: true,
});

export function deleteAction(entity: Entity, id: string, leave?: () => void): Action {
    return removeAction(t('common.delete'), () => removeWithUndo(entity, id, leave));
}

/** Deletes the record on this screen, goes back and offers undo. A form for a new record has none. */
export function useDeleteAction(entity: Entity, id: string | undefined): Action | false {
    const {back} = useNavigator();
    return !!id && deleteAction(entity, id, back);
}

export function useOpenCustomer(id: string, label = t('orders.openCustomer')): Action {
    const {go} = useNavigator();
    return {label, icon: 'account-outline', onPress: () => go('Customers/Detail', {id})};
}
