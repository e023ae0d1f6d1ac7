package: api
output: api.gen.go
generate:
    models: true
    gin-server: true
compatibility:
    always-prefix-enum-values: true
output-options:
    name-normalizer: ToCamelCaseWithInitialisms
    skip-prune: true
    # internal/validation checks these formats and rewrites them in the canonical form that the database stores.
    # time.Time would also drop the trailing zeros that let timestamps compare as strings.
    type-mapping:
        string:
            formats:
                uuid: { type: string }
                date: { type: string }
                date-time: { type: string }
