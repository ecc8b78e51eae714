import type {DraftOf, Entity} from '../../entities/core/entity';
import {usePlace} from '../../navigation/context';
import type {RouteName} from '../../navigation/routes';
import {saveRecord, updateRecord} from '../../services/database';

/** Saving for a form with more than one way to save: a new record gives way to its page, and an edit goes back. */
export function useDocumentForm<E extends Entity>(entity: E, id: string | undefined, detail: RouteName) {
    const {replace, back} = usePlace();
    return {
        saveWith: (extra: Partial<DraftOf<E>>) => (values: object, changes: object) =>
            id
                ? updateRecord(entity, id, {...changes, ...extra})
                : saveRecord(entity, {...values, ...extra} as DraftOf<E>),
        onSaved: (saved: {id: string}) => (id ? back() : replace(detail, {id: saved.id})),
    };
}
