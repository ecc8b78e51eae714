import {QueryClientProvider} from '@tanstack/react-query';
import {act, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Text} from 'react-native';
import {openEmptyWorkspace} from '../../testing/workspace';
import {Organization} from '../entities';
import {formatArea} from '../locales/measures';
import {registerAreas} from '../navigation/area';
import {PlaceContext, usePlace} from '../navigation/context';
import {today} from '../services/session/clock';
import {updateRecord} from '../services/database';
import {currentSession, endSession} from '../services/session';
import {useFreshPlace} from '../components/frame/useFreshPlace';
import {Parts} from '../components/page/Parts';
import {queryClient, refreshReads, usePages, useRead, useReadToEdit} from './useRead';

const PLACE = {route: 'Home/Hub', params: {}, back: jest.fn(), replace: jest.fn()};

queryClient.setDefaultOptions({queries: {...queryClient.getDefaultOptions().queries, gcTime: Infinity}});
afterEach(() => {
    jest.restoreAllMocks();
    queryClient.clear();
});

function Frame({isFocused, children}) {
    return (
        <QueryClientProvider client={queryClient}>
            <PlaceContext value={useFreshPlace(PLACE, isFocused)}>{children}</PlaceContext>
        </QueryClientProvider>
    );
}

const pause = () => act(() => new Promise(resume => setTimeout(resume, 20)));
const setClock = time => jest.spyOn(Date, 'now').mockReturnValue(new Date(time).getTime());

/** Shows a screen, and gives the way to put it behind another and back in front. */
async function show(content) {
    render(<Frame isFocused>{content}</Frame>);
    await pause();
    return isFocused => {
        screen.rerender(<Frame isFocused={isFocused}>{content}</Frame>);
        return pause();
    };
}

/** A table whose reads see it as it was when they began, and end only when they are let. */
function slowTable(rows) {
    const waiting = [];
    const table = {
        rows,
        read(_, {offset = 0, limit = 1} = {}) {
            const found = table.rows.slice(offset, offset + limit);
            return new Promise(resolve => waiting.push(() => resolve(found)));
        },
        async change(next) {
            table.rows = next;
            void refreshReads();
            await pause();
        },
        async answerAll() {
            while (waiting.length > 0) {
                waiting.shift()();
                await pause();
            }
        },
    };
    return table;
}

describe('a change that lands in the middle of a read', () => {
    test('shows on a screen that was just opening', async () => {
        const table = slowTable(['old']);
        const Detail = () => <Text>{useRead(table.read, null).data?.[0]}</Text>;
        await show(<Detail />);
        await table.change(['new']);
        await table.answerAll();
        expect(screen.toJSON().children).toEqual(['new']);
    });

    test('shows on a list that was behind, once it is back', async () => {
        const table = slowTable(['first']);
        const List = () => <Text>{usePages(table.read, null).data?.[0]}</Text>;
        const setFocused = await show(<List />);
        await table.answerAll();
        await table.change(['second']);
        await setFocused(false);
        await table.change(['third']);
        await table.answerAll();
        await setFocused(true);
        await table.answerAll();
        expect(screen.toJSON().children).toEqual(['third']);
    });

    test.each(['before', 'after'])('%s the end of a list is reached does not lose the next page', async order => {
        const rows = Array.from({length: 100}, (_, index) => index);
        const table = slowTable(rows);
        let pages;
        const List = () => <Text>{String((pages = usePages(table.read, null)).data?.length)}</Text>;
        await show(<List />);
        await table.answerAll();
        await (order === 'before' && table.change(rows));
        pages.loadMore();
        await (order === 'after' && table.change(rows));
        await table.answerAll();
        expect(screen.toJSON().children).toEqual(['60']);
    });
});

test.each(['new', 'old'])('a form opened right after a change waits for the %s value, then stays open', async value => {
    const table = slowTable(['old']);
    const Fields = ({rows}) => <Text>{`${useState(rows)[0]}`}</Text>;
    function Form() {
        const {data} = useReadToEdit(table.read, null);
        return data ? <Fields rows={data} /> : <Text>loading</Text>;
    }
    const Detail = ({children}) => useRead(table.read, null) && children;
    await show(<Detail />);
    await table.answerAll();
    await table.change([value]);
    screen.rerender(
        <Frame isFocused>
            <Detail>
                <Form />
            </Detail>
        </Frame>,
    );
    expect(screen.toJSON().children).toEqual(['loading']);
    await table.answerAll();
    expect(screen.toJSON().children).toEqual([value]);
    await table.change(['newer']);
    expect(screen.toJSON().children).toEqual([value]);
    await table.answerAll();
});

describe('a screen that returns to the front with nothing saved', () => {
    function Clock() {
        usePlace();
        return <Text>{`${today()} ${new Date(Date.now()).getHours()} h`}</Text>;
    }

    test('shows the new day, though it was left only just after midnight', async () => {
        setClock('2027-01-13T23:59:50');
        const setFocused = await show(<Clock />);
        setClock('2027-01-14T00:00:05');
        await setFocused(false);
        await setFocused(true);
        expect(screen.toJSON().children).toEqual(['2027-01-14 0 h']);
    });

    test('is drawn for the hour that it is now', async () => {
        setClock('2027-01-13T08:00');
        const setFocused = await show(<Clock />);
        await setFocused(false);
        setClock('2027-01-13T15:00');
        await setFocused(true);
        expect(screen.toJSON().children).toEqual(['2027-01-13 15 h']);
    });
});

test("an open page's parts follow a change of the organisation's units", async () => {
    await (await openEmptyWorkspace()).actAs('admin');
    const load = async () => ({default: () => <Text>{formatArea(24.2)}</Text>});
    registerAreas([{screens: {}, parts: {home: [{order: 1, load}]}}]);
    await show(<Parts slot="home" props={{}} />);
    await screen.findByText(/^24.2.*ha$/);
    await act(() => updateRecord(Organization, currentSession().organization.id, {areaUnit: 'alqueirePaulista'}));
    await screen.findByText(/^10\b.*alq/);
    screen.unmount();
    await endSession();
});

test.each(['back', 'replace'])('%s waits while its screen is behind another, and then happens once', async exit => {
    let place;
    const Working = () => void (place = usePlace());
    const setInFront = await show(<Working />);
    await setInFront(false);
    place[exit]();
    expect(PLACE[exit]).not.toHaveBeenCalled();
    for (const isInFront of [true, false, true]) {
        await setInFront(isInFront);
    }
    expect(PLACE[exit]).toHaveBeenCalledTimes(1);
});
