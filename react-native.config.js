module.exports = {
    // After a change to the fonts, `npx react-native-asset@2.3.0` updates both native projects.
    assets: ['./src/assets/fonts'],
}
