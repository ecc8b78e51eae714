import {QueryClientProvider} from '@tanstack/react-query';
import {type ComponentProps, memo, useContext, useEffect} from 'react';
import {useColorScheme, View} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {FocusContext, type Place, PlaceContext} from '../../navigation/context';
import {layout, useHasRail} from '../../styles/layout';
import {darkTheme, lightTheme} from '../../styles/theme';
import {dismissQuestion, SheetFeedbackContext} from '../overlays/feedback';
import {Glyph} from '../text/Glyph';
import {queryClient} from '../../hooks/useRead';
import {FeedbackHost} from './FeedbackHost';
import {NativeRoot} from './NativeRoot';
import {RoutedScreen} from './RoutedScreen';
import {TabLinks} from './TabLinks';
import {useFreshPlace} from './useFreshPlace';

const paperSettings = {icon: (props: ComponentProps<typeof Glyph>) => <Glyph {...props} />};

const FeedbackInFront = () => useContext(FocusContext) && <FeedbackHost />;

const Frame = memo(({hasTabs, hasTabBar}: {hasTabs: boolean; hasTabBar?: boolean}) => {
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
    const hasRail = useHasRail();

    return (
        <QueryClientProvider client={queryClient}>
            <NativeRoot>
                <PaperProvider theme={theme} settings={paperSettings}>
                    <View style={[layout.panes, {backgroundColor: theme.colors.background}]}>
                        {hasTabs && hasRail && <TabLinks direction="column" />}
                        <View style={layout.fill} role="main">
                            <SheetFeedbackContext value={FeedbackHost}>
                                <RoutedScreen />
                            </SheetFeedbackContext>
                            <FeedbackInFront />
                        </View>
                    </View>
                    {hasTabs && hasTabBar && !hasRail && <TabLinks direction="row" />}
                </PaperProvider>
            </NativeRoot>
        </QueryClientProvider>
    );
});

interface Props {
    place: Place;
    isFocused: boolean;
    hasTabBar?: boolean;
}

/** Everything around one screen. On phones each screen is its own React root, so each gets the providers. */
export function ScreenFrame({place, isFocused, hasTabBar}: Props) {
    useEffect(() => (isFocused ? dismissQuestion : undefined), [isFocused]);
    return (
        <PlaceContext value={useFreshPlace(place, isFocused)}>
            <FocusContext value={isFocused}>
                <Frame hasTabs={!!place.tab} hasTabBar={hasTabBar} />
            </FocusContext>
        </PlaceContext>
    );
}
