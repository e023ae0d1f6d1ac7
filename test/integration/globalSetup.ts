export { buildServer as default } from '../../dev/goServer'
