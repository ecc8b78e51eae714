import type {ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {explain, t} from '../../locales';
import {layout} from '../../styles/layout';
import {useAppTheme} from '../../styles/theme';
import {EmptyState} from '../lists/EmptyState';
import {Screen} from './Screen';
import {type Reading, refreshReads} from '../../hooks/useRead';

/** What stands in for data that is still loading, has failed, or is not there. */
export function NotLoaded({data, error}: Reading<unknown>) {
    const {colors} = useAppTheme();
    if (error) {
        const retry = {label: t('common.retry'), onPress: refreshReads};
        return <EmptyState icon="alert-circle-outline" title={explain(error)} actions={[retry]} />;
    }
    return data === null ? (
        <EmptyState icon="file-question-outline" title={t('errors.notFound')} />
    ) : (
        <View style={layout.centred}>
            <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />
        </View>
    );
}

interface Props<Data> {
    reading: Reading<Data | null>;
    /** Give it when the children are a whole Screen, so that there is a top bar meanwhile. */
    screenTitle?: string;
    children(data: Data): ReactNode;
}

export function Loaded<Data>({reading, screenTitle, children}: Props<Data>) {
    if (reading.data !== undefined && reading.data !== null && !reading.error) {
        return children(reading.data);
    }
    const placeholder = <NotLoaded {...reading} />;
    return screenTitle === undefined ? placeholder : <Screen title={screenTitle}>{placeholder}</Screen>;
}
