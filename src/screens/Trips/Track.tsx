import {Hint} from '../../components/text/Hint';
import {MapView} from '../../components/map/MapView';
import {Section} from '../../components/detail/Section';
import type {Trip} from '../../entities/Trip';
import {t} from '../../locales';
import {splitTrack} from '../../rules/trade/trips';
import {useAppTheme} from '../../styles/theme';

export function Track({track}: Pick<Trip, 'track'>) {
    const {colors} = useAppTheme();
    const {stretches, gaps} = splitTrack(track);
    const ends = track.length > 1 ? [track[0], track[track.length - 1]] : track;
    return (
        <Section title={t('trips.track')} emptyText={track.length === 0 && t('trips.noTrack')}>
            <MapView
                label={t('trips.track')}
                height={260}
                markers={ends.map(([lng, lat], index) => ({id: String(index), lat, lng, label: 'AB'[index]}))}
                lines={[
                    {id: 'recorded', segments: stretches},
                    {id: 'gaps', segments: gaps, dashed: true, color: colors.tertiary},
                ]}
            />
            {gaps.length > 0 && <Hint>{t('trips.gaps', {count: gaps.length})}</Hint>}
        </Section>
    );
}
