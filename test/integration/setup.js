// Node 20 has no global WebSocket. Unlike a phone's, this one throws an unhandled error event.
global.WebSocket = class extends require('ws') {
    constructor(url) {
        super(url)
        this.on('error', () => {})
    }
}
