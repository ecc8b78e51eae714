const missingOnHermes = 'Hermes does not have this.';

/** Each layer of src/ may import only from the layers after it. */
const layers = [
    ['screens'],
    ['components', 'hooks', 'navigation'],
    ['services', 'sample'],
    ['factories', 'device'],
    ['entities'],
    ['rules'],
    ['lib'],
];
const upwardImports = layers.slice(1).map((layer, index) => ({
    target: layer.map(folder => `./src/${folder}`),
    from: layers
        .slice(0, index + 1)
        .flat()
        .map(folder => `./src/${folder}`),
}));

module.exports = {
    root: true,
    extends: ['@react-native', 'prettier'],
    plugins: ['import'],
    ignorePatterns: ['dist', '.cache', 'android', 'ios'],
    env: {es2022: true, node: true},
    settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}}},
    rules: {'no-void': 'off', 'react/no-unstable-nested-components': ['error', {allowAsProps: true}]},
    overrides: [
        {files: ['e2e/**'], env: {browser: true}},
        {files: ['*.mjs', '*.mts'], parser: '@typescript-eslint/parser', parserOptions: {sourceType: 'module'}},
        {
            files: ['src/**', 'server/**'],
            // The exchange commands act as a device, and so use the app's services.
            excludedFiles: ['*.test.*', 'server/exchange/**'],
            rules: {
                '@typescript-eslint/no-explicit-any': 'error',
                'import/no-restricted-paths': [
                    'error',
                    {
                        zones: [
                            ...upwardImports,
                            {target: './server', from: './src', except: ['entities', 'rules', 'lib', 'locales']},
                        ],
                    },
                ],
            },
        },
        {
            files: ['src/**'],
            excludedFiles: ['*.test.*', '*.web.*', '*.node.*', '*.worker.*'],
            rules: {
                'no-restricted-globals': [
                    'error',
                    ...['crypto', 'structuredClone', 'Buffer', 'window', 'document', 'localStorage'].map(name => ({
                        name,
                        message: missingOnHermes,
                    })),
                ],
                'no-restricted-properties': [
                    'error',
                    ...['toSorted', 'toReversed', 'toSpliced', 'formatToParts'].map(property => ({
                        property,
                        message: missingOnHermes,
                    })),
                    ...['Object', 'Map'].map(object => ({object, property: 'groupBy', message: missingOnHermes})),
                    ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
                        property => ({object: 'Intl', property, message: missingOnHermes}),
                    ),
                ],
            },
        },
    ],
};
