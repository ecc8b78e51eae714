import {View} from 'react-native';
import {CropInput, SeasonInput} from '../../components/harvest/CropField';
import {useParamChoice} from '../../components/lists/useParamFilter';
import {t} from '../../locales';
import {layout} from '../../styles/layout';

/** Chooses the screen's `season` and `cropId` params. */
export function SeasonAndCrop({season, cropId}: {season: string; cropId?: string}) {
    const choice = useParamChoice();
    return (
        <View style={layout.wrap}>
            <SeasonInput {...choice('season', season)} />
            <CropInput {...choice('cropId', cropId)} noneLabel={t('harvest.allCrops')} />
        </View>
    );
}
