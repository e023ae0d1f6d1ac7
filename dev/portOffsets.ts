/** `npm run dev` uses three consecutive ports, of which the first is the server's. */
export const METRO_PORT_OFFSET = 1
export const PREVIEW_PORT_OFFSET = 2
