/** Writes the app's API types and validation limits from the server's OpenAPI file. */
import { readFile, writeFile } from 'node:fs/promises'

import openapiTypeScript, { astToString } from 'openapi-typescript'
import { parse } from 'yaml'

interface Schema {
    allOf?: Schema[]
    properties?: Record<string, Schema>
    [keyword: string]: unknown
}

const LIMIT_KEYWORDS = ['minimum', 'maximum', 'minLength', 'maxLength', 'maxItems']
const HEADER = '// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.\n\n'

/** Returns the limit keywords of `schema`, with those of its properties nested by name. */
function collectLimits(schema: Schema): Record<string, unknown> {
    const ownLimits = Object.entries(schema).filter(([key]) => LIMIT_KEYWORDS.includes(key))
    return Object.assign(
        Object.fromEntries(ownLimits),
        collectNamedLimits(schema.properties ?? {}),
        ...(schema.allOf ?? []).map(collectLimits),
    )
}

function collectNamedLimits(schemas: Record<string, Schema>): Record<string, unknown> {
    return Object.fromEntries(
        Object.entries(schemas)
            .map(([name, schema]) => [name, collectLimits(schema)] as const)
            .filter(([, limits]) => Object.keys(limits).length > 0),
    )
}

const openApiUrl = new URL('../server/api/openapi.yaml', import.meta.url)
const types = astToString(await openapiTypeScript(openApiUrl))
const limits = collectNamedLimits(parse(await readFile(openApiUrl, 'utf8')).components.schemas)

await writeFile(new URL('../src/types/api.generated.ts', import.meta.url), HEADER + types)
await writeFile(
    new URL('../src/domain/limits.generated.ts', import.meta.url),
    `${HEADER}export const LIMITS = ${JSON.stringify(limits, null, 4)} as const\n`,
)
