import {StyleSheet, View} from 'react-native';
import {Buttons} from '../../../components/controls/Buttons';
import {confirm} from '../../../components/overlays/feedback';
import {Hint} from '../../../components/text/Hint';
import {Section} from '../../../components/detail/Section';
import {Visit} from '../../../entities/Visit';
import {t} from '../../../locales';
import {formatInstant, joinDetails} from '../../../locales/format';
import {useNavigator} from '../../../navigation/context';
import {updateRecord} from '../../../services/database';
import type {VisitFile} from '../../../services/visits/record/visitFile';
import {Ink} from './SignaturePad';

export function Signature({
    file: {visit},
    settle,
    isEditable,
}: {
    file: VisitFile;
    settle(): Promise<void>;
    isEditable: boolean;
}) {
    const {go} = useNavigator();
    const {id, signature} = visit;

    async function start() {
        await settle();
        go('Visits/Sign', {id});
    }
    // No undo here: it could put the signature back under a record that has changed since.
    async function remove() {
        const yes = t('visits.record.signature.remove');
        if (await confirm({title: yes, message: t('visits.record.signature.removeHint'), yes: t('common.remove')})) {
            await updateRecord(Visit, id, {signature: null});
        }
    }

    return (
        <Section title={t('visits.record.signature.title')}>
            {signature ? (
                <View style={styles.signed}>
                    <Ink strokes={signature.strokes} />
                </View>
            ) : null}
            <Hint>
                {signature
                    ? joinDetails(signature.name, formatInstant(signature.time, visit.zone))
                    : t('visits.record.signature.optional')}
            </Hint>
            {isEditable && (
                <Buttons
                    quiet
                    actions={[
                        signature
                            ? {label: t('visits.record.signature.remove'), destructive: true, onPress: remove}
                            : {label: t('visits.record.signature.collect'), icon: 'draw', onPress: start},
                    ]}
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({signed: {maxWidth: 280}});
