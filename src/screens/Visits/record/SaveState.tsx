import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {Banner} from '../../../components/detail/Banner';
import {Hint} from '../../../components/text/Hint';
import {explain, t} from '../../../locales';
import type {Recorder} from '../../../services/visits/record/recorder';
import {layout} from '../../../styles/layout';

/** Says whether what was typed is safe, beside the visit's main button. */
export function SaveState({recorder, children}: {recorder: Recorder; children: ReactNode}) {
    const {typed, problems, isSaving, error} = useStore(recorder.state);
    const hasTyped = Object.keys(typed).length > 0;
    const state = problems.length > 0 ? 'checkFields' : isSaving ? 'saving' : hasTyped ? 'saved' : 'automatic';
    return (
        <>
            {!!error && (
                <Banner tone="bad" action={{label: t('common.retry'), onPress: recorder.save}}>
                    {explain(error)}
                </Banner>
            )}
            <View style={layout.row}>
                <Hint style={layout.fill}>{error ? '' : t(`visits.record.saveState.${state}`)}</Hint>
                {children}
            </View>
        </>
    );
}
