module.exports = {
    arrowParens: 'avoid',
    printWidth: 100,
    semi: false,
    singleQuote: true,
    tabWidth: 4,
    trailingComma: 'all',
}
