// Jest runs the phone's own files, over stand-ins for their native halves. Everything else runs in Vitest.
const untranspiled = [
    '(jest-)?react-native[^/]*',
    '@react-native[^/]*',
    '@(dr.pogodin|exodus|fontsource|noble|notifee|rnmapbox|sayem314|tmcw)',
    'brotli|dfa|fontkit|image-meta|restructure|unicode-(properties|trie)',
    'betterknown|financial|flatbush|flatqueue|hucre|parsedbf|pbf|polyclip-ts|shpjs|splaytree-ts|uuid',
];

module.exports = {
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/src', '<rootDir>/testing'],
    testMatch: ['**/*.phone.test.{ts,tsx}'],
    testTimeout: 600_000,
    cacheDirectory: '<rootDir>/.cache/jest',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/phone/setup.js'],
    moduleNameMapper: {
        '^but-unzip$': '<rootDir>/testing/phone/empty.js',
        '^shpjs$': '<rootDir>/node_modules/shpjs/lib/index.js',
    },
    transform: {
        '\\.(m?js|tsx?)$': [
            'babel-jest',
            {configFile: `${__dirname}/babel.config.js`, plugins: ['@babel/plugin-transform-dynamic-import']},
        ],
        '\\.(ttf|woff)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
};
