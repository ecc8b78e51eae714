import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {Size} from '../../rules/geo/projection';
import type {Basemap} from '../../rules/roads/basemap';
import {useAppTheme} from '../../styles/theme';

export const RoadLayers = memo(({paths, size}: Pick<Basemap, 'paths'> & {size: Size}) => {
    const {terrain} = useAppTheme();
    return (
        <Svg width={size.width} height={size.height}>
            {paths.map(({layer, path, ink, width}) => (
                <Path
                    key={layer}
                    testID={`map-${layer}`}
                    d={path}
                    fill={width ? 'none' : terrain[ink]}
                    stroke={terrain[ink]}
                    strokeWidth={width}
                    strokeLinejoin="bevel"
                />
            ))}
        </Svg>
    );
});
