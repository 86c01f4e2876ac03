import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { TapeScreen } from '../screens/Tape/TapeScreen';
import { useStackOptions } from './useStackOptions';

const TapeStack = createNativeStackNavigator<{ Entries: undefined }>();

export function TapeTab() {
  return (
    <TapeStack.Navigator screenOptions={useStackOptions()}>
      <TapeStack.Screen name="Entries" component={TapeScreen} />
    </TapeStack.Navigator>
  );
}
