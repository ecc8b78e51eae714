import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {LabelledChips} from '../../components/controls/LabelledChips';
import {Banner} from '../../components/detail/Banner';
import {ActionButton, Buttons} from '../../components/controls/Buttons';
import {notifyWithUndo} from '../../components/overlays/feedback';
import {SelectInput} from '../../components/form';
import {useLongWork} from '../../components/overlays/LongWork';
import {MapView} from '../../components/map/MapView';
import {Screen} from '../../components/page/Screen';
import {Text} from '../../components/text/Text';
import {sumOf} from '../../lib/lists';
import {explain, t} from '../../locales';
import {currentRegion, formatKm} from '../../locales/format';
import {formatArea} from '../../locales/measures';
import {useNavigator} from '../../navigation/context';
import {distanceKm, toLatLng, placeOf} from '../../rules/geo';
import {isOutsideCountry} from '../../rules/input/coordinates';
import {
    type BoundaryPreview,
    importPlots,
    importPropertyBoundary,
    type PreviewField,
} from '../../services/properties/boundaryFiles';
import {type Farm} from '../../services/properties/properties';
import {layout, useIsWide} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {plotShapes} from './farmShapes';
import {FoundFields, NotTaken} from './FoundFields';

const FAR_KM = 30;

function doubtAbout(fields: PreviewField[], farm: Farm): string | null {
    const corners = fields.map(field => toLatLng(field.boundary[0][0][0]));
    if (corners.some(corner => isOutsideCountry(corner, currentRegion().country))) {
        return t('boundaries.abroad');
    }
    const place = placeOf(farm);
    const km = place ? corners.reduce((nearest, corner) => Math.min(nearest, distanceKm(place, corner)), Infinity) : 0;
    return km > FAR_KM && km < Infinity ? t('boundaries.farAway', {distance: formatKm(km)}) : null;
}

interface Props {
    farm: Farm;
    preview: BoundaryPreview;
    onLayer(index: number): unknown;
    onPickFile(): unknown;
}

export function ImportPreview({farm, preview, onLayer, onPickFile}: Props) {
    const {fields, layers, problems, warnings, refusal, isRegional} = preview;
    const {back} = useNavigator();
    const {colors} = useAppTheme();
    const isWide = useIsWide();
    const [run, progress] = useLongWork();
    const [chosen, setChosen] = useState<ReadonlySet<string>>(() => new Set(preview.preselected));
    const [lastTapped, setLastTapped] = useState<string>();
    const [asPlots, setAsPlots] = useState(!!farm.boundary || (fields.length > 1 && !isRegional));

    const picked = useMemo(() => fields.filter(field => chosen.has(field.id)), [fields, chosen]);
    const stored = useMemo(
        () =>
            (doubtAbout(fields, farm) ? [] : plotShapes(farm.plots)).map(plot => ({
                ...plot,
                outline: true,
                color: colors.tertiary,
            })),
        [fields, farm, colors],
    );
    const shapes = useMemo(() => {
        const colorOf = ({id, overlap}: PreviewField) =>
            !chosen.has(id) ? colors.outline : overlap && asPlots ? colors.error : colors.primary;
        return [
            ...fields.map(field => ({
                id: field.id,
                boundary: field.boundary,
                label: field.name,
                color: colorOf(field),
            })),
            ...stored,
        ];
    }, [fields, stored, chosen, asPlots, colors]);
    const doubt = doubtAbout(picked, farm);
    const area = formatArea(sumOf(picked, field => field.areaHa));

    function toggle(id: string) {
        const next = new Set(chosen);
        setChosen(next.delete(id) ? next : next.add(id));
        setLastTapped(next.has(id) ? id : undefined);
    }

    async function save() {
        const undo = await (asPlots
            ? run(t('boundaries.saving'), pause => importPlots(farm, picked, pause))
            : importPropertyBoundary(farm.id, picked));
        if (undo) {
            back();
            notifyWithUndo(asPlots ? t('boundaries.imported', {count: picked.length}) : t('common.saved'), undo);
        }
    }

    const map = fields.length > 0 && (
        <MapView
            label={t('boundaries.map')}
            height={isWide ? undefined : 240}
            shapes={shapes}
            selectedId={lastTapped}
            onSelect={id => fields.some(field => field.id === id) && toggle(id)}
        />
    );
    const header = (
        <>
            {!isWide && map}
            {layers.length > 1 && (
                <SelectInput
                    label={t('boundaries.layer')}
                    value={String(preview.layerIndex)}
                    options={layers.map(({name}, index) => ({value: String(index), label: name}))}
                    onChange={index => onLayer(Number(index))}
                />
            )}
            <LabelledChips
                label={t('boundaries.importAs')}
                value={asPlots}
                onPress={setAsPlots}
                options={[
                    {value: true, label: t('properties.plots')},
                    {value: false, label: t('boundaries.asBoundary')},
                ]}
            />
            {fields.length === 0 && (
                <Banner tone="bad">{refusal ? explain(refusal) : t('boundaries.noneFound')}</Banner>
            )}
            {problems.length > 0 && <NotTaken problems={problems} />}
            {warnings.map(warning => (
                <Banner key={warning} tone="warning">
                    {warning}
                </Banner>
            ))}
            {isRegional && picked.length === 0 && <Banner>{t('boundaries.pickYours')}</Banner>}
            {!asPlots && farm.boundary && <Banner>{t('boundaries.replacesBoundary')}</Banner>}
            {doubt && <Banner tone="warning">{doubt}</Banner>}
            <Buttons
                quiet
                actions={[
                    fields.length > 1 &&
                        picked.length < fields.length && {
                            label: t('boundaries.chooseAll'),
                            onPress: () => setChosen(new Set(fields.map(({id}) => id))),
                        },
                    fields.length > 1 &&
                        picked.length > 0 && {label: t('boundaries.chooseNone'), onPress: () => setChosen(new Set())},
                ]}
            />
        </>
    );
    const footer = (
        <View style={layout.row}>
            <Text variant="titleSmall" style={layout.fill}>
                {t('boundaries.chosen', {chosen: picked.length, found: fields.length, area})}
            </Text>
            <ActionButton
                mode="contained"
                label={asPlots ? t('boundaries.importPlots', {count: picked.length}) : t('boundaries.useAsBoundary')}
                disabled={picked.length === 0}
                onPress={save}
            />
        </View>
    );

    return (
        <Screen
            title={t('boundaries.title')}
            subtitle={preview.fileName}
            body="fill"
            actions={[{label: t('boundaries.chooseAnother'), icon: 'folder-open-outline', onPress: onPickFile}]}
            footer={footer}>
            <View style={layout.panes}>
                <View style={isWide ? [styles.list, {borderColor: colors.outlineVariant}] : layout.fill}>
                    <FoundFields fields={fields} chosen={chosen} asPlots={asPlots} onToggle={toggle} header={header} />
                </View>
                {isWide && map}
            </View>
            {progress}
        </Screen>
    );
}

const styles = StyleSheet.create({list: {width: 420, borderRightWidth: 1}});
