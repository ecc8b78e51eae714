import {View} from 'react-native';
import {CropInput, SeasonInput} from '../../components/harvest/CropField';
import {t} from '../../locales';
import {useNavigator} from '../../navigation/context';
import {layout} from '../../styles/layout';

/** Chooses the screen's `season` and `cropId` params. */
export function SeasonAndCrop({season, cropId}: {season: string; cropId?: string}) {
    const {setParams} = useNavigator();
    return (
        <View style={layout.wrap}>
            <SeasonInput compact value={season} onChange={value => setParams({season: value ?? undefined})} />
            <CropInput
                compact
                noneLabel={t('harvest.allCrops')}
                value={cropId ?? null}
                onChange={value => setParams({cropId: value ?? undefined})}
            />
        </View>
    );
}
