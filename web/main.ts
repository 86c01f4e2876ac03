import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf?url';
import semibold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf?url';
import bold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf?url';
import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import { font } from '../src/theme/tokens';

const faces = Object.entries({
  [font.regular]: regular,
  [font.semibold]: semibold,
  [font.bold]: bold,
  MaterialDesignIcons: icons,
});

// As CSS rules, because the tape's image is drawn from a copy of the page,
// and FontFace objects are not copied with it.
const rules = document.createElement('style');
rules.textContent = faces
  .map(
    ([family, url]) => `@font-face{font-family:"${family}";src:url("${url}")}`,
  )
  .join('');
document.head.append(rules);

AppRegistry.registerComponent(name, () => App);
Promise.allSettled(
  faces.map(([family]) => document.fonts.load(`1em "${family}"`)),
).then(() =>
  AppRegistry.runApplication(name, {
    rootTag: document.getElementById('root'),
  }),
);
