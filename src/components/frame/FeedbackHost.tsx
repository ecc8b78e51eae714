import {StyleSheet, View} from 'react-native';
import {Snackbar, Text} from 'react-native-paper';
import {useStore} from 'zustand';
import {t} from '../../locales';
import {layout} from '../../styles/layout';
import {Buttons} from '../Buttons';
import {attempt, feedbackState} from '../feedback';
import {Sheet} from '../Sheet';

const [BRIEF_MS, WITH_ACTION_MS] = [4000, 10_000];

export function FeedbackHost() {
    const {notice, question} = useStore(feedbackState);
    const action = notice?.action;

    return (
        <>
            {notice && (
                <Snackbar
                    key={notice.shownAt}
                    visible
                    duration={action || notice.message.length > 60 ? WITH_ACTION_MS : BRIEF_MS}
                    onDismiss={() => feedbackState.setState(now => (now.notice === notice ? {notice: null} : now))}
                    wrapperStyle={styles.notice}
                    style={styles.bar}
                    action={action && {label: action.label, onPress: () => void attempt(action.onPress)}}>
                    {notice.message}
                </Snackbar>
            )}
            {question && (
                <Sheet title={question.title} onClose={() => question.answer(false)}>
                    <View style={layout.padded}>
                        {!!question.message && <Text variant="bodyLarge">{question.message}</Text>}
                        <Buttons
                            actions={[
                                {label: question.yes, onPress: () => question.answer(true)},
                                {label: question.no ?? t('common.cancel'), onPress: () => question.answer(false)},
                            ]}
                        />
                    </View>
                </Sheet>
            )}
        </>
    );
}

// It floats above a form's Save button.
const styles = StyleSheet.create({notice: {bottom: 68, alignItems: 'center'}, bar: {width: '94%', maxWidth: 560}});
