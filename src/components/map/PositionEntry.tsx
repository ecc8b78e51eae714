import {get, useFormState} from 'react-hook-form';
import {useContext, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {openAppSettings} from '../../device/runtime/links';
import {locate, type LocationFailure} from '../../device/location';
import type {Position} from '../../entities/core/fields';
import {explain, t} from '../../locales';
import {currentRegion, joinDetails} from '../../locales/format';
import type {LatLng} from '../../rules/geo';
import {formatCoordinates, parseCoordinates} from '../../rules/input/coordinates';
import {Banner} from '../detail/Banner';
import {Buttons} from '../controls/Buttons';
import {type FieldProps, TextBox, useField} from '../form';
import {FormStateContext} from '../form/useField';
import {Hint} from '../text/Hint';
import {type MapShape, MapView} from './MapView';

export interface PositionEntryProps {
    label: string;
    value: Position | null;
    /** Text that cannot be read gives null, with `isUnreadable` set. */
    onChange(position: Position | null, isUnreadable: boolean): void;

    /** Opens on manual entry, for a caller whose own `locate()` has already failed. */
    failure?: LocationFailure;
    /** Where the map opens, and what it shows for bearings. */
    near?: LatLng | null;
    shapes?: MapShape[];
    withoutMap?: boolean;
    hint?: string;
    error?: string;
}

const ROUGH_FROM_M = 100;

export const titleOfFailure = (failure: LocationFailure) =>
    failure === 'approximate' ? 'map.position.approximate' : 'map.position.off';

function read(text: string, near?: LatLng | null) {
    try {
        return text.trim() ? {...parseCoordinates(text, currentRegion().country, near), error: null} : null;
    } catch (error) {
        return {point: null, doubt: null, error: explain(error)};
    }
}

/** A position from GPS, typed or pasted, or dropped on the map. Any but the first is flagged as manual. */
export function PositionEntry({label, value, onChange, near, shapes, withoutMap, hint, ...given}: PositionEntryProps) {
    const [lastTyped, setTyped] = useState<string | null>(null);
    const [isTyping, setTyping] = useState(false);
    const [failure, setFailure] = useState(given.failure);
    const [isLocating, setLocating] = useState(false);
    const [isMapOpen, setMapOpen] = useState(false);
    const [jumps, setJumps] = useState(0);
    const lastReading = read(lastTyped ?? '', near);
    // Something else may set the value, as when a form's draft is discarded.
    const isCurrent = lastReading?.point?.lat === value?.lat && lastReading?.point?.lng === value?.lng;
    const [typed, reading] = isCurrent ? [lastTyped, lastReading] : [null, null];
    const manual = (point: LatLng): Position => ({...point, accuracyM: null, manual: true});

    function take(position: Position) {
        setTyped(null);
        onChange(position, false);
    }
    function type(text: string) {
        const next = read(text, near);
        setTyped(text);
        setTyping(true);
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

    const error = !isTyping && reading?.error;
    const source = value?.manual !== undefined && (value.manual ? t('map.position.manual') : t('map.position.fromGps'));
    const accuracyM = value?.accuracyM ?? 0;
    const note = joinDetails(
        reading?.point && t('common.readAs', {value: formatCoordinates(reading.point)}),
        source,
        accuracyM > 0 && `± ${accuracyM} m`,
    );

    const toggleMap = () => setMapOpen(!isMapOpen);

    return (
        <View style={styles.entry}>
            {failure && (
                <>
                    <Banner
                        tone="warning"
                        action={
                            (failure === 'denied' || failure === 'approximate') &&
                            openAppSettings && {label: t('map.position.openSettings'), onPress: openAppSettings}
                        }>
                        {t(titleOfFailure(failure))}
                    </Banner>
                    <Hint small>{t(`map.position.${failure}Hint`)}</Hint>
                </>
            )}
            <TextBox
                label={label}
                value={typed ?? (value ? formatCoordinates(value) : '')}
                onChange={text => type(text ?? '')}
                onBlur={() => setTyping(false)}
                error={error || (reading?.error ? undefined : given.error)}
                hint={note || hint || t('map.position.hint')}
                autoCapitalize="none"
            />
            {accuracyM > ROUGH_FROM_M && <Banner tone="warning">{t('map.position.rough', {metres: accuracyM})}</Banner>}
            {reading?.doubt && <Banner tone="warning">{t(`map.coordinates.${reading.doubt}`)}</Banner>}
            <Buttons
                quiet
                actions={[
                    {
                        label: t(isLocating ? 'map.position.locating' : 'map.position.useGps'),
                        icon: 'crosshairs-gps',
                        disabled: isLocating,
                        onPress: askGps,
                    },
                    !withoutMap && {
                        label: t(isMapOpen ? 'map.position.hideMap' : 'map.position.drop'),
                        icon: 'map-marker-outline',
                        onPress: toggleMap,
                    },
                ]}
            />
            {isMapOpen && (
                <MapView
                    label={t('map.position.tapToDrop')}
                    height={260}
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

const UNREADABLE = {lat: NaN, lng: NaN};

/** In a form. What cannot be read is kept as NaN, which the schema refuses, so that it is never saved as "none". */
export function PositionField({name, ...props}: FieldProps & Pick<PositionEntryProps, 'near' | 'shapes'>) {
    const {value, onChange} = useField<(LatLng & Partial<Position>) | null>(name);
    const {errors} = useFormState({name});
    const shown = useContext(FormStateContext).shownFields;
    useEffect(() => void shown.add(`${name}.lat`).add(`${name}.lng`), [shown, name]);
    return (
        <PositionEntry
            {...props}
            value={value && Number.isFinite(value.lat) ? (value as Position) : null}
            onChange={(position, isUnreadable) => onChange(isUnreadable ? UNREADABLE : position)}
            error={get(errors, name) ? t('map.coordinates.unreadable') : undefined}
        />
    );
}

const styles = StyleSheet.create({entry: {gap: 8}});
