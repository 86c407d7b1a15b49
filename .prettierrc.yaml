singleQuote: true
semi: false
printWidth: 120
arrowParens: avoid
quoteProps: consistent
