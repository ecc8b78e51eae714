import {MD3DarkTheme, MD3LightTheme, useTheme} from 'react-native-paper';

export type Tone = 'neutral' | 'good' | 'info' | 'warning' | 'bad';

export const RADIUS = 12;
export const TOUCH_TARGET = 48;

const tone = (ground: string, ink: string) => ({ground, ink});
const flat = (surface: string, raised: string) => ({
    level0: 'transparent',
    level1: surface,
    level2: surface,
    level3: raised,
    level4: raised,
    level5: raised,
});

export const lightTheme = {
    ...MD3LightTheme,
    roundness: 3,
    colors: {
        ...MD3LightTheme.colors,
        primary: '#1E6434',
        onPrimary: '#FFFFFF',
        primaryContainer: '#D3EDD2',
        onPrimaryContainer: '#06300F',
        secondary: '#4B6349',
        secondaryContainer: '#DAEBD5',
        onSecondaryContainer: '#132A14',
        tertiary: '#8A5100',
        tertiaryContainer: '#FFE3B8',
        onTertiaryContainer: '#3D2300',
        background: '#F4F6F0',
        onBackground: '#171D17',
        surface: '#FFFFFF',
        onSurface: '#171D17',
        surfaceVariant: '#E6EBE1',
        onSurfaceVariant: '#434C42',
        outline: '#6F796D',
        outlineVariant: '#D5DCD0',
        inverseSurface: '#2B322B',
        inverseOnSurface: '#EEF2E9',
        inversePrimary: '#8FD79B',
        backdrop: 'rgba(16, 24, 16, 0.5)',
        elevation: flat('#FFFFFF', '#F4F6F0'),
    },
    tones: {
        neutral: tone('#E6EBE1', '#3A4339'),
        good: tone('#D3EDD2', '#14522A'),
        info: tone('#D9EAF7', '#124A6E'),
        warning: tone('#FFE9BF', '#6B4100'),
        bad: tone('#FCE0DC', '#93201A'),
    },
    /** For crops, agents, days and other categories in charts and on maps. */
    /** From the newest to the oldest. */
    heat: ['#C62828', '#C98A00', '#667085'],
    series: ['#2E7D43', '#C98A00', '#2B72A8', '#B4532A', '#7A5AA6', '#16857F', '#A83E6C', '#667085'],
    /** What lies under a map, kept faint so that routes and fields stand out. */
    terrain: {water: '#9CC8E8', road: '#B0A48C', lane: '#C8C8BA'},
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
    ...MD3DarkTheme,
    roundness: 3,
    colors: {
        ...MD3DarkTheme.colors,
        primary: '#8FD79B',
        onPrimary: '#003914',
        primaryContainer: '#1B4A29',
        onPrimaryContainer: '#C2F0C5',
        secondary: '#B5CCB0',
        secondaryContainer: '#334733',
        onSecondaryContainer: '#D6E9D0',
        tertiary: '#F5BE6E',
        tertiaryContainer: '#573600',
        onTertiaryContainer: '#FFE3B8',
        background: '#101410',
        onBackground: '#E1E5DC',
        surface: '#1A1F1A',
        onSurface: '#E1E5DC',
        surfaceVariant: '#2C342B',
        onSurfaceVariant: '#BFC9BB',
        outline: '#8A9487',
        outlineVariant: '#363F35',
        inverseSurface: '#E1E5DC',
        inverseOnSurface: '#2B322B',
        inversePrimary: '#1E6434',
        backdrop: 'rgba(0, 0, 0, 0.65)',
        elevation: flat('#1A1F1A', '#242B24'),
    },
    tones: {
        neutral: tone('#2C342B', '#CDD6C8'),
        good: tone('#1B4A29', '#B5EBBB'),
        info: tone('#173B54', '#B6DCF8'),
        warning: tone('#4D3300', '#FFD999'),
        bad: tone('#5C1A15', '#FFC4BC'),
    },
    heat: ['#FF7B6E', '#F0BC4A', '#A7AFC0'],
    series: ['#6FC784', '#F0BC4A', '#6FB3E8', '#F0946C', '#B79DE0', '#57C9C1', '#E88AB2', '#A7AFC0'],
    terrain: {water: '#24506F', road: '#6E6857', lane: '#3D443B'},
};

export function useAppTheme(): Theme {
    return useTheme<Theme>();
}
