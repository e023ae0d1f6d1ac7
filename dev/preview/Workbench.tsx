import { useState } from 'react'

import ApiPanel from './ApiPanel'
import type { PreviewControls } from './createPreview'
import SensorPanel from './SensorPanel'

/** The wide-window page: the app in a phone frame, beside the controls of its stand-ins. */
export default function Workbench() {
    const [controls, setControls] = useState<PreviewControls>()
    const appUrl = new URL(window.location.href)
    appUrl.searchParams.set('insets', '')

    return (
        <div className="workbench">
            <div className="phone">
                <iframe
                    title="Ripline"
                    src={appUrl.href}
                    onLoad={event =>
                        setControls(event.currentTarget.contentWindow?.previewControls)
                    }
                />
            </div>
            <aside>
                <h1>Ripline preview</h1>
                {controls && <SensorPanel sensor={controls.sensor} />}
                {controls && <ApiPanel fakeApi={controls.fakeApi} />}
            </aside>
        </div>
    )
}
