import {type ComponentType, createContext} from 'react';
import {createStore} from 'zustand/vanilla';
import {explain, t} from '../../locales';

/** Something the user can do: a button, a top-bar icon or a line of an action sheet. What it throws is shown. */
export interface Action {
    label: string;
    icon?: string;
    onPress(): unknown;
    disabled?: boolean;
    destructive?: boolean;
}

/** Lets a list of actions hold conditions, such as `mayEdit && {…}`. */
export type Actions = (Action | false | null | undefined)[];

export const givenActions = (actions: Actions = []) => actions.filter(action => !!action);

interface Question {
    title: string;
    message?: string;
    yes: string;
    no?: string;
}

export const feedbackState = createStore<{
    notice: {message: string; action?: Action; shownAt: number; sheetId?: string} | null;
    question: (Question & {answer(isYes: boolean): void; sheetId?: string}) | null;
    /** When the last question was answered. */
    answeredAt: number;
    /** The open sheets, the front one last. */
    sheetIds: string[];
}>(() => ({notice: null, question: null, answeredAt: 0, sheetIds: []}));

/** Feedback shows in the sheet that was in front: it would hide a notice, and iOS opens no modal beside another. */
export const SheetFeedbackContext = createContext<ComponentType<{sheetId: string}> | null>(null);

const frontSheetId = () => feedbackState.getState().sheetIds.slice(-1)[0];

export function notify(message: string, action?: Action): void {
    feedbackState.setState({notice: {message, action, shownAt: Date.now(), sheetId: frontSheetId()}});
}

export function notifyWithUndo(message: string, undo: () => unknown): void {
    notify(message, {label: t('common.undo'), onPress: undo});
}

export function report(error: unknown): void {
    notify(explain(error));
}

/** Runs what the user asked for, and tells them if it is refused or fails. */
export async function attempt<Result>(work: () => Result): Promise<Awaited<Result> | undefined> {
    try {
        return await work();
    } catch (error) {
        report(error);
    }
}

export const dismissQuestion = () => feedbackState.getState().question?.answer(false);

/** The answer is no if the user leaves the screen, or another question takes its place. */
export function confirm(question: Question): Promise<boolean> {
    dismissQuestion();
    return new Promise(resolve => {
        const answer = (isYes: boolean) => {
            feedbackState.setState({question: null, answeredAt: Date.now()});
            resolve(isYes);
        };
        feedbackState.setState({question: {...question, answer, sheetId: frontSheetId()}});
    });
}
