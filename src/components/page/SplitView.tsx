import {type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales';
import {PlaceContext, type ShownPlace, usePlace} from '../../navigation/context';
import type {Params, RouteName} from '../../navigation/routes';
import {layout, useIsWide} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {EmptyState} from '../lists/EmptyState';
import {RoutedScreen} from '../frame/RoutedScreen';
import {InPaneContext, ScreenTop} from './Screen';

interface Props {
    /** The screen that shows one item, given its `id`. */
    detail: RouteName;
    children(open: (id: string) => void, selectedId?: string): ReactNode;
}

const PANE_PREFIX = 'pane.';

const renamed = (params: Params, rename: (key: string) => string) =>
    Object.fromEntries(Object.entries(params).map(([key, value]) => [rename(key), value]));

/** A list that opens its items beside it on wide screens, and as the next screen on narrow ones. */
export function SplitView({detail, children}: Props) {
    const place = usePlace();
    const {colors} = useAppTheme();
    const {selected} = place.params;

    const pane = useMemo((): ShownPlace => {
        const own = Object.fromEntries(Object.entries(place.params).filter(([key]) => key.startsWith(PANE_PREFIX)));
        return {
            ...place,
            route: detail,
            params: {...renamed(own, key => key.slice(PANE_PREFIX.length)), id: selected},
            canGoBack: false,
            replace: place.go,
            back: () => place.setParams({selected: undefined}),
            setParams: changes => place.setParams(renamed(changes, key => PANE_PREFIX + key)),
        };
    }, [place, detail, selected]);

    if (!useIsWide()) {
        return children(id => place.go(detail, {id}));
    }
    return (
        <InPaneContext value>
            <ScreenTop />
            <View style={layout.panes}>
                <View style={[styles.list, {borderColor: colors.outlineVariant}]}>
                    {children(id => place.setParams({selected: id}), selected)}
                </View>
                {selected ? (
                    <PlaceContext value={pane}>
                        <RoutedScreen key={selected} />
                    </PlaceContext>
                ) : (
                    <EmptyState icon="gesture-tap" title={t('common.pickFromList')} />
                )}
            </View>
        </InPaneContext>
    );
}

const styles = StyleSheet.create({list: {width: 400, borderRightWidth: 1}});
