import {StyleSheet, View} from 'react-native';
import {Buttons} from '../../../components/Buttons';
import {confirm} from '../../../components/feedback';
import {Hint} from '../../../components/Hint';
import {Section} from '../../../components/Section';
import {Visit} from '../../../entities/Visit';
import {t} from '../../../locales';
import {formatInstant, joinDetails} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import {updateRecord} from '../../../services/database';
import type {Recorder} from '../../../services/farm/recorder';
import type {VisitFile} from '../../../services/farm/visitFile';
import {Ink} from './SignaturePad';

export function Signature({
    file: {visit},
    recorder,
    isEditable,
}: {
    file: VisitFile;
    recorder: Recorder;
    isEditable: boolean;
}) {
    const {go} = useNavigator();
    const {id, signature} = visit;

    async function start() {
        await recorder.settle();
        go('Visits/Sign', {id});
    }
    // No undo here: it could put the signature back under a record that has changed since.
    async function remove() {
        const yes = t('farm.signature.remove');
        if (await confirm({title: yes, message: t('farm.signature.removeHint'), yes: t('common.remove')})) {
            await updateRecord(Visit, id, {signature: null});
        }
    }

    return (
        <Section title={t('farm.signature.title')}>
            {signature ? (
                <View style={styles.signed}>
                    <Ink strokes={signature.strokes} />
                </View>
            ) : null}
            <Hint>
                {signature
                    ? joinDetails(signature.name, formatInstant(signature.time, visit.zone))
                    : t('farm.signature.optional')}
            </Hint>
            {isEditable && (
                <Buttons
                    quiet
                    actions={[
                        signature
                            ? {label: t('farm.signature.remove'), destructive: true, onPress: remove}
                            : {label: t('farm.signature.collect'), icon: 'draw', onPress: start},
                    ]}
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({signed: {maxWidth: 280}});
