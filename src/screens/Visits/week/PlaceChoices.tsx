import {useMemo, useState} from 'react';
import {Buttons} from '../../../components/controls/Buttons';
import {Chips} from '../../../components/controls/Chips';
import {addAction} from '../../../components/controls/commonActions';
import {MapView} from '../../../components/map/MapView';
import {Hint} from '../../../components/text/Hint';
import {t} from '../../../locales';
import {useAppTheme} from '../../../styles/theme';
import type {WeekChoices} from './useWeekChoices';

const MAP_HEIGHT = 340;

/** Ticks and unticks customers by where they farm. */
export function PlaceChoices({choices}: {choices: WeekChoices}) {
    const {portfolio: customers, candidates = [], chosen, towns, change, include} = choices;
    const {colors} = useAppTheme();
    const [hasMap, setHasMap] = useState(false);
    const chosenIds = useMemo(() => new Set(chosen.map(customer => customer.id)), [chosen]);
    const idsIn = (names: string[]) =>
        (customers ?? []).filter(({town}) => town && names.includes(town)).map(({id}) => id);
    const allTowns = [...new Set(customers?.flatMap(({town}) => town ?? []))].sort((a, b) => a.localeCompare(b));
    const others = idsIn(towns).filter(id => !chosenIds.has(id));

    function toggleTown(town: string) {
        const next = allTowns.filter(other => towns.includes(other) !== (other === town));
        const inside = new Set(idsIn(next));
        change({
            towns: next,
            skippedIds: candidates.map(({id}) => id).filter(id => next.length > 0 && !inside.has(id)),
        });
    }

    return (
        <>
            {allTowns.length > 1 && (
                <Chips
                    label={t('visits.route.week.towns')}
                    options={allTowns.map(value => ({value, label: value}))}
                    value={towns}
                    onPress={toggleTown}
                />
            )}
            <Buttons
                quiet
                actions={[
                    {
                        label: t(hasMap ? 'map.position.hideMap' : 'visits.route.week.onMap'),
                        icon: 'map-outline',
                        onPress: () => setHasMap(!hasMap),
                    },
                    others.length > 0 &&
                        addAction(t('visits.route.week.addOthers', {count: others.length}), () =>
                            include(others, true),
                        ),
                ]}
            />
            {hasMap && (
                <>
                    <MapView
                        label={t('visits.route.week.onMap')}
                        height={MAP_HEIGHT}
                        markers={customers?.flatMap(({id, name, place}) =>
                            place
                                ? {
                                      ...place,
                                      id,
                                      title: name,
                                      ...(chosenIds.has(id) ? {label: '✓'} : {label: '+', color: colors.outline}),
                                  }
                                : [],
                        )}
                        staysOpen
                        onSelect={id => include([id], !chosenIds.has(id))}
                    />
                    <Hint small>{t('visits.route.week.mapHint')}</Hint>
                </>
            )}
        </>
    );
}
