import {notifyWithUndo} from '../../components/overlays/feedback';
import {Row} from '../../components/lists/Row';
import {useMayWrite} from '../../hooks/useSession';
import {Load} from '../../entities/Load';
import {t} from '../../locales';
import {joinDetails} from '../../locales/format';
import {formatIn, massUnit} from '../../locales/measures';
import {useNavigator} from '../../navigation/context';
import {updateWithUndo} from '../../services/database';
import type {LoadRow} from '../../services/logistics/logistics';

const TONES = {planned: 'neutral', loaded: 'info', delivered: 'good'} as const;

export const tonnes = () => massUnit(undefined, 'tonne');

async function advance({id, status}: LoadRow): Promise<void> {
    const next = status === 'planned' ? 'loaded' : 'delivered';
    notifyWithUndo(t(`logistics.status.${next}`), await updateWithUndo(Load, id, {status: next}));
}

export function LoadLine({load}: {load: LoadRow}) {
    const {id, status, truck} = load;
    const {go} = useNavigator();
    const mayEdit = useMayWrite(Load);
    return (
        <Row
            date={load.date}
            title={joinDetails(load.cropName, truck)}
            subtitle={`${load.originName} → ${load.destinationName}`}
            value={formatIn(tonnes(), load.volumeKg, 1)}
            status={{label: t(`logistics.status.${status}`), tone: TONES[status]}}
            syncState={load.syncState}
            onPress={mayEdit ? () => go('Logistics/LoadForm', {id}) : undefined}
            actions={[
                mayEdit &&
                    status !== 'delivered' && {
                        label: t(`logistics.advance.${status}`, {truck}),
                        icon: status === 'planned' ? 'truck-check-outline' : 'check',
                        onPress: () => advance(load),
                    },
            ]}
        />
    );
}
