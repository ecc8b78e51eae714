import type {RefObject} from 'react';
import type {View} from 'react-native';
import type {XY} from '../../rules/geo/projection';

export interface Steering {
    pan(by: XY): void;
    zoom(factor: number, focus?: XY): void;
}

/** Notebooks steer a map with the wheel and the keys too. Phones have neither. */
export function useWheelAndKeys(_surface: RefObject<View | null>, _steering: Steering, _embedded: boolean): void {}
