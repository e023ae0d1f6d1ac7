import { readFileSync } from 'node:fs'

import { APP_VERSION } from '@ripline/appVersion'

it('equals the marketing version of both iOS configurations', () => {
    const project = readFileSync('ios/Ripline.xcodeproj/project.pbxproj', 'utf8')

    expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([APP_VERSION, APP_VERSION])
})
