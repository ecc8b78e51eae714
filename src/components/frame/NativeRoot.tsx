import type {ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {layout} from '../../styles/layout';

export function NativeRoot({children}: {children: ReactNode}) {
    return (
        <GestureHandlerRootView style={layout.fill}>
            {/* The navigator keeps clear of Android's bars already; without these the provider would add both again. */}
            <KeyboardProvider statusBarTranslucent navigationBarTranslucent>
                {children}
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
