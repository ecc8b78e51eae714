import {addAction} from '../../components/controls/commonActions';
import {Section} from '../../components/detail/Section';
import {Row} from '../../components/lists/Row';
import {Cultivar} from '../../entities/Cultivar';
import {useRead} from '../../hooks/useRead';
import {useMayWrite} from '../../hooks/useSession';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import type {Routes} from '../../navigation/routes';
import {listCultivars, uncataloguedNames} from '../../services/harvest/cultivars';
import {describeCultivar} from '../../services/harvest/wording';

export function Cultivars({cropId}: {cropId: string}) {
    const {go} = useNavigator();
    const {data: cultivars} = useRead(listCultivars, cropId);
    const {data: names = []} = useRead(uncataloguedNames, cropId);
    const mayEdit = useMayWrite(Cultivar);
    const opening = (params: Routes['Crops/Cultivar']) => (mayEdit ? () => go('Crops/Cultivar', params) : undefined);
    return (
        <Section
            rows
            title={t('cultivars.title')}
            emptyText={cultivars?.length === 0 && names.length === 0 && t('cultivars.empty')}
            actions={[mayEdit && addAction(t('cultivars.new'), () => go('Crops/Cultivar', {cropId}))]}>
            {cultivars?.map(cultivar => (
                <Row
                    key={cultivar.id}
                    icon="seed-outline"
                    title={cultivar.name}
                    subtitle={describeCultivar(cultivar)}
                    syncState={cultivar.syncState}
                    onPress={opening({id: cultivar.id})}
                />
            ))}
            {names.map(name => (
                <Row
                    key={name}
                    icon="seed-outline"
                    title={name}
                    status={{label: t('cultivars.uncatalogued')}}
                    onPress={opening({cropId, name})}
                />
            ))}
        </Section>
    );
}
