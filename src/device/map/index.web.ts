import {lazy} from 'react';
import {mapboxToken} from '../runtime/config';

export const TileMap = null;
export const openImagery = null;

// Offline, the backdrop's code may not arrive; the grid is then all there is.
export const Backdrop = mapboxToken
    ? lazy<React.ComponentType<import('./MapboxBackdrop.web').BackdropProps>>(() =>
          import('./MapboxBackdrop.web').catch(() => ({default: () => null})),
      )
    : null;
