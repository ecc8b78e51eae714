/** A browser handles the keyboard and gestures itself. */
export {Fragment as NativeRoot} from 'react';
