import type {ComponentProps, ReactNode} from 'react';
import {View} from 'react-native';
import type {Stamp} from '../../entities/core/entity';
import {layout} from '../../styles/layout';
import {Buttons} from '../controls/Buttons';
import type {Actions} from '../overlays/feedback';
import {Figures} from './Figures';
import {Hint} from '../text/Hint';
import {RefusedChanges} from './RefusedChanges';
import {Section} from './Section';
import {Status, type StatusProps, SyncMark} from './Status';
import {Text} from '../text/Text';

interface Props {
    title: string;
    subtitle?: string;
    statuses?: (StatusProps | false | null | undefined)[];
    syncState?: Stamp['syncState'];
    figures?: ComponentProps<typeof Figures>['figures'];
    /** The record's main buttons. */
    actions?: Actions;
    children?: ReactNode;
}

/** The header of a detail page. */
export function Summary({title, subtitle, statuses, syncState, figures, actions, children}: Props) {
    return (
        <Section>
            <View>
                <Text variant="titleLarge" style={layout.strong}>
                    {title}
                </Text>
                {!!subtitle && <Hint>{subtitle}</Hint>}
            </View>
            {!!statuses && (
                <View style={layout.wrap}>
                    {statuses.map(status => !!status && <Status key={status.label} {...status} />)}
                    <SyncMark state={syncState} />
                </View>
            )}
            <RefusedChanges />
            {!!figures && <Figures figures={figures} />}
            {children}
            <Buttons actions={actions} />
        </Section>
    );
}
