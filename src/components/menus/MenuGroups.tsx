import {t} from '../../locales';
import {type MenuEntry, menuFor} from '../../navigation/area';
import {usePlace} from '../../navigation/context';
import {Row} from '../lists/Row';
import {RowsIfAny} from '../detail/Section';
import {useSession} from '../../hooks/useSession';

/** A section for each of these groups in which the user's role has an entry. */
export function MenuGroups({groups}: {groups: Exclude<MenuEntry['group'], 'work'>[]}) {
    const {go} = usePlace();
    const menu = menuFor(useSession().user.role);
    return groups.map(group => {
        const entries = menu.filter(entry => entry.group === group);
        return (
            <RowsIfAny key={group} title={t(`home.groups.${group}`)}>
                {entries.map(({route, icon, title}) => (
                    <Row key={route} icon={icon} title={t(title)} onPress={() => go(route)} />
                ))}
            </RowsIfAny>
        );
    });
}
