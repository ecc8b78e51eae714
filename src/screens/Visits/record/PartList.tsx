import {type ReactNode, useContext, useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {Buttons} from '../../../components/controls/Buttons';
import {addAction} from '../../../components/controls/commonActions';
import {notifyWithUndo} from '../../../components/overlays/feedback';
import type {RowProps} from '../../../components/lists/Row';
import {Section} from '../../../components/detail/Section';
import {RevealContext} from '../../../hooks/useScrollArea';
import {describeProblem, t} from '../../../locales';
import type {Problem} from '../../../rules/refusal';
import {layout} from '../../../styles/layout';

export interface EditorProps<Part> {
    part: Part;
    onChange(changes: Partial<Part>): void;
    errorOf(field: keyof Part & string): string | undefined;
}

interface Props<Part> {
    field: 'observations' | 'recommendations';
    parts: Part[];
    problems: Problem[];
    /** Without it the list only shows. */
    onChange?(parts: Part[]): void;
    create(): Part;
    /** A part that was added and left like this is dropped again. */
    isBlank(part: Part): boolean;
    row(part: Part, props: Pick<RowProps, 'onPress' | 'selected'>): ReactNode;
    /** `addNext` closes this part and opens a new one, as `adjust` leaves it. */
    editor(props: EditorProps<Part>, addNext: (adjust: (blank: Part) => Part) => void): ReactNode;
}

/** A visit's observations or recommendations as rows, of which one at a time opens in place to be edited. */
export function PartList<Part extends {id: string}>({
    field,
    parts,
    problems,
    onChange,
    create,
    isBlank,
    row,
    editor,
}: Props<Part>) {
    const [openId, setOpenId] = useState<string | null>(null);
    // An undo can come after further edits.
    const latest = useRef(parts);
    latest.current = parts;
    // An editor is taller than a phone, so the next one would otherwise open with its start out of view.
    const reveal = useContext(RevealContext);
    const opened = useRef<View>(null);
    useEffect(() => void (opened.current && reveal([opened.current], 0)), [openId, reveal]);

    function open(id: string | null, added: Part[] = []) {
        const kept = parts.filter(part => part.id !== openId || !isBlank(part));
        if (added.length > 0 || kept.length < parts.length) {
            onChange?.([...kept, ...added]);
        }
        setOpenId(id);
    }
    function add(adjust = (blank: Part) => blank) {
        const part = adjust(create());
        open(part.id, [part]);
    }
    function remove(part: Part, index: number) {
        onChange?.(parts.filter(other => other !== part));
        notifyWithUndo(t('visits.record.removed'), () =>
            onChange?.([...latest.current.slice(0, index), part, ...latest.current.slice(index)]),
        );
    }

    return (
        <Section
            rows
            title={t(`visits.record.${field}`)}
            emptyText={parts.length === 0 && t(`visits.record.empty.${field}`)}
            actions={[onChange && addAction(t(`visits.record.add.${field}`), () => add())]}>
            {parts.map((part, index) => {
                const itsProblems = problems.filter(({path}) => path.startsWith(`${field}.${index}.`));
                const isOpen = !!onChange && (part.id === openId || itsProblems.length > 0);
                return (
                    <View key={part.id} ref={part.id === openId ? opened : undefined} collapsable={false}>
                        {row(part, {selected: isOpen, onPress: onChange && (() => open(isOpen ? null : part.id))})}
                        {isOpen && (
                            <View style={layout.padded}>
                                {editor(
                                    {
                                        part,
                                        onChange: changes =>
                                            onChange(
                                                parts.map(other => (other === part ? {...part, ...changes} : other)),
                                            ),
                                        errorOf: name =>
                                            itsProblems
                                                .filter(({path}) => path.endsWith(`.${name}`))
                                                .map(describeProblem)[0],
                                    },
                                    add,
                                )}
                                <Buttons
                                    quiet
                                    actions={[
                                        addAction(t(`visits.record.another.${field}`), () => add()),
                                        {label: t('common.done'), icon: 'check', onPress: () => open(null)},
                                        {
                                            label: t('common.remove'),
                                            destructive: true,
                                            onPress: () => remove(part, index),
                                        },
                                    ]}
                                />
                            </View>
                        )}
                    </View>
                );
            })}
        </Section>
    );
}
