import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useStore} from 'zustand';
import {t} from '../../locales';
import {Buttons} from '../controls/Buttons';
import {onNewTap} from '../controls/doubleTap';
import {attempt, feedbackState} from '../overlays/feedback';
import {Sheet} from '../overlays/Sheet';
import {Text} from '../text/Text';

const [BRIEF_MS, WITH_ACTION_MS] = [4000, 10_000];

export function FeedbackHost({sheetId}: {sheetId?: string}) {
    const state = useStore(feedbackState);
    // When its sheet closes, feedback moves to the screen.
    const shownHere = <Item extends {sheetId?: string}>(item: Item | null) =>
        state.sheetIds.find(open => open === item?.sheetId) === sheetId ? item : null;
    const notice = shownHere(state.notice);
    const question = shownHere(state.question);
    const action = notice?.action;

    return (
        <>
            {notice && (
                <Snackbar
                    key={notice.shownAt}
                    visible
                    // Each screen shows it anew, for what is left of its time.
                    duration={Math.max(
                        1,
                        notice.shownAt +
                            (action || notice.message.length > 60 ? WITH_ACTION_MS : BRIEF_MS) -
                            Date.now(),
                    )}
                    onDismiss={() => feedbackState.setState(now => (now.notice === notice ? {notice: null} : now))}
                    wrapperStyle={sheetId ? styles.overSheet : styles.notice}
                    style={styles.bar}
                    action={action && {label: action.label, onPress: onNewTap(() => attempt(action.onPress))}}>
                    {notice.message}
                </Snackbar>
            )}
            {question && (
                <Sheet padded title={question.title} onClose={() => question.answer(false)}>
                    {!!question.message && <Text variant="bodyLarge">{question.message}</Text>}
                    <Buttons
                        actions={[
                            {label: question.yes, onPress: () => question.answer(true)},
                            {label: question.no ?? t('common.cancel'), onPress: () => question.answer(false)},
                        ]}
                    />
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    overSheet: {top: 40, bottom: undefined, alignItems: 'center'},
    // It floats above a form's Save button.
    notice: {bottom: 68, alignItems: 'center'},
    bar: {width: '94%', maxWidth: 560},
});
