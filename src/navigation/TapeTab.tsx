import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { TapeScreen } from '../screens/Tape/TapeScreen';

const TapeStack = createNativeStackNavigator<{ Entries: undefined }>();

export function TapeTab() {
  return (
    <TapeStack.Navigator screenOptions={{ headerShown: false }}>
      <TapeStack.Screen name="Entries" component={TapeScreen} />
    </TapeStack.Navigator>
  );
}
