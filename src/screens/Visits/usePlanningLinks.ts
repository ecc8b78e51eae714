import {t, type TextKey} from '../../locales';
import {usePlace} from '../../navigation/context';
import type {RouteName, Routes} from '../../navigation/routes';

/** The ways from one planning screen to another, worded and drawn alike wherever they are offered. */
export function usePlanningLinks() {
    const {go} = usePlace();
    function linkTo<Name extends RouteName>(route: Name, title: TextKey, icon?: string) {
        return (params?: Routes[Name]) => ({label: t(title), icon, onPress: () => go(route, params)});
    }
    return {
        newVisit: linkTo('Visits/Form', 'visits.agenda.newVisit', 'plus'),
        due: linkTo('Visits/Due', 'visits.route.due.title', 'account-clock-outline'),
        week: linkTo('Visits/Week', 'visits.route.week.title', 'calendar-star-outline'),
        hours: linkTo('Visits/Hours', 'visits.agenda.profile.title', 'home-clock-outline'),
        setBase: linkTo('Visits/Hours', 'visits.route.setBase'),
        team: linkTo('Team/Agenda', 'team.title', 'account-tie-outline'),
    };
}
