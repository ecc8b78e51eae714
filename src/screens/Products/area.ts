import {defineArea} from '../../navigation/area';

declare module '../../navigation/routes' {
    interface Routes {
        'Products/List': NoParams;
        'Products/Form': {id?: string};
        'Products/Import': NoParams;
    }
}

export const productsArea = defineArea({
    tab: 'More',
    screens: {
        'Products/List': () => import('./List'),
        'Products/Form': () => import('./Form'),
        'Products/Import': () => import('./Import'),
    },
    only: {'Products/Form': ['admin'], 'Products/Import': ['admin']},
    menu: [
        {
            route: 'Products/List',
            title: 'products.title',
            icon: 'package-variant-closed',
            group: 'catalogues',
            order: 1,
        },
    ],
});
