import {useState} from 'react';
import {ActionButton} from '../../components/controls/Buttons';
import type {Actions} from '../../components/overlays/feedback';
import {Row} from '../../components/lists/Row';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {useNavigator} from '../../navigation/context';
import type {Member} from '../../services/actions/segment';

const STEP = 12;

export function useShownCount(): [shown: number, showMore: () => void] {
    const [shown, setShown] = useState(STEP);
    return [shown, () => setShown(shown * 3)];
}

interface Props {
    members: {count: number; first: Member[]};
    onMore(): void;
    actionsOf?(member: Member): Actions;
}

export function Members({members: {count, first}, onMore, actionsOf}: Props) {
    const {go} = useNavigator();
    return (
        <>
            {first.map(member => (
                <Row
                    key={member.id}
                    title={member.name}
                    subtitle={joinDetails(t('customers.classNamed', {name: member.class}), member.agentName)}
                    actions={actionsOf?.(member)}
                    onPress={() => go('Customers/Detail', {id: member.id})}
                />
            ))}
            {first.length < count && <ActionButton mode="text" label={t('actions.showMore')} onPress={onMore} />}
        </>
    );
}
