import {Mutex} from 'async-mutex';
import {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import {parse} from '../../entities/core/parse';
import {Visit} from '../../entities/Visit';
import {type Problem, Refusal} from '../../rules/refusal';
import {updateRecord} from '../database';
import {draftOf} from '../drafts';
import {beginWork} from '../unsavedWork';

type FieldRecord = Pick<Visit, 'observations' | 'recommendations' | 'notes' | 'internalNotes'>;

interface RecorderState {
    /** What the user has typed, unreadable values included. It is shown over the stored record. */
    typed: Partial<FieldRecord>;
    problems: Problem[];
    isSaving: boolean;
    /** Why the last save failed. What it held is tried again with the next. */
    error: unknown;
}

const SAVE_EVERY_MS = 700;

function problemsIn(typed: Partial<FieldRecord>): Problem[] {
    try {
        parse(z.object(Object.fromEntries(Object.keys(typed).map(field => [field, Visit.fields[field]]))), typed);
        return [];
    } catch (error) {
        return (error as Refusal).problems;
    }
}

/** Leaves out a number that cannot be read and cuts a text at its limit, so that one bad field holds nothing back. */
function savable(value: unknown, path: string, problems: Problem[]): unknown {
    const problem = problems.find(found => found.path === path);
    if (problem) {
        return typeof value === 'number' ? null : (value as string | unknown[]).slice(0, Number(problem.params?.limit));
    }
    const inside = (part: unknown, key: string | number) => savable(part, path ? `${path}.${key}` : `${key}`, problems);
    if (typeof value !== 'object' || value === null) {
        return value;
    }
    return Array.isArray(value)
        ? value.map(inside)
        : Object.fromEntries(Object.entries(value).map(([key, part]) => [key, inside(part, key)]));
}

/**
 * Saves a visit's record as it is typed. Only the parts that were touched are written. Between a keystroke and its save,
 * a draft holds them, so that a kill or a failed write loses nothing.
 */
export function createRecorder(visitId: string) {
    const state = createStore<RecorderState>(() => ({typed: {}, problems: [], isSaving: false, error: null}));
    const saving = new Mutex();
    let unsaved: Partial<FieldRecord> = {};
    const draft = draftOf<FieldRecord>(`visitRecord/${visitId}`);
    let beingSaved: Partial<FieldRecord> = {};
    let endWork: (() => void) | undefined;
    let savedAt = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    // The save that follows reports a full disk.
    const keepDraft = (kept: Partial<FieldRecord>) =>
        (Object.keys(kept).length > 0 ? draft?.write(kept) : draft?.clear())?.catch(() => {});

    /** Never rejects: a failure shows in the state. */
    const save = () =>
        saving.runExclusive(async () => {
            clearTimeout(timer);
            timer = undefined;
            const changes = (beingSaved = unsaved);
            unsaved = {};
            try {
                if (Object.keys(changes).length > 0) {
                    const valid = savable(changes, '', problemsIn(changes)) as FieldRecord;
                    savedAt = (await updateRecord(Visit, visitId, valid)).updatedAt;
                    await keepDraft(unsaved);
                }
                state.setState({error: null, isSaving: timer !== undefined});
            } catch (error) {
                unsaved = {...changes, ...unsaved};
                if (error instanceof Refusal) {
                    // It would be refused again at every opening.
                    await keepDraft({});
                }
                state.setState({error, isSaving: false});
            }
            beingSaved = {};
            if (timer === undefined) {
                endWork?.();
                endWork = undefined;
            }
        });

    function change(changes: Partial<FieldRecord>): void {
        const typed = {...state.getState().typed, ...changes};
        unsaved = {...unsaved, ...changes};
        timer ??= setTimeout(save, SAVE_EVERY_MS);
        endWork ??= beginWork();
        void keepDraft({...beingSaved, ...unsaved});
        state.setState({typed, problems: problemsIn(typed), isSaving: true});
    }

    return {
        state,
        save,
        change,
        /** Takes up what was typed here and never reached the database. */
        async resume(): Promise<void> {
            const kept = await draft?.read();
            if (kept) {
                change({...kept, ...state.getState().typed});
            }
        },
        /** Once another screen or device has changed the visit, what was typed and saved here gives way to it. */
        follow: (updatedAt: number) =>
            saving.runExclusive(() => {
                const {typed, problems} = state.getState();
                const isPending = (field: string) =>
                    field in unsaved || problems.some(({path}) => path.startsWith(field));
                if (updatedAt > savedAt) {
                    state.setState({
                        typed: Object.fromEntries(Object.entries(typed).filter(([field]) => isPending(field))),
                    });
                }
            }),
        /** For the steps that must see the whole record: check-out, signing and the report. */
        async settle(): Promise<void> {
            await save();
            const {error, problems} = state.getState();
            if (error || problems.length > 0) {
                throw error ?? new Refusal([{path: '', key: 'farm.errors.fixRecord'}]);
            }
        },
    };
}

export type Recorder = ReturnType<typeof createRecorder>;
