module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        // TypeORM and zod use syntax that the preset leaves alone.
        '@babel/plugin-transform-class-static-block',
        '@babel/plugin-transform-export-namespace-from',
        // Must come last.
        'react-native-worklets/plugin',
    ],
};
