module.exports = {
    tabWidth: 4,
    printWidth: 120,
    singleQuote: true,
    bracketSpacing: false,
    bracketSameLine: true,
    trailingComma: 'all',
    arrowParens: 'avoid',
};
