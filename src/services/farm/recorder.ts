import {Mutex} from 'async-mutex';
import {createStore} from 'zustand/vanilla';
import {parse} from '../../entities/core/parse';
import {Visit} from '../../entities/Visit';
import {type Problem, Refusal} from '../../rules/refusal';
import {z} from 'zod';
import {updateRecord} from '../database';

export type FieldRecord = Pick<Visit, 'observations' | 'recommendations' | 'notes' | 'internalNotes'>;

export interface RecorderState {
    /** What the user has typed since the screen opened, unreadable values included. */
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

/** Saves a visit's record as it is typed. Only the parts that were touched are written. */
export function createRecorder(visitId: string) {
    const state = createStore<RecorderState>(() => ({typed: {}, problems: [], isSaving: false, error: null}));
    const saving = new Mutex();
    let unsaved: Partial<FieldRecord> = {};
    let timer: ReturnType<typeof setTimeout> | undefined;

    /** Never rejects: a failure shows in the state. */
    const save = () =>
        saving.runExclusive(async () => {
            clearTimeout(timer);
            timer = undefined;
            const changes = unsaved;
            unsaved = {};
            try {
                if (Object.keys(changes).length > 0) {
                    await updateRecord(Visit, visitId, savable(changes, '', problemsIn(changes)) as FieldRecord);
                }
                state.setState({error: null, isSaving: timer !== undefined});
            } catch (error) {
                unsaved = {...changes, ...unsaved};
                state.setState({error, isSaving: false});
            }
        });

    return {
        state,
        save,
        change(changes: Partial<FieldRecord>): void {
            const typed = {...state.getState().typed, ...changes};
            unsaved = {...unsaved, ...changes};
            timer ??= setTimeout(save, SAVE_EVERY_MS);
            state.setState({typed, problems: problemsIn(typed), isSaving: true});
        },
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
