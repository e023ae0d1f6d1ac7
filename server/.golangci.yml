version: '2'

linters:
    default: standard
    enable:
        - asciicheck
        - bodyclose
        - copyloopvar
        - errorlint
        - godot
        - goprintffuncname
        - misspell
        - nakedret
        - nolintlint
        - sqlclosecheck
        - testifylint
        - unconvert
        - whitespace
    settings:
        misspell:
            locale: US
            # The product's own terms, which the API and the data files also use.
            ignore-rules: [catalogue, labelled]
        staticcheck:
            checks: [all]
    exclusions:
        presets: [std-error-handling]

formatters:
    enable:
        - gofumpt
        - goimports
    settings:
        gofumpt:
            module-path: ripline/server
        goimports:
            local-prefixes: [ripline/server]
