import regularCut from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf?common';
import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf?url';
import semiboldCut from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf?common';
import semibold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf?url';
import boldCut from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf?common';
import bold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf?url';
import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { name } from '../app.json';
import { font } from '../src/theme/tokens';

const faces = [
  { family: font.regular, whole: regular, cut: regularCut },
  { family: font.semibold, whole: semibold, cut: semiboldCut },
  { family: font.bold, whole: bold, cut: boldCut },
];

// As CSS rules, because the tape's image is drawn from a copy of the page,
// and FontFace objects are not copied with it. A later rule wins its range.
const rules = document.createElement('style');
rules.textContent = faces
  .map(
    ({ family, whole, cut }) =>
      `@font-face{font-family:"${family}";src:url("${whole}");font-display:swap}
       @font-face{font-family:"${family}";src:url("${cut.url}");unicode-range:${cut.range}}`,
  )
  .join('');
document.head.append(rules);

// As on a phone, tabs that are not chosen are then neither laid out nor painted.
enableScreens();
AppRegistry.registerComponent(name, () => App);
Promise.allSettled(
  [...document.fonts]
    .filter(face => face.display !== 'swap')
    .map(face => face.load()),
).then(() =>
  AppRegistry.runApplication(name, {
    rootTag: document.getElementById('root'),
  }),
);
