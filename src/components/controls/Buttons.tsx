import {memo, useRef, useState} from 'react';
import {ActivityIndicator, type GestureResponderEvent, StyleSheet, View} from 'react-native';
import {Button, IconButton} from 'react-native-paper';
import {t} from '../../locales';
import {layout, useHasRail} from '../../styles/layout';
import {TOUCH_TARGET, useAppTheme} from '../../styles/theme';
import {type Action, type Actions, attempt, givenActions} from '../overlays/feedback';
import {useStableCallback} from '../../hooks/useStableCallback';
import {isNewTap} from './doubleTap';

// Paper's own spinner turns in JavaScript on notebooks, and so slows the work that it waits for.
const spinner = ({color}: {color: string}) => <ActivityIndicator aria-label={t('common.loading')} color={color} />;

// Paper's buttons are costly to draw, and screens give them a new handler each time.
const [SteadyButton, SteadyIconButton] = [memo(Button), memo(IconButton)];

/** Runs an action once however often it is tapped, and says whether it is still running. */
export function usePress(action: Action, repeats = false): [boolean, (event?: GestureResponderEvent) => Promise<void>] {
    const [isBusy, setIsBusy] = useState(false);
    const isRunning = useRef(false);
    const press = useStableCallback(async (event?: GestureResponderEvent) => {
        if (!isRunning.current && (repeats || isNewTap(event))) {
            isRunning.current = true;
            const slow = setTimeout(() => setIsBusy(true), 150);
            await attempt(action.onPress);
            clearTimeout(slow);
            isRunning.current = false;
            setIsBusy(false);
        }
    });
    return [isBusy, press];
}

interface ButtonProps extends Action {
    mode?: 'contained' | 'outlined' | 'text';
    /** Takes its share of what is left of the line. */
    grows?: boolean;
}

export function ActionButton({mode = 'outlined', grows, ...action}: ButtonProps) {
    const {colors} = useAppTheme();
    const [isBusy, press] = usePress(action);
    return (
        <SteadyButton
            mode={mode}
            icon={isBusy ? spinner : action.icon}
            disabled={action.disabled}
            textColor={action.destructive && mode !== 'contained' ? colors.error : undefined}
            contentStyle={styles.tall}
            style={grows ? styles.growing : styles.button}
            onPress={press}>
            {action.label}
        </SteadyButton>
    );
}

/** One that `repeats` is tapped twice on purpose, such as Back or the next day. */
export function ActionIcon({repeats, ...action}: Action & {repeats?: boolean}) {
    const [isBusy, press] = usePress(action, repeats);
    return (
        <SteadyIconButton
            icon={isBusy ? spinner : action.icon ?? 'dots-vertical'}
            accessibilityLabel={action.label}
            disabled={action.disabled}
            style={styles.icon}
            onPress={press}
        />
    );
}

/** A row of buttons that wraps. The first is the main one, unless `quiet`. */
export function Buttons({actions, quiet, centred}: {actions?: Actions; quiet?: boolean; centred?: boolean}) {
    const given = givenActions(actions);
    // On a phone, buttons that wrap would leave ragged lines.
    const grows = !useHasRail() && !centred && given.length > 1;
    return given.length === 0 ? null : (
        <View style={[layout.wrap, centred && styles.centred]}>
            {given.map((action, index) => (
                <ActionButton
                    key={action.label}
                    {...action}
                    grows={grows}
                    mode={index === 0 && !quiet ? 'contained' : 'outlined'}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    button: {maxWidth: '100%'},
    growing: {maxWidth: '100%', flexGrow: 1},
    tall: {minHeight: TOUCH_TARGET - 2},
    icon: {width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0},
    centred: {justifyContent: 'center'},
});
