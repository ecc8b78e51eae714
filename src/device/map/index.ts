import {type ComponentType, lazy} from 'react';
import type {Camera} from '../../rules/geo/projection';
import {mapboxToken} from '../runtime/config';
import type {TileMapProps} from './scene';

/** Phones: Mapbox draws the whole scene, when a token is set. */
export const TileMap: ComponentType<TileMapProps> | null = mapboxToken ? lazy(() => import('./MapboxMap')) : null;

/** Phones: Mapbox's imagery can be kept for use with no signal. */
export const openImagery = mapboxToken ? () => import('./offlineImagery') : null;

/** Notebooks: imagery under the grid's own drawing, when a token is set. */
export const Backdrop = null as ComponentType<{camera: Camera; onReady(): void}> | null;
