import {Row} from '../../components/lists/Row';
import {RowsIfAny} from '../../components/detail/Section';
import {useRead} from '../../hooks/useRead';
import {useSession} from '../../hooks/useSession';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {actsAs} from '../../rules/roles';
import {COUNT_LIMIT} from '../../services/database';
import {countWaiting} from '../../services/home/waiting';

/** The queues that this user decides, or the ones that wait on someone else. */
function Waiting({isForMe}: {isForMe: boolean}) {
    const {go} = useNavigator();
    const {role} = useSession().user;
    const {data: counts} = useRead(countWaiting);
    const isSupervisor = actsAs(role, ['supervisor']);

    const queues = [
        {
            key: 'proposals',
            icon: 'bank-outline',
            isMine: role === 'analyst',
            open: () => go('Credit/List', {status: 'submitted'}),
        },
        {
            key: 'pendingOrders',
            icon: 'cart-outline',
            isMine: role === 'analyst',
            open: () => go('Orders/List', {status: 'pending_credit'}),
        },
        {
            key: 'prices',
            icon: 'tag-outline',
            isMine: isSupervisor,
            open: () => go('Orders/List', {status: 'awaitsPrice'}),
        },
        {
            key: 'trips',
            icon: 'car-pickup',
            isMine: isSupervisor || null,
            open: () => go('Trips/List', {status: 'closed'}),
        },
        {key: 'rejectedTrips', icon: 'car-pickup', isMine: true, open: () => go('Trips/List', {status: 'rejected'})},
        {
            key: 'refusedPrices',
            icon: 'tag-off-outline',
            isMine: true,
            open: () => go('Orders/List', {status: 'priceRefused'}),
        },
        {
            key: 'rejectedCredit',
            icon: 'bank-off-outline',
            isMine: true,
            open: () => go('Credit/List', {status: 'rejected'}),
        },
    ] as const;
    const shown = queues.filter(queue => queue.isMine === isForMe && counts?.[queue.key]);

    return (
        !!counts && (
            <RowsIfAny title={t(isForMe ? 'waiting.forYou' : 'waiting.forOthers')}>
                {shown.map(({key, icon, open}) => (
                    <Row
                        key={key}
                        icon={icon}
                        title={t(`waiting.${key}`)}
                        status={{
                            label: counts[key] < COUNT_LIMIT ? String(counts[key]) : `${COUNT_LIMIT - 1}+`,
                            tone: isForMe ? 'warning' : 'neutral',
                        }}
                        onPress={open}
                    />
                ))}
            </RowsIfAny>
        )
    );
}

export const WaitingForMe = () => <Waiting isForMe />;
export const WaitingForOthers = () => <Waiting isForMe={false} />;
