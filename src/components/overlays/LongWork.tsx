import {type ReactNode, useState} from 'react';
import {t} from '../../locales';
import {beginWork} from '../../services/drafts/unsavedWork';
import {Buttons} from '../controls/Buttons';
import {Meter} from '../charts/Meter';
import {feedbackState} from './feedback';
import {DOUBLE_TAP_MS, Sheet} from './Sheet';

/** Await it between steps with the fraction done. It lets the screen draw, and throws if the user cancelled. */
export type OnProgress = (fraction: number) => Promise<void>;

type RunLongWork = <Result>(
    title: string,
    work: (onProgress: OnProgress) => Promise<Result>,
) => Promise<Result | undefined>;

const DRAW_EVERY_MS = 50;
const CANCELLED = new Error('Cancelled');

/** Long work with a progress bar and a Cancel button. Render the node; `run` gives undefined when cancelled. */
export function useLongWork(): [run: RunLongWork, progress: ReactNode] {
    const [state, setState] = useState<{title: string; fraction: number; cancel(): void} | null>(null);

    const run: RunLongWork = async (title, work) => {
        let isCancelled = false;
        let drawnAt = 0;
        // The second half of a double tap on a question's "yes" would land on Cancel, or on the tab beneath.
        const guardMs = () => {
            const elapsed = Date.now() - feedbackState.getState().answeredAt;
            return elapsed < 0 ? 0 : Math.max(0, DOUBLE_TAP_MS - elapsed);
        };
        const cancel = () => void (isCancelled ||= guardMs() === 0);
        const onProgress: OnProgress = async fraction => {
            if (Date.now() - drawnAt >= DRAW_EVERY_MS) {
                setState({title, fraction, cancel});
                await new Promise(resume => setTimeout(resume));
                drawnAt = Date.now();
            }
            if (isCancelled) {
                throw CANCELLED;
            }
        };
        const endWork = beginWork();
        try {
            await onProgress(0);
            return await work(onProgress);
        } catch (error) {
            if (error !== CANCELLED) {
                throw error;
            }
        } finally {
            if (guardMs() > 0) {
                await new Promise(resume => setTimeout(resume, guardMs()));
            }
            setState(null);
            endWork();
        }
    };

    const progress = state && (
        <Sheet padded title={state.title} onClose={state.cancel}>
            <Meter label={state.title} fraction={state.fraction} />
            <Buttons quiet actions={[{label: t('common.cancel'), onPress: state.cancel}]} />
        </Sheet>
    );
    return [run, progress];
}
