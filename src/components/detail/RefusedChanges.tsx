import {useReadWhen} from '../../hooks/useRead';
import {useOptionalSession} from '../../hooks/useSession';
import {t} from '../../locales';
import {useNavigator, usePlace} from '../../navigation/context';
import {typeLabel} from '../../services/sync/describe';
import {listConflictsOn} from '../../services/sync/overview';
import {Banner} from './Banner';

/** On a record's page: the user's changes to it, or to what belongs to it, that the server refused and the page leaves out. */
export function RefusedChanges() {
    const {go} = useNavigator();
    const {route, params} = usePlace();
    const isDue = !!useOptionalSession()?.organization.syncEnabled && route.endsWith('/Detail') && !!params.id;
    const {data: conflicts = []} = useReadWhen(isDue, listConflictsOn, params.id ?? '');
    return (isDue ? conflicts : []).map(({entity: {name: type}, record: {id}}) => (
        <Banner
            key={id}
            tone="bad"
            action={{label: t('sync.conflicts.resolve'), onPress: () => go('Sync/Conflict', {type, id})}}>
            {t('sync.conflicts.notAccepted', {type: typeLabel(type)})}
        </Banner>
    ));
}
