import type {ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {layout} from '../../styles/layout';

export function NativeRoot({children}: {children: ReactNode}) {
    return (
        <GestureHandlerRootView style={layout.fill}>
            <KeyboardProvider>{children}</KeyboardProvider>
        </GestureHandlerRootView>
    );
}
