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
}).map(([family, url]) => new FontFace(family, `url(${url})`));

faces.forEach(face => document.fonts.add(face));
AppRegistry.registerComponent(name, () => App);
Promise.allSettled(faces.map(face => face.load())).then(() =>
  AppRegistry.runApplication(name, {
    rootTag: document.getElementById('root'),
  }),
);
