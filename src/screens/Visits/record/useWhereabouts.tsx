import {type ReactNode, useState} from 'react';
import {View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {Buttons} from '../../../components/controls/Buttons';
import {Hint} from '../../../components/text/Hint';
import {PositionEntry} from '../../../components/map/PositionEntry';
import {Sheet} from '../../../components/overlays/Sheet';
import {locate, type LocationFailure} from '../../../device/location';
import type {Position} from '../../../entities/core/fields';
import type {Property} from '../../../entities/Property';
import {t} from '../../../locales';
import {placeOf} from '../../../rules/geo';
import type {Whereabouts} from '../../../services/visits/record/checkIn';
import {layout} from '../../../styles/layout';

const SHOW_WAIT_AFTER_MS = 800;

interface Asking {
    title: string;
    /** Undefined while GPS is still being waited for. */
    failure?: LocationFailure;
    giveUp(): void;
    answer(whereabouts: Whereabouts | null): void;
}

function ManualEntry({asking: {title, failure, answer}, property}: {asking: Asking; property: Property | null}) {
    const [{position, isUnreadable}, setEntry] = useState({position: null as Position | null, isUnreadable: false});
    const near = placeOf(property);
    const finish = (chosen: Position | null) => answer({time: Date.now(), position: chosen});
    return (
        <>
            <PositionEntry
                label={t('visits.record.position.label')}
                value={position}
                onChange={(next, unreadable) => setEntry({position: next, isUnreadable: unreadable})}
                failure={failure}
                near={near}
                shapes={property?.boundary ? [{id: property.id, boundary: property.boundary}] : undefined}
            />
            <Hint>{t('visits.record.position.flagged')}</Hint>
            <Buttons
                actions={[
                    {label: title, disabled: !position || isUnreadable, onPress: () => finish(position)},
                    near && {
                        label: t('visits.record.position.atProperty'),
                        onPress: () => finish({...near, accuracyM: null, manual: true}),
                    },
                    {label: t('visits.record.position.without'), onPress: () => finish(null)},
                ]}
            />
        </>
    );
}

/** Asks GPS where the user is, and the user when GPS cannot say. Render the node; null means that she backed out. */
export function useWhereabouts(property: Property | null): [(title: string) => Promise<Whereabouts | null>, ReactNode] {
    const [asking, setAsking] = useState<Asking | null>(null);

    const ask = (title: string) =>
        new Promise<Whereabouts | null>(resolve => {
            let isWaiting = true;
            const show = (failure?: LocationFailure) =>
                setAsking({title, failure, answer, giveUp: () => fail('timeout')});
            const timer = setTimeout(show, SHOW_WAIT_AFTER_MS);
            function stopWaiting() {
                isWaiting = false;
                clearTimeout(timer);
            }
            function fail(failure: LocationFailure) {
                stopWaiting();
                show(failure);
            }
            function answer(whereabouts: Whereabouts | null) {
                stopWaiting();
                setAsking(null);
                resolve(whereabouts);
            }
            void locate().then(
                fix =>
                    isWaiting && (fix.position ? answer({time: fix.time, position: fix.position}) : fail(fix.failure)),
            );
        });

    const sheet = asking && (
        <Sheet padded title={asking.title} onClose={() => asking.answer(null)}>
            {asking.failure ? (
                <ManualEntry asking={asking} property={property} />
            ) : (
                <>
                    <View style={layout.row}>
                        <ActivityIndicator aria-label={t('common.loading')} />
                        <Hint style={layout.fill}>{t('visits.record.position.finding')}</Hint>
                    </View>
                    <Buttons quiet actions={[{label: t('visits.record.position.enter'), onPress: asking.giveUp}]} />
                </>
            )}
        </Sheet>
    );
    return [ask, sheet];
}
