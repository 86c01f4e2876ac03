const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const ICONS = '@react-native-vector-icons/material-design-icons';

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Paper asks for the entry that bundles the font, which the native builds ship already.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name === ICONS ? `${ICONS}/static` : name,
        platform,
      ),
  },
});
