import {Mutex} from 'async-mutex';
import {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import {Attachment} from '../../../entities/Attachment';
import {parse} from '../../../entities/core/parse';
import {Visit} from '../../../entities/Visit';
import {type Problem, Refusal} from '../../../rules/refusal';
import {db, sql, updateRecord} from '../../database';
import {draftOf} from '../../drafts';
import {beginWork} from '../../drafts/unsavedWork';
import {isBlankObservation, isBlankRecommendation} from './blankParts';

type FieldRecord = Pick<Visit, 'observations' | 'recommendations' | 'notes' | 'internalNotes'>;

interface RecorderState {
    /** What the user has typed, unreadable values included. It is shown over the stored record. */
    typed: Partial<FieldRecord>;
    problems: Problem[];
    isSaving: boolean;
    /** Why the last save failed. What it held is tried again with the next. */
    error: unknown;
}

/** A figure that could not be saved. Its name is its part's id and its field. JSON writes NaN as null. */
type Figure = {name: string; text: string; value: number | null};
type Draft = FieldRecord & {figures: Figure[]};

const LISTS = ['observations', 'recommendations'] as const;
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

function figuresLeftOut({typed, problems}: RecorderState, texts: Map<string, string>): Figure[] {
    return problems.flatMap(({path}) => {
        const [list, index, field] = path.split('.') as [(typeof LISTS)[number], string, string];
        const part: Record<string, unknown> | undefined = typed[list]?.[Number(index)];
        const name = `${part?.id}.${field}`;
        const text = texts.get(name);
        return text === undefined ? [] : [{name, text, value: part?.[field] as number}];
    });
}

/** The lists that hold these figures, with each put back unless its field has been filled since. */
function withFigures(record: FieldRecord, figures: Figure[]): Partial<FieldRecord> {
    const lists: Partial<FieldRecord> = {};
    for (const {name, value} of figures) {
        const [id, field] = name.split('.');
        for (const list of LISTS) {
            const parts: Record<string, unknown>[] = lists[list] ?? record[list];
            const part = parts.find(one => one.id === id && [null, value].includes(one[field] as number));
            if (part) {
                Object.assign(lists, {
                    [list]: parts.map(one => (one === part ? {...part, [field]: value ?? NaN} : one)),
                });
            }
        }
    }
    return lists;
}

/**
 * Saves a visit's record as it is typed. Only the parts that were touched are written. Between a keystroke and its save,
 * a draft holds them, so that a kill or a failed write loses nothing.
 */
export function createRecorder(visitId: string) {
    const state = createStore<RecorderState>(() => ({typed: {}, problems: [], isSaving: false, error: null}));
    const saving = new Mutex();
    let unsaved: Partial<FieldRecord> = {};
    const draft = draftOf<Draft>(`visitRecord/${visitId}`);
    const texts = new Map<string, string>();
    let beingSaved: Partial<FieldRecord> = {};
    let endWork: (() => void) | undefined;
    let savedAt = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    // The save that follows reports a full disk.
    function keepDraft(kept: Partial<FieldRecord>) {
        const figures = figuresLeftOut(state.getState(), texts);
        const isEmpty = Object.keys(kept).length + figures.length === 0;
        return (isEmpty ? draft?.clear() : draft?.write({...kept, figures}))?.catch(() => {});
    }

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
        state.setState({typed, problems: problemsIn(typed), isSaving: true});
        void keepDraft({...beingSaved, ...unsaved});
    }

    async function saveWhole(): Promise<void> {
        await save();
        const {error, problems} = state.getState();
        if (error || problems.length > 0) {
            throw error ?? new Refusal([{path: '', key: 'visits.record.errors.fixRecord'}]);
        }
    }

    async function dropBlankParts(): Promise<void> {
        const visit = await db.require(Visit, visitId);
        const attachments = await db.find(Attachment, sql`customerId = ${visit.customerId} AND recordId = ${visitId}`);
        const filled = {
            observations: visit.observations.filter(seen => !isBlankObservation(seen, visit.observations, attachments)),
            recommendations: visit.recommendations.filter(advice => !isBlankRecommendation(advice)),
        };
        for (const list of LISTS) {
            if (filled[list].length < visit[list].length) {
                change({[list]: filled[list]});
            }
        }
        await saveWhole();
    }

    return {
        state,
        save,
        change,
        /** Each figure as it was typed, by its part's id and its field. */
        texts,
        /** Takes up what was typed here and never reached the database. Figures come back only where they can be corrected. */
        async resume(canCorrect: boolean): Promise<void> {
            const {figures = [], ...kept} = (await draft?.read()) ?? {};
            const stored = canCorrect && figures.length > 0 && (await db.require(Visit, visitId));
            const restored = {...kept, ...(stored && withFigures({...stored, ...kept}, figures))};
            figures.forEach(({name, text}) => texts.set(name, texts.get(name) ?? text));
            if (Object.keys(restored).length > 0) {
                change({...restored, ...state.getState().typed});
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
        async settle(canCorrect: boolean): Promise<void> {
            await saveWhole();
            await (canCorrect && dropBlankParts());
        },
    };
}

export type Recorder = ReturnType<typeof createRecorder>;
