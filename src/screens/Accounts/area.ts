import {defineArea} from '../../navigation/area';

declare module '../../navigation/routes' {
    interface Routes {
        'Accounts/Starting': NoParams;
        'Accounts/Welcome': NoParams;
        'Accounts/SignIn': NoParams;
        'Accounts/Register': NoParams;
        'Accounts/Reset': NoParams;
    }
}

export const accountsArea = defineArea({
    tab: 'More',
    screens: {
        'Accounts/Starting': () => import('./Starting'),
        'Accounts/Welcome': () => import('./Welcome'),
        'Accounts/SignIn': () => import('./SignIn'),
        'Accounts/Register': () => import('./Register'),
        'Accounts/Reset': () => import('./Reset'),
    },
    open: ['Accounts/Welcome', 'Accounts/SignIn', 'Accounts/Register', 'Accounts/Reset'],
});
