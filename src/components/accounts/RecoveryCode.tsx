import {StyleSheet} from 'react-native';
import {t} from '../../locales';
import {noteCodeWrittenDown} from '../../services/accounts/credentials';
import {type Admission, enterAs} from '../../services/accounts/signIn';
import {Banner} from '../detail/Banner';
import {Buttons} from '../controls/Buttons';
import {Screen} from '../page/Screen';
import {Section} from '../detail/Section';
import {Text} from '../text/Text';

export function CodeText({children}: {children: string}) {
    return (
        <Text variant="headlineMedium" selectable testID="code" style={styles.code}>
            {children}
        </Text>
    );
}

/** The screen that shows a recovery code. Once it is written down, it signs its owner in unless told otherwise. */
export function RecoveryCode({
    account,
    recoveryCode,
    onKept = () => enterAs(account),
}: Admission & {onKept?(): unknown}) {
    return (
        <Screen title={t('accounts.recoveryTitle')}>
            <Section>
                <CodeText>{recoveryCode ?? ''}</CodeText>
                <Banner tone="warning">{t('accounts.recoveryHint')}</Banner>
                <Buttons
                    centred
                    actions={[
                        {label: t('accounts.recoveryKept'), onPress: () => noteCodeWrittenDown(account).then(onKept)},
                    ]}
                />
            </Section>
        </Screen>
    );
}

const styles = StyleSheet.create({
    code: {textAlign: 'center', fontWeight: '700', letterSpacing: 2, paddingVertical: 12},
});
