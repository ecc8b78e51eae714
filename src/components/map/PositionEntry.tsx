import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, HelperText, Text, TextInput, useTheme} from 'react-native-paper';
import {openAppSettings} from '../../device/links';
import {locate, type LocationFailure} from '../../device/location';
import type {Position} from '../../entities/core/fields';
import {explain, t} from '../../locales';
import {currentRegion, joinDetails} from '../../locales/format';
import type {LatLng} from '../../rules/geo';
import {formatCoordinates, parseCoordinates} from '../../rules/input/coordinates';
import {type MapShape, MapView} from './MapView';

export interface PositionEntryProps {
    label: string;
    value: Position | null;
    /** Text that cannot be read gives null, with `isUnreadable` set. */
    onChange(position: Position | null, isUnreadable: boolean): void;
    /** Asks for GPS as soon as it is shown. */
    autoLocate?: boolean;
    /** Opens on manual entry, for a caller whose own `locate()` has already failed. */
    failure?: LocationFailure;
    /** Where the map opens, and what it shows for bearings. */
    near?: LatLng | null;
    shapes?: MapShape[];
}

function read(text: string, near?: LatLng | null) {
    try {
        return text.trim() ? {...parseCoordinates(text, currentRegion().country, near), error: null} : null;
    } catch (error) {
        return {point: null, doubt: null, error: explain(error)};
    }
}

/** A position from GPS, typed or pasted, or dropped on the map. Any but the first is flagged as manual. */
export function PositionEntry({label, value, onChange, autoLocate, near, shapes, ...given}: PositionEntryProps) {
    const {colors} = useTheme();
    const [typed, setTyped] = useState<string | null>(null);
    const [isTyping, setTyping] = useState(false);
    const [failure, setFailure] = useState(given.failure);
    const [isLocating, setLocating] = useState(false);
    const [isMapOpen, setMapOpen] = useState(false);
    const [jumps, setJumps] = useState(0);
    const reading = typed === null ? null : read(typed, near);
    const manual = (point: LatLng): Position => ({...point, accuracyM: null, manual: true});

    function take(position: Position) {
        setTyped(null);
        onChange(position, false);
    }
    function type(text: string) {
        const next = read(text, near);
        setTyped(text);
        setJumps(jumps + 1);
        onChange(next?.point ? manual(next.point) : null, !!next?.error);
    }
    async function askGps() {
        setLocating(true);
        const fix = await locate();
        setLocating(false);
        setFailure(fix.failure);
        if (fix.position) {
            take(fix.position);
            setJumps(count => count + 1);
        }
    }
    const askAtOnce = useEffectEvent(() => autoLocate && askGps());
    useEffect(() => void askAtOnce(), []);

    const error = !isTyping && reading?.error;
    const source = value && (value.manual ? t('map.position.manual') : t('map.position.fromGps'));
    const note = joinDetails(
        reading?.point && t('common.readAs', {value: formatCoordinates(reading.point)}),
        source,
        !!value?.accuracyM && `± ${value.accuracyM} m`,
    );

    return (
        <View style={styles.entry}>
            {failure && (
                <View role="alert" style={[styles.failure, {backgroundColor: colors.errorContainer}]}>
                    <Text variant="titleSmall" style={{color: colors.onErrorContainer}}>
                        {t('map.position.off')}
                    </Text>
                    <Text style={{color: colors.onErrorContainer}}>{t(`map.position.${failure}Hint`)}</Text>
                    {failure === 'denied' && openAppSettings && (
                        <Button onPress={openAppSettings}>{t('map.position.openSettings')}</Button>
                    )}
                </View>
            )}
            <View>
                <TextInput
                    mode="outlined"
                    label={label}
                    accessibilityLabel={label}
                    placeholder="-24.9555, -53.4552"
                    value={typed ?? (value ? formatCoordinates(value) : '')}
                    onChangeText={type}
                    onFocus={() => setTyping(true)}
                    onBlur={() => setTyping(false)}
                    error={!!error}
                    autoCapitalize="none"
                    autoCorrect={false}
                />
                <HelperText type={error ? 'error' : 'info'}>{error || note || t('map.position.hint')}</HelperText>
                {reading?.doubt && <HelperText type="error">{t(`map.coordinates.${reading.doubt}`)}</HelperText>}
            </View>
            <View style={styles.buttons}>
                <Button
                    mode="contained-tonal"
                    icon="crosshairs-gps"
                    accessibilityLabel={t('map.position.useGps')}
                    loading={isLocating}
                    disabled={isLocating}
                    contentStyle={styles.button}
                    onPress={askGps}>
                    {t('map.position.useGps')}
                </Button>
                <Button
                    icon="map-marker-outline"
                    accessibilityLabel={t(isMapOpen ? 'map.position.hideMap' : 'map.position.drop')}
                    contentStyle={styles.button}
                    onPress={() => setMapOpen(!isMapOpen)}>
                    {t(isMapOpen ? 'map.position.hideMap' : 'map.position.drop')}
                </Button>
            </View>
            {isMapOpen && (
                <MapView
                    label={t('map.position.tapToDrop')}
                    height={240}
                    near={near}
                    fitKey={jumps}
                    shapes={shapes}
                    markers={value ? [{...value, id: 'position'}] : []}
                    onPress={point => take(manual(point))}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    entry: {gap: 8},
    failure: {padding: 12, borderRadius: 12, gap: 2},
    buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    button: {minHeight: 48},
});
