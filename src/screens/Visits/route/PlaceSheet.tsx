import {useState} from 'react';
import {Buttons} from '../../../components/controls/Buttons';
import {PositionEntry} from '../../../components/map/PositionEntry';
import {Sheet} from '../../../components/overlays/Sheet';
import type {LocationFailure} from '../../../device/location';
import type {Position} from '../../../entities/core/fields';
import {t} from '../../../locales';
import type {LatLng} from '../../../rules/geo';

interface Props {
    failure: LocationFailure;
    near: LatLng | null;
    onChosen(place: LatLng): unknown;
    onClose(): void;
}

/** Asks where the agent is, when GPS cannot say. */
export function PlaceSheet({failure, near, onChosen, onClose}: Props) {
    const [position, setPosition] = useState<Position | null>(null);
    const choose = () => {
        onClose();
        return position && onChosen(position);
    };
    return (
        <Sheet padded title={t('visits.route.replan')} onClose={onClose}>
            <PositionEntry
                label={t('visits.route.whereAreYou')}
                value={position}
                onChange={setPosition}
                failure={failure}
                near={near}
            />
            <Buttons actions={[{label: t('common.continue'), disabled: !position, onPress: choose}]} />
        </Sheet>
    );
}
