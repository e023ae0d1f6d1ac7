import { buildServer } from '../../dev/goServer'
import { buildPreview } from './previewFiles'

export default function buildArtifacts() {
    buildServer()
    buildPreview()
}
