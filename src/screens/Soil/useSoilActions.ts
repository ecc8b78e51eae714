import {addAction} from '../../components/controls/commonActions';
import {SoilAnalysis} from '../../entities/SoilAnalysis';
import {useMayWrite} from '../../hooks/useSession';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';

export function useSoilActions(propertyId?: string) {
    const {go} = useNavigator();
    const mayAdd = useMayWrite(SoilAnalysis);
    return {
        add: mayAdd && addAction(t('soil.new'), () => go('Soil/Form', {propertyId})),
        load: mayAdd && {
            label: t('soil.import'),
            icon: 'file-import-outline',
            onPress: () => go('Soil/Import', {propertyId}),
        },
        map: {label: t('soil.map'), icon: 'map-outline', onPress: () => go('Soil/Map', {propertyId})},
    };
}
